"""The `since` cursor of delta reads.

Timestamps and sequences are assigned before the commit, so a reader can pass a value whose row
becomes visible later. Instead, each row stores the id of the transaction that last wrote it, and
the cursor is a PostgreSQL snapshot: a row has changed if that snapshot could not see its writer.
"""

from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import mapped_column

from waldtakt.database import match_any

# A table with this column also needs the `set_change_xid` trigger, which maintains it on update.
ChangeXid = Annotated[
    int, mapped_column(BigInteger, server_default=text("pg_current_xact_id()::text::bigint"))
]

# The text form of `pg_snapshot`: xmin:xmax:ids of the transactions in progress.
Cursor = Annotated[
    str,
    StringConstraints(
        max_length=20_000, pattern=r"^[0-9]{1,18}:[0-9]{1,18}:([0-9]{1,18}(,[0-9]{1,18})*)?$"
    ),
]


async def read_cursor(session: AsyncSession) -> str:
    """Return the next cursor. Call it before reading the rows, so that none is skipped."""
    cursor: str = (await session.execute(text("SELECT pg_current_snapshot()::text"))).scalar_one()
    return cursor


def is_from_later_state(since: str, cursor: str) -> bool:
    """Detect a cursor that was issued before the database was restored to an earlier state."""
    return int(since.split(":")[1]) > int(cursor.split(":")[1])


def match_changes_since(change_xid: SQLColumnExpression[int], cursor: str) -> ColumnElement[bool]:
    _, first_unassigned_xid, xids_in_progress = cursor.split(":")
    return (change_xid >= int(first_unassigned_xid)) | match_any(
        change_xid, [int(xid) for xid in xids_in_progress.split(",") if xid]
    )
