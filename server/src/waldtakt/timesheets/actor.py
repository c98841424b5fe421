from dataclasses import dataclass
from typing import Self

from waldtakt.accounts.models import User


@dataclass(frozen=True)
class Actor:
    """Whoever changes a time entry: a user of the app, or the office."""

    # Stored in the change history.
    identifier: str
    # Shown as the approver in exports.
    name: str
    user: User | None

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(identifier=str(user.id), name=user.display_name, user=user)

    @classmethod
    def from_office(cls, name: str) -> Self:
        return cls(identifier=f"office:{name}", name=name, user=None)
