import hmac
from uuid import UUID

from apiflask import APIBlueprint, FileSchema, HTTPTokenAuth
from flask import Response, current_app, request, send_file

from wheeltap.auth.tokens import TokenClaims, get_current_claims, token_auth, verify_token
from wheeltap.database import db
from wheeltap.errors import ApiError
from wheeltap.json_objects import JsonObject
from wheeltap.media.formats import FORMATS
from wheeltap.media.models import MediaFile
from wheeltap.media.schemas import MediaUploadSchema, UploadedMediaSchema
from wheeltap.media.service import MAX_MEDIA_BYTES, store_media
from wheeltap.media.storage import get_absolute_path, is_on_disk
from wheeltap.openapi import ResponseDocs

blueprint = APIBlueprint("media", __name__)

_MULTIPART_OVERHEAD_BYTES = 64 * 1024
_ACCOUNTING_READER = "accounting"
_VOICE_RESPONSE: ResponseDocs = {
    200: {"content": {"audio/mp4": {"schema": {"type": "string", "format": "binary"}}}}
}

reader_auth = HTTPTokenAuth(
    security_scheme_name="MediaReaderAuth",
    description="The author's access token, or ACCOUNTING_MEDIA_TOKEN.",
)


@reader_auth.verify_token  # type: ignore[untyped-decorator]
def _verify_reader_token(token: str) -> TokenClaims | str | None:
    if hmac.compare_digest(token.encode(), current_app.config["ACCOUNTING_MEDIA_TOKEN"].encode()):
        return _ACCOUNTING_READER
    claims: TokenClaims | None = verify_token(token)
    return claims


def _can_read(media_file: MediaFile) -> bool:
    reader = reader_auth.current_user
    if isinstance(reader, TokenClaims):
        return reader.user_id == media_file.author_id
    return reader == _ACCOUNTING_READER


@blueprint.before_request
def _raise_body_limit() -> None:
    request.max_content_length = MAX_MEDIA_BYTES + _MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@blueprint.auth_required(token_auth)
@blueprint.input(MediaUploadSchema, location="files", arg_name="upload")
@blueprint.output(UploadedMediaSchema)
@blueprint.doc(responses=[400, 409, 413, 415])
def upload_media(upload: JsonObject) -> JsonObject:
    """Store a JPEG photo or an M4A voice note. A repeat returns the same URL."""
    return {"remote_url": store_media(upload, get_current_claims().user_id).url}


@blueprint.get("/media/<uuid:media_id>")
@blueprint.auth_required(reader_auth)
@blueprint.output(FileSchema(), content_type="image/jpeg")
@blueprint.doc(responses=_VOICE_RESPONSE)
def download_media(media_id: UUID) -> Response:
    """Download a photo or a voice note."""
    media_file = db.session.get(MediaFile, media_id)
    if media_file is None or not _can_read(media_file) or not is_on_disk(media_file.relative_path):
        raise ApiError(404, "not_found")
    response = send_file(
        get_absolute_path(media_file.relative_path),
        mimetype=FORMATS[media_file.kind].mime_type,
        download_name=media_file.download_name,
        conditional=False,
    )
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
