from marshmallow import ValidationError, fields, post_load

from wheeltap.auth.phones import normalize_phone
from wheeltap.json_objects import JsonObject
from wheeltap.schemas import Identifier, Schema, Text, Timestamp


class SmsRequestSchema(Schema):
    phone = Text(100)


class SmsRequestedSchema(Schema):
    resend_after_seconds = fields.Integer(required=True)


class SmsVerificationSchema(SmsRequestSchema):
    code = Text(100)


class UserSchema(Schema):
    id = fields.String(required=True)
    employee_id = fields.String(required=True)
    display_name = fields.String(required=True)


class SessionSchema(Schema):
    access_token = fields.String(required=True)
    issued_at = Timestamp()
    expires_at = Timestamp()
    user = fields.Nested(UserSchema, required=True)


class EmployeeRecordSchema(Schema):
    """An entry of accounting's employee registry."""

    employee_id = Identifier()
    display_name = Text(min_length=1)
    phone = Text(100)

    @post_load
    def convert_phone(self, employee: JsonObject, **_options: object) -> JsonObject:
        phone = normalize_phone(employee["phone"])
        if phone is None:
            raise ValidationError("Not a valid phone number.", "phone")
        return employee | {"phone": phone}
