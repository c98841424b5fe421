from pathlib import Path

from fastapi.responses import FileResponse

from waldtakt.storage import build_file_response


def build_photo_response(path: Path) -> FileResponse:
    return build_file_response(path, "image/jpeg")
