from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Length, Range
from webargs.fields import DelimitedList

from wheeltap.catalog.car_numbers import validate_car_number
from wheeltap.catalog.schemas import (
    MAX_EQUIPMENT_ITEMS,
    MAX_FAULTS,
    MAX_STATION_NAME_LENGTH,
    MAX_TEMPLATES_PER_FAULT,
    EquipmentItemSchema,
    MeasurementTemplateSchema,
)
from wheeltap.deliveries.models import DeliveryState
from wheeltap.enums import Action, Contradiction, FindingVerdict, RepairType, TransferVerdict
from wheeltap.json_objects import JsonObject
from wheeltap.schemas import (
    BoundedList,
    Choice,
    Identifier,
    Latitude,
    Longitude,
    Schema,
    Text,
    Timestamp,
    validate_unique,
)


class FixSchema(Schema):
    lat = Latitude()
    lon = Longitude()
    accuracy_meters = fields.Float(required=True, validate=Range(min=0))
    captured_at = Timestamp()
    is_mocked = fields.Boolean(required=True)


class ConclusionPhotoSchema(Schema):
    media_id = fields.UUID(required=True)
    taken_at = Timestamp()
    fix = fields.Nested(FixSchema, required=True)


class ConclusionVoiceNoteSchema(Schema):
    media_id = fields.UUID(required=True)
    duration_sec = fields.Integer(required=True, strict=True, validate=Range(min=0, max=125))


class MeasurementSchema(Schema):
    template_id = Identifier()
    value = fields.Float(required=True)


class ConclusionFindingSchema(Schema):
    id = fields.UUID(required=True)
    fault_report_id = Identifier(allow_none=True)
    fault_code = Identifier()
    title = Text()
    is_extra = fields.Boolean(required=True)
    is_withdrawn = fields.Boolean(required=True)
    verdict = Choice(FindingVerdict)
    text = Text(2000)
    description = Text(2000)
    measurement_templates = BoundedList(MeasurementTemplateSchema, MAX_TEMPLATES_PER_FAULT)
    measurements = BoundedList(MeasurementSchema, MAX_TEMPLATES_PER_FAULT)
    # The limit of 10 is a finding rule, whose refusal names the fault.
    photos = BoundedList(ConclusionPhotoSchema, 50)
    voice_notes = BoundedList(ConclusionVoiceNoteSchema, 5)

    @validates_schema
    def validate_structure(self, finding: JsonObject, **_options: object) -> None:
        if finding["is_extra"] != (finding["fault_report_id"] is None):
            raise ValidationError("Must be null exactly when isExtra is true.", "faultReportId")
        if finding["is_extra"] and finding["verdict"] != FindingVerdict.CONFIRMED:
            raise ValidationError("Must be confirmed when isExtra is true.", "verdict")
        template_ids = [measurement["template_id"] for measurement in finding["measurements"]]
        validate_unique(template_ids, "templateId", "measurements")


class ConclusionEquipmentItemSchema(EquipmentItemSchema):
    changed = fields.Boolean(required=True)


class ConclusionSchema(Schema):
    id = fields.UUID(required=True)
    author_id = Identifier()
    corrected_inspection_id = fields.UUID(required=True, allow_none=True)
    car_number = fields.String(required=True, validate=validate_car_number)
    detachment_id = Identifier()
    assigned_repair_type = Choice(RepairType)
    station_code = Identifier(allow_none=True)
    station_name = Text(MAX_STATION_NAME_LENGTH)
    launch_fix = fields.Nested(FixSchema, required=True)
    start_fix = fields.Nested(FixSchema, required=True)
    conclusion_fix = fields.Nested(FixSchema, required=True)
    started_at = Timestamp()
    concluded_at = Timestamp()
    transfer_verdict = Choice(TransferVerdict)
    action = Choice(Action)
    new_repair_type = Choice(RepairType, allow_none=True)
    summary = Text(4000)
    acknowledged_contradictions = BoundedList(Choice(Contradiction), len(Contradiction))
    findings = BoundedList(ConclusionFindingSchema, MAX_FAULTS)
    photos = BoundedList(ConclusionPhotoSchema, 10)
    equipment = BoundedList(ConclusionEquipmentItemSchema, MAX_EQUIPMENT_ITEMS)

    @validates_schema
    def validate_findings(self, conclusion: JsonObject, **_options: object) -> None:
        findings = conclusion["findings"]
        report_ids = [finding["fault_report_id"] for finding in findings if not finding["is_extra"]]
        validate_unique([finding["id"] for finding in findings], "id", "findings")
        validate_unique(report_ids, "faultReportId", "findings")


class ConclusionHeadersSchema(Schema):
    idempotency_key = fields.UUID(required=True, data_key="Idempotency-Key")


class AcceptedConclusionSchema(Schema):
    server_ref = fields.String(required=True)


class DeliveryQuerySchema(Schema):
    ids = DelimitedList(fields.UUID(), required=True, validate=Length(max=100))


class DeliverySchema(Schema):
    inspection_id = fields.UUID(required=True)
    server_ref = fields.String(required=True, attribute="inspection.server_ref")
    state = Choice(DeliveryState)
    received_at = fields.AwareDateTime(required=True, attribute="inspection.received_at")
    delivered_at = Timestamp(allow_none=True)
    accounting_reference = fields.String(required=True, allow_none=True)
    refusal_text = fields.String(required=True, allow_none=True)


class DeliveryListSchema(Schema):
    items = fields.List(fields.Nested(DeliverySchema), required=True)
