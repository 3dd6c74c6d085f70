import json
from enum import StrEnum

from marshmallow import ValidationError, fields, pre_load, validates_schema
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
    validate_unique,
)

MAX_FAULTS = 100
MAX_TEMPLATES_PER_FAULT = 50
MAX_EQUIPMENT_ITEMS = 200
MAX_STATION_NAME_LENGTH = 200
# The share of a conclusion's 4 MB body that its copy of the car's data may take.
MAX_SNAPSHOT_BYTES = 1024 * 1024


class _RecordSchema(Schema):
    """Reads a missing nullable key as null, because many serializers omit nulls."""

    @pre_load
    def add_missing_nulls(self, record: object, **_options: object) -> object:
        if not isinstance(record, dict):
            return record
        return {field.data_key: None for field in self.fields.values() if field.allow_none} | record


def _validate_unique_ids(items: list[JsonObject], field_name: str) -> None:
    validate_unique([item["id"] for item in items], "id", field_name)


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


class MeasurementTemplateSchema(_RecordSchema):
    id = Identifier()
    label = Text()
    unit = Text()
    min = fields.Float(required=True)
    max = fields.Float(required=True)
    required = fields.Boolean(required=True)
    operating_limit_min = fields.Float(required=True, allow_none=True)
    operating_limit_max = fields.Float(required=True, allow_none=True)

    @validates_schema
    def validate_ranges(self, template: JsonObject, **_options: object) -> None:
        if template["min"] > template["max"]:
            raise ValidationError("Must not be greater than max.", "min")
        limit_min, limit_max = template["operating_limit_min"], template["operating_limit_max"]
        if limit_min is not None and limit_max is not None and limit_min > limit_max:
            raise ValidationError(
                "Must not be greater than operatingLimitMax.", "operatingLimitMin"
            )


class FaultCodeSchema(Schema):
    code = Identifier()
    title = Text()
    measurement_templates = BoundedList(MeasurementTemplateSchema, MAX_TEMPLATES_PER_FAULT)

    @validates_schema
    def validate_templates(self, fault_code: JsonObject, **_options: object) -> None:
        _validate_unique_ids(fault_code["measurement_templates"], "measurementTemplates")


class FaultCatalogSchema(Schema):
    items = fields.List(fields.Nested(FaultCodeSchema), required=True)


class FaultReportSchema(Schema):
    fault_report_id = Identifier()
    code = Identifier()
    title = Text()
    reported_violation = Text(4000)
    reported_at = Timestamp()
    measurement_template_ids = BoundedList(Identifier(), MAX_TEMPLATES_PER_FAULT)

    @validates_schema
    def validate_template_ids(self, fault: JsonObject, **_options: object) -> None:
        validate_unique(fault["measurement_template_ids"], "id", "measurementTemplateIds")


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


class CarRecordSchema(_RecordSchema):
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
    def validate_ids(self, car: JsonObject, **_options: object) -> None:
        faults = car["faults"]
        validate_unique([fault["fault_report_id"] for fault in faults], "faultReportId", "faults")
        _validate_unique_ids(car["measurement_templates"], "measurementTemplates")
        _validate_unique_ids(car["equipment"], "equipment")
        template_ids = {template["id"] for template in car["measurement_templates"]}
        if any(not template_ids.issuperset(fault["measurement_template_ids"]) for fault in faults):
            raise ValidationError("measurementTemplateIds names an unknown template.", "faults")

    @validates_schema
    def validate_snapshot_size(self, car: JsonObject, **_options: object) -> None:
        """A conclusion repeats the equipment, and the templates of each fault."""
        templates = {template["id"]: template for template in car["measurement_templates"]}
        template_ids = [
            item for fault in car["faults"] for item in fault["measurement_template_ids"]
        ]
        snapshot = [*car["equipment"], *map(templates.get, template_ids)]
        if len(json.dumps(snapshot, ensure_ascii=False).encode()) > MAX_SNAPSHOT_BYTES:
            raise ValidationError(f"Equipment and templates exceed {MAX_SNAPSHOT_BYTES} bytes.")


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
