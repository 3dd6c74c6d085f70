from enum import StrEnum

from marshmallow import ValidationError, fields, validates_schema
from marshmallow.validate import Length, Range
from webargs.fields import DelimitedList

from wheeltap.catalog.car_numbers import validate_car_number
from wheeltap.enums import Action, EquipmentCondition, FindingVerdict, RepairType, TransferVerdict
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
)

MAX_FAULTS = 100
MAX_TEMPLATES_PER_FAULT = 50
MAX_EQUIPMENT_ITEMS = 200
MAX_STATION_NAME_LENGTH = 200


class StationKind(StrEnum):
    STATION = "station"
    DEPOT = "depot"


class StationSchema(Schema):
    code = Identifier()
    name = Text(MAX_STATION_NAME_LENGTH, min_length=1)
    kind = Choice(StationKind)
    lat = Latitude()
    lon = Longitude()


class StationListSchema(Schema):
    items = fields.List(fields.Nested(StationSchema), required=True)


class MeasurementTemplateSchema(Schema):
    id = Identifier()
    label = Text()
    unit = Text()
    min = fields.Float(required=True)
    max = fields.Float(required=True)
    required = fields.Boolean(required=True)
    operating_limit_min = fields.Float(required=True, allow_none=True)
    operating_limit_max = fields.Float(required=True, allow_none=True)

    @validates_schema
    def validate_range(self, template: JsonObject, **_options: object) -> None:
        if template["min"] > template["max"]:
            raise ValidationError("Must not be greater than max.", "min")


class FaultCodeSchema(Schema):
    code = Identifier()
    title = Text()
    measurement_templates = BoundedList(MeasurementTemplateSchema, MAX_TEMPLATES_PER_FAULT)


class FaultCatalogSchema(Schema):
    items = fields.List(fields.Nested(FaultCodeSchema), required=True)


class FaultReportSchema(Schema):
    fault_report_id = Identifier()
    code = Identifier()
    title = Text()
    reported_violation = Text(4000)
    reported_at = Timestamp()
    measurement_template_ids = BoundedList(Identifier(), MAX_TEMPLATES_PER_FAULT)


class EquipmentItemSchema(Schema):
    id = Identifier()
    name = Text()
    expected_qty = fields.Integer(required=True, strict=True, validate=Range(min=0, max=999))
    actual_qty = fields.Integer(required=True, strict=True, validate=Range(min=0, max=999))
    condition = Choice(EquipmentCondition)
    note = Text(500)
    part_numbers = BoundedList(Text(), 100)


class EarlierFindingSchema(Schema):
    fault_code = fields.String(required=True)
    verdict = Choice(FindingVerdict)
    is_extra = fields.Boolean(required=True)


class EarlierInspectionSchema(Schema):
    inspection_id = fields.UUID(required=True)
    detachment_id = fields.String(required=True)
    inspected_at = Timestamp()
    transfer_verdict = Choice(TransferVerdict)
    action = Choice(Action)
    new_repair_type = Choice(RepairType, allow_none=True)
    findings = fields.List(fields.Nested(EarlierFindingSchema), required=True)


class CarRecordSchema(Schema):
    """A car as accounting gives it."""

    number = fields.String(required=True, validate=validate_car_number)
    detachment_id = Identifier()
    detached_at = Timestamp()
    station_code = Identifier()
    station_name = Text(MAX_STATION_NAME_LENGTH)
    type = Text()
    owner = Text()
    build_year = fields.Integer(required=True, strict=True, validate=Range(min=1800, max=2999))
    tare_tons = fields.Float(required=True, validate=Range(min=0))
    last_depot_repair = fields.Date(required=True, allow_none=True)
    last_capital_repair = fields.Date(required=True, allow_none=True)
    next_repair_due = fields.Date(required=True, allow_none=True)
    assigned_repair_type = Choice(RepairType)
    faults = BoundedList(FaultReportSchema, MAX_FAULTS)
    measurement_templates = BoundedList(MeasurementTemplateSchema, 500)
    equipment = BoundedList(EquipmentItemSchema, MAX_EQUIPMENT_ITEMS)

    @validates_schema
    def validate_faults(self, car: JsonObject, **_options: object) -> None:
        faults = car["faults"]
        if len({fault["fault_report_id"] for fault in faults}) < len(faults):
            raise ValidationError("Each faultReportId must be unique.", "faults")
        template_ids = {template["id"] for template in car["measurement_templates"]}
        if any(not template_ids.issuperset(fault["measurement_template_ids"]) for fault in faults):
            raise ValidationError("measurementTemplateIds names an unknown template.", "faults")


class CarSchema(CarRecordSchema):
    earlier_inspections = fields.List(fields.Nested(EarlierInspectionSchema), required=True)


class CarPageSchema(Schema):
    items = fields.List(fields.Nested(CarSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)


class CarQuerySchema(Schema):
    lat = Latitude(required=False)
    lon = Longitude(required=False)
    radius_km = fields.Float(validate=Range(min=0, max=1000))
    station_codes = DelimitedList(Identifier(), validate=Length(max=50))
    cursor = Text(100, required=False)

    @validates_schema
    def validate_filters(self, query: JsonObject, **_options: object) -> None:
        position_names = query.keys() & {"lat", "lon", "radius_km"}
        if len(position_names) in (1, 2):
            raise ValidationError("lat, lon and radiusKm must be given together.")
        if not position_names and "station_codes" not in query:
            raise ValidationError("Give lat, lon and radiusKm, or stationCodes.")
