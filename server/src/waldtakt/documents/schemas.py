from datetime import datetime
from uuid import UUID

from waldtakt.schemas import Schema


class Document(Schema):
    id: UUID
    order_id: UUID
    name: str
    mime_type: str
    size_bytes: int
    url: str
    uploaded_at: datetime
