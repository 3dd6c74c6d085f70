"""The one file format accepted for each kind of media."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import IO

from PIL import Image

from wheeltap.media.models import MediaKind


@dataclass(frozen=True)
class MediaFormat:
    extension: str
    mime_type: str
    matches_content: Callable[[IO[bytes]], bool]


def _is_jpeg(stream: IO[bytes]) -> bool:
    try:
        Image.open(stream, formats=["JPEG"])
    except (OSError, ValueError, Image.DecompressionBombError):
        return False
    return True


def _is_mp4(stream: IO[bytes]) -> bool:
    return stream.read(8)[4:] == b"ftyp"


FORMATS = {
    MediaKind.PHOTO: MediaFormat("jpg", "image/jpeg", _is_jpeg),
    MediaKind.VOICE: MediaFormat("m4a", "audio/mp4", _is_mp4),
}
