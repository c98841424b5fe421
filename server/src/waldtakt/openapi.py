"""`python -m waldtakt.openapi` prints the OpenAPI document, including the socket payloads."""

import json
from typing import Any

from fastapi.encoders import jsonable_encoder
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from waldtakt.chat.events import SOCKET_SCHEMAS
from waldtakt.main import create_api
from waldtakt.realtime import SyncChanged


def build_openapi() -> dict[str, Any]:
    document = create_api().openapi()
    socket_models: list[type[BaseModel]] = [SyncChanged, *SOCKET_SCHEMAS]
    _, socket_schemas = models_json_schema(
        [(model, "validation") for model in socket_models],
        ref_template="#/components/schemas/{model}",
    )
    schemas = jsonable_encoder(socket_schemas["$defs"], exclude_none=True)
    schemas |= document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi(), indent=2))
