from apiflask.fields import File
from marshmallow import fields

from wheeltap.media.models import MediaKind
from wheeltap.schemas import Choice, Schema


class MediaUploadSchema(Schema):
    media_id = fields.UUID(required=True)
    inspection_id = fields.UUID(required=True)
    finding_id = fields.UUID()
    kind = Choice(MediaKind)
    file = File(required=True)  # type: ignore[no-untyped-call]


class UploadedMediaSchema(Schema):
    remote_url = fields.String(required=True)
