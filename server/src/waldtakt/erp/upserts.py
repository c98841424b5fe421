"""What the all-or-nothing upserts of teams, users, machines and orders have in common."""

from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from waldtakt.database import Base, match_any
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.schemas import Schema

ModelT = TypeVar("ModelT", bound=Base)

UPSERT_LOCK_ID = 1


@dataclass(frozen=True)
class RecordProblem:
    index: int
    # As in JSON.
    field_name: str
    cause: str


class RecordsRefusedError(ApiError):
    """Locates each problem by index, which an importer translates into a row number."""

    def __init__(self, problems: Sequence[RecordProblem]) -> None:
        lines = (f"body.{each.index}.{each.field_name}: {each.cause}" for each in problems)
        super().__init__(ErrorCode.VALIDATION_FAILED, "; ".join(lines))
        self.problems = problems


@dataclass
class UpsertResult(Generic[ModelT]):
    # One model per input record, in the same order.
    models: list[ModelT] = field(default_factory=list)
    created: list[ModelT] = field(default_factory=list)
    updated: list[ModelT] = field(default_factory=list)

    @property
    def changed(self) -> list[ModelT]:
        return self.created + self.updated

    def add_new(self, session: AsyncSession, model: ModelT) -> None:
        session.add(model)
        self.models.append(model)
        self.created.append(model)

    def add_existing(self, model: ModelT, *, is_changed: bool) -> None:
        self.models.append(model)
        if is_changed:
            self.updated.append(model)


async def lock_upserts(session: AsyncSession) -> None:
    """Serialise upserts, because row locks cannot stop two of them from creating the same key."""
    await session.execute(select(func.pg_advisory_xact_lock(UPSERT_LOCK_ID)))


async def lock_existing(
    session: AsyncSession,
    model: type[ModelT],
    key_column: InstrumentedAttribute[str],
    keys: Iterable[str],
) -> dict[str, ModelT]:
    """Return the rows that have one of `keys`, locked until the transaction ends."""
    await lock_upserts(session)
    rows = await session.scalars(
        select(model)
        .where(match_any(key_column, keys))
        # A review locks users in the same order, which rules out a deadlock with it.
        .order_by(*model.__mapper__.primary_key)
        .with_for_update(key_share=True)
    )
    return {getattr(row, key_column.key): row for row in rows}


def get_sent_fields(record: Schema, *, exclude: Collection[str] = ()) -> dict[str, Any]:
    return record.model_dump(by_alias=False, exclude_unset=True, exclude=set(exclude))


def apply_fields(model: Base, values: Mapping[str, object]) -> bool:
    """Set `values` on `model`, and return whether any of them differed."""
    changes = {name: value for name, value in values.items() if getattr(model, name) != value}
    for name, value in changes.items():
        setattr(model, name, value)
    return bool(changes)


def find_record_problems(
    records: Sequence[Schema],
    key_field: str,
    existing_keys: Collection[str],
    required_fields: Sequence[str] = (),
) -> Iterator[RecordProblem]:
    """Find repeated keys, and new records that lack one of `required_fields`."""
    seen_keys = set()
    for index, record in enumerate(records):
        key = getattr(record, key_field)
        if key in seen_keys:
            yield RecordProblem(index, to_camel(key_field), f"{key!r} occurs more than once")
        seen_keys.add(key)
        for name in required_fields:
            if key not in existing_keys and getattr(record, name) is None:
                yield RecordProblem(index, to_camel(name), f"is required, because {key!r} is new")


def raise_problems(*problem_groups: Iterable[RecordProblem]) -> None:
    problems = [problem for group in problem_groups for problem in group]
    if problems:
        raise RecordsRefusedError(problems)
