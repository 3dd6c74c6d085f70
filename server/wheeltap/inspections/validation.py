"""Everything that refuses a well-formed conclusion with 422."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import bindparam, select

from wheeltap.catalog.models import Car
from wheeltap.database import db, execute_autocommit
from wheeltap.errors import ApiError
from wheeltap.inspections.models import Inspection
from wheeltap.inspections.rules import find_violations
from wheeltap.json_objects import JsonObject
from wheeltap.media.models import MediaFile, MediaKind
from wheeltap.media.storage import is_on_disk
from wheeltap.messages import format_message

_SELECT_REPORTED_FAULTS = select(Car.record["faults"].label("faults")).where(
    Car.key == bindparam("car_number"),
    Car.record["detachmentId"].astext == bindparam("detachment_id"),
)
_SELECT_MEDIA = select(MediaFile.id, MediaFile.kind, MediaFile.relative_path).where(
    MediaFile.inspection_id == bindparam("id"), MediaFile.author_id == bindparam("author_id")
)


def _validate_author(conclusion: JsonObject, user_id: str) -> None:
    corrected_id = conclusion["corrected_inspection_id"]
    corrected = db.session.get(Inspection, corrected_id) if corrected_id else None
    if conclusion["author_id"] != user_id or (corrected and corrected.author_id != user_id):
        raise ApiError(422, "invalid_request", format_message("wrong_author"))


def _validate_rules(conclusion: JsonObject) -> None:
    """The error has the code of the first violation and the texts of all of them."""
    if violations := list(find_violations(conclusion)):
        texts = [format_message(item.code, **item.parameters) for item in violations]
        raise ApiError(422, violations[0].code, "\n".join(texts))
    if not conclusion["station_name"].strip():
        raise ApiError(422, "invalid_request", format_message("station_required"))


def _validate_fault_coverage(conclusion: JsonObject) -> None:
    parameters = {name: conclusion[name] for name in ("car_number", "detachment_id")}
    cars = execute_autocommit(_SELECT_REPORTED_FAULTS, parameters)
    faults = cars[0].faults if cars else []
    covered_ids = {finding["fault_report_id"] for finding in conclusion["findings"]}
    if codes := [fault["code"] for fault in faults if fault["faultReportId"] not in covered_ids]:
        text = format_message("fault_not_covered", codes=", ".join(codes))
        raise ApiError(422, "fault_not_covered", text)


def _list_named_media(conclusion: JsonObject) -> Iterator[tuple[UUID, MediaKind]]:
    for owner in (*conclusion["findings"], conclusion):
        for photo in owner["photos"]:
            yield photo["media_id"], MediaKind.PHOTO
        for voice_note in owner.get("voice_notes", []):
            yield voice_note["media_id"], MediaKind.VOICE


def _validate_media(conclusion: JsonObject) -> None:
    """Media of another author or inspection count as missing, and so does a row without a file."""
    parameters = {name: conclusion[name] for name in ("id", "author_id")}
    media_files = execute_autocommit(_SELECT_MEDIA, parameters)
    stored = {(item.id, item.kind) for item in media_files if is_on_disk(item.relative_path)}
    named = _list_named_media(conclusion)
    if missing_ids := [media_id for media_id, kind in named if (media_id, kind) not in stored]:
        text = format_message("missing_media", count=len(missing_ids))
        raise ApiError(422, "missing_media", text, missing_media_ids=missing_ids)


def validate_conclusion(conclusion: JsonObject, user_id: str) -> None:
    _validate_author(conclusion, user_id)
    _validate_rules(conclusion)
    _validate_fault_coverage(conclusion)
    _validate_media(conclusion)
