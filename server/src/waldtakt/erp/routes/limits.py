from typing import Annotated, TypeVar

from fastapi import Body

MAX_BODY_BYTES = 20 * 1024 * 1024
MAX_RECORD_COUNT = 10_000
MAX_RESCUE_POINT_COUNT = 100_000

RecordT = TypeVar("RecordT")

Records = Annotated[list[RecordT], Body(max_length=MAX_RECORD_COUNT)]
