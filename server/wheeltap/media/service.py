import hashlib
from pathlib import PurePath
from typing import IO

from sqlalchemy.dialects.postgresql import insert
from werkzeug.utils import secure_filename

from wheeltap.database import db
from wheeltap.errors import ApiError
from wheeltap.json_objects import JsonObject
from wheeltap.media.formats import FORMATS, MediaFormat
from wheeltap.media.models import MediaFile
from wheeltap.media.storage import get_absolute_path, write_file

MAX_MEDIA_BYTES = 10 * 1024 * 1024
_CHUNK_BYTES = 64 * 1024
_MAX_NAME_LENGTH = 100


def _validate_content(stream: IO[bytes], media_format: MediaFormat) -> str:
    """Check the size and format of `stream`, rewind it, and return its SHA-256."""
    digest = hashlib.sha256()
    while chunk := stream.read(_CHUNK_BYTES):
        digest.update(chunk)
    if stream.tell() > MAX_MEDIA_BYTES:
        raise ApiError(413, "payload_too_large")
    stream.seek(0)
    if not media_format.matches_content(stream):
        raise ApiError(415, "unsupported_media")
    stream.seek(0)
    return digest.hexdigest()


def store_media(upload: JsonObject, author_id: str) -> MediaFile:
    """Store the file before its row, so that a row never names a file that was not written."""
    media_id, file = upload["media_id"], upload["file"]
    media_format = FORMATS[upload["kind"]]
    identity = {
        "author_id": author_id,
        "inspection_id": upload["inspection_id"],
        "kind": upload["kind"],
        "sha256": _validate_content(file.stream, media_format),
    }
    # The digest in the name keeps other bytes under the same id from replacing the stored file.
    file_name = f"{media_id}-{identity['sha256']}.{media_format.extension}"
    relative_path = f"{media_id.hex[:2]}/{file_name}"
    write_file(relative_path, file.stream)

    stem = PurePath(secure_filename(file.filename or "")).stem[:_MAX_NAME_LENGTH] or media_id
    db.session.execute(
        insert(MediaFile).on_conflict_do_nothing(),
        {
            "id": media_id,
            "finding_id": upload.get("finding_id"),
            "relative_path": relative_path,
            "download_name": f"{stem}.{media_format.extension}",
            **identity,
        },
    )
    stored = db.session.get_one(MediaFile, media_id)
    db.session.commit()
    if stored.relative_path != relative_path:
        get_absolute_path(relative_path).unlink(missing_ok=True)
    if any(getattr(stored, name) != value for name, value in identity.items()):
        raise ApiError(409, "media_conflict")
    return stored
