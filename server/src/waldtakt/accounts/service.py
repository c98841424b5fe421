from uuid import UUID

from sqlalchemy import BindParameter, Select, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waldtakt.accounts import schemas
from waldtakt.accounts.models import Team, User
from waldtakt.accounts.passwords import verify_password
from waldtakt.accounts.sessions import check_active
from waldtakt.config import get_settings
from waldtakt.database import create_session
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.mutations import record_mutation
from waldtakt.orders.models import Assignment
from waldtakt.realtime import announce_change


async def verify_credentials(session: AsyncSession, email: str, password: str) -> User:
    # A separate session, so that no pooled connection is held while the hash is computed.
    async with create_session() as lookup_session:
        password_hash = await lookup_session.scalar(
            select(User.password_hash).where(User.email == email)
        )
    user = None
    if await verify_password(password, password_hash):
        # The password may have been changed during the verification.
        user = await session.scalar(
            select(User)
            .where(User.email == email, User.password_hash == password_hash)
            .with_for_update(key_share=True)
        )
    if user is None:
        raise ApiError(ErrorCode.SIGN_IN_FAILED, "Sign-in failed")
    check_active(user)
    return user


async def read_profile(session: AsyncSession, user: User) -> schemas.CurrentUser:
    team = await session.get_one(Team, user.team_id)
    return schemas.CurrentUser(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        phone=user.phone,
        emergency_contact=user.emergency_contact,
        language=user.language,
        active=user.active,
        team_id=team.id,
        team_name=team.name,
        daily_target_min=user.daily_target_min,
        personnel_number=user.personnel_number,
        time_zone=get_settings().time_zone.key,
    )


async def update_profile(session: AsyncSession, user: User, body: schemas.ProfileUpdate) -> None:
    if body.mutation_id and not await record_mutation(session, user.id, body.mutation_id):
        return
    if "emergency_contact" in body.model_fields_set:
        user.emergency_contact = body.emergency_contact or None
    if body.language is not None:
        user.language = body.language
    announce_change(session, "me", [user.id])


def select_colleagues(user_id: UUID | BindParameter[UUID]) -> Select[User]:
    """Select the other people who share a team or a current order with `user_id`."""
    own_assignment = aliased(Assignment)
    user, team_member = aliased(User), aliased(User)
    colleague_ids = union(
        select(team_member.id).where(team_member.team_id == user.team_id, user.id == user_id),
        select(Assignment.user_id)
        .join(own_assignment, own_assignment.order_id == Assignment.order_id)
        .where(
            own_assignment.user_id == user_id,
            own_assignment.ended_at.is_(None),
            Assignment.ended_at.is_(None),
        ),
    )
    return select(User).where(User.id.in_(colleague_ids), User.id != user_id)
