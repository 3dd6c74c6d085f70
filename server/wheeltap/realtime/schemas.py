from enum import StrEnum

from marshmallow import fields

from wheeltap.schemas import Choice, Schema


class UpdateKind(StrEnum):
    DELIVERY = "delivery"
    CAR = "car"
    CATALOG = "catalog"


class LiveUpdateSchema(Schema):
    """The payload of the `update` event. `id` is an inspection id, a car number or null."""

    kind = Choice(UpdateKind)
    id = fields.String(required=True, allow_none=True)
