from typing import Annotated

from pydantic import Field

from waldtakt.schemas import Schema, Text

PhotoUrl = Annotated[Text, Field(max_length=2_000)]


class MediaUpload(Schema):
    url: str
