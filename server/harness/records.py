"""Builders of valid accounting records and conclusions. Keyword arguments replace JSON keys."""

import io
import uuid

from PIL import Image

from wheeltap.catalog.car_numbers import is_valid_car_number
from wheeltap.json_objects import JsonObject

CAR_NUMBER = "24548885"
STATION_CODE = "060001"
TIMESTAMP = "2026-03-01T10:00:00+03:00"
M4A_BYTES = b"\x00\x00\x00\x18ftypM4A \x00\x00\x00\x00M4A mp42"


def create_id() -> str:
    return str(uuid.uuid4())


def create_jpeg(color: str = "gray", size_bytes: int = 0) -> bytes:
    """Return a small JPEG, padded after its end marker to `size_bytes`."""
    buffer = io.BytesIO()
    Image.new("RGB", (16, 16), color).save(buffer, "JPEG")
    return buffer.getvalue().ljust(size_bytes, b"\0")


def create_car_number(index: int) -> str:
    candidates = (f"{5_000_000 + index}{digit}" for digit in range(10))
    return next(filter(is_valid_car_number, candidates))


def build_employee(index: int = 0, **overrides: object) -> JsonObject:
    return {
        "employeeId": f"E-{index}",
        "displayName": f"Осмотрщик {index}",
        "phone": f"+7900555{index:04d}",
    } | overrides


def build_station(**overrides: object) -> JsonObject:
    station = {"code": STATION_CODE, "name": "Ховрино", "kind": "depot", "lat": 55.87, "lon": 37.5}
    return station | overrides


def build_template(**overrides: object) -> JsonObject:
    return {
        "id": "flange",
        "label": "Толщина гребня",
        "unit": "мм",
        "min": 15,
        "max": 35,
        "required": True,
        "operatingLimitMin": 24,
        "operatingLimitMax": None,
    } | overrides


def build_fault_code(**overrides: object) -> JsonObject:
    templates = [build_template()]
    return {"code": "102", "title": "Тонкий гребень", "measurementTemplates": templates} | overrides


def build_fault(**overrides: object) -> JsonObject:
    return {
        "faultReportId": "report-1",
        "code": "102",
        "title": "Тонкий гребень",
        "reportedViolation": "Толщина гребня 23 мм, вторая колёсная пара слева",
        "reportedAt": TIMESTAMP,
        "measurementTemplateIds": ["flange"],
    } | overrides


def build_equipment(**overrides: object) -> list[JsonObject]:
    return [
        {
            "id": f"item-{index}",
            "name": f"Узел {index}",
            "expectedQty": 2,
            "actualQty": 2,
            "condition": "ok",
            "note": "",
            "partNumbers": [f"0029-{index}1-19", f"0029-{index}2-19"],
        }
        | overrides
        for index in range(10)
    ]


def build_car(**overrides: object) -> JsonObject:
    return {
        "number": CAR_NUMBER,
        "detachmentId": "detachment-1",
        "detachedAt": TIMESTAMP,
        "stationCode": STATION_CODE,
        "stationName": "Ховрино",
        "type": "covered",
        "owner": "Северная грузовая компания",
        "buildYear": 2011,
        "tareTons": 24.7,
        "lastDepotRepair": "2024-03-01",
        "lastCapitalRepair": None,
        "nextRepairDue": "2027-03-01",
        "assignedRepairType": "current",
        "faults": [build_fault()],
        "measurementTemplates": [build_template()],
        "equipment": build_equipment(),
    } | overrides


def build_fix(**overrides: object) -> JsonObject:
    fix = {"lat": 55.87, "lon": 37.5, "accuracyMeters": 5, "capturedAt": TIMESTAMP}
    return fix | {"isMocked": False} | overrides


def build_photo(**overrides: object) -> JsonObject:
    return {"mediaId": create_id(), "takenAt": TIMESTAMP, "fix": build_fix()} | overrides


def build_finding(**overrides: object) -> JsonObject:
    return {
        "id": create_id(),
        "faultReportId": "report-1",
        "faultCode": "102",
        "title": "Тонкий гребень",
        "isExtra": False,
        "isWithdrawn": False,
        "verdict": "confirmed",
        "text": "",
        "description": "",
        "measurementTemplates": [build_template()],
        "measurements": [{"templateId": "flange", "value": 23.5}],
        "photos": [build_photo()],
        "voiceNotes": [],
    } | overrides


def build_conclusion(**overrides: object) -> JsonObject:
    """Return a one-fault conclusion on `build_car()` by `build_employee()`."""
    return {
        "id": create_id(),
        "authorId": "E-0",
        "correctedInspectionId": None,
        "carNumber": CAR_NUMBER,
        "detachmentId": "detachment-1",
        "assignedRepairType": "current",
        "stationCode": STATION_CODE,
        "stationName": "Ховрино",
        "launchFix": build_fix(),
        "startFix": build_fix(),
        "conclusionFix": build_fix(),
        "startedAt": TIMESTAMP,
        "concludedAt": TIMESTAMP,
        "transferVerdict": "confirm",
        "action": "none",
        "newRepairType": None,
        "summary": "Неисправность подтверждена.",
        "acknowledgedContradictions": [],
        "findings": [build_finding()],
        "photos": [],
        "equipment": build_equipment(changed=False),
    } | overrides
