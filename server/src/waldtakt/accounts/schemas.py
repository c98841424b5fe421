from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from waldtakt.accounts.models import Language, Role
from waldtakt.accounts.passwords import Password
from waldtakt.schemas import Omittable, Schema, ShortText, Text

# Not checked for syntax: a malformed address is answered like an unknown one.
LoginEmail = Annotated[Text, Field(max_length=320), AfterValidator(str.lower)]


class LoginRequest(Schema):
    email: LoginEmail
    password: Password


class RefreshRequest(Schema):
    refresh_token: Annotated[Text, Field(max_length=2_000)]


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class Colleague(Schema):
    id: UUID
    display_name: str
    role: Role
    phone: str | None
    team_id: UUID
    active: bool


class CurrentUser(Colleague):
    email: str
    emergency_contact: str | None
    language: Language
    team_name: str
    daily_target_min: int
    personnel_number: str
    time_zone: str


class LoginResponse(TokenPair):
    user: CurrentUser


class ProfileUpdate(Schema):
    mutation_id: UUID | None = None
    emergency_contact: ShortText | None = None
    language: Omittable[Language] = None


class Machine(Schema):
    id: UUID
    name: str
    kind: str
    active: bool
