"""Files under MEDIA_DIRECTORY."""

import os
import shutil
import time
import uuid
from contextlib import suppress
from pathlib import Path
from typing import IO

from flask import current_app

_TEMPORARY_DIRECTORY = "tmp"
_MAX_TEMPORARY_AGE_SECONDS = 3600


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


def _delete_abandoned_files(directory: Path) -> None:
    """Delete the temporary files of processes that were killed while writing."""
    for path in directory.glob("*.tmp"):
        # A parallel upload can rename or delete the file first.
        with suppress(FileNotFoundError):
            if time.time() - path.stat().st_mtime > _MAX_TEMPORARY_AGE_SECONDS:
                path.unlink()


def write_file(relative_path: str, stream: IO[bytes]) -> None:
    """Copy `stream` durably and atomically: a crash leaves the whole file at its path, or none."""
    path = get_absolute_path(relative_path)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_directory = get_absolute_path(_TEMPORARY_DIRECTORY)
    temporary_directory.mkdir(exist_ok=True)
    _delete_abandoned_files(temporary_directory)
    temporary_path = temporary_directory / f"{uuid.uuid4().hex}.tmp"
    try:
        with temporary_path.open("wb") as file:
            shutil.copyfileobj(stream, file)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _sync_directory(path.parent)
