"""Files under MEDIA_DIRECTORY."""

import os
import shutil
import uuid
from pathlib import Path
from typing import IO

from flask import current_app


def get_absolute_path(relative_path: str) -> Path:
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / relative_path


def is_on_disk(relative_path: str) -> bool:
    return get_absolute_path(relative_path).is_file()


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_file(relative_path: str, stream: IO[bytes]) -> None:
    """Copy `stream` durably and atomically: a crash leaves the whole file at its path, or none."""
    path = get_absolute_path(relative_path)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid.uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            shutil.copyfileobj(stream, file)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _sync_directory(path.parent)
