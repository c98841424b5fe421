from waldtakt.schemas import Schema


class SyncVersions(Schema):
    """Opaque values. Each changes whenever what the caller would read from its resource does."""

    me: str
    colleagues: str
    machines: str
    time_entries: str
    conversations: str
    maps: str
