from datetime import UTC

from sqlalchemy.exc import IntegrityError

from wheeltap.catalog.schemas import EarlierInspectionSchema
from wheeltap.database import db, get_current_time
from wheeltap.deliveries.models import Delivery
from wheeltap.errors import ApiError
from wheeltap.gateways import get_gateways
from wheeltap.inspections.models import Inspection
from wheeltap.inspections.schemas import ConclusionSchema
from wheeltap.inspections.validation import validate_conclusion
from wheeltap.json_objects import JsonObject, compute_digest
from wheeltap.mail.models import MailKind, MailMessage

_conclusion_schema = ConclusionSchema()
_history_entry_schema = EarlierInspectionSchema()


def _build_inspection(conclusion: JsonObject, user_id: str) -> Inspection:
    received_at = get_current_time()
    inspected_at = min(conclusion["concluded_at"].astimezone(UTC), received_at)
    conclusion_json = _conclusion_schema.dump(conclusion)
    return Inspection(
        id=conclusion["id"],
        author_id=user_id,
        car_number=conclusion["car_number"],
        inspected_at=inspected_at,
        received_at=received_at,
        conclusion=conclusion_json,
        conclusion_digest=compute_digest(conclusion_json),
        history_entry=_history_entry_schema.dump(
            conclusion | {"inspection_id": conclusion["id"], "inspected_at": inspected_at}
        ),
    )


def _resolve_repeat(stored: Inspection, repeat: Inspection) -> Inspection:
    if stored.author_id != repeat.author_id:
        raise ApiError(409, "already_accepted")
    if stored.conclusion_digest != repeat.conclusion_digest:
        raise ApiError(409, "already_accepted", server_ref=stored.server_ref)
    return stored


def accept_conclusion(conclusion: JsonObject, user_id: str) -> Inspection:
    """Store the conclusion with its pending delivery and mail, in one transaction and only once."""
    inspection = _build_inspection(conclusion, user_id)
    if stored := db.session.get(Inspection, inspection.id):
        return _resolve_repeat(stored, inspection)
    validate_conclusion(conclusion, user_id)
    db.session.add(Delivery(inspection=inspection))
    db.session.add(MailMessage(inspection=inspection, kind=MailKind.SUMMARY))
    try:
        db.session.commit()
    except IntegrityError:
        # A parallel copy of the request committed first.
        db.session.rollback()
        return _resolve_repeat(db.session.get_one(Inspection, conclusion["id"]), inspection)
    get_gateways().task_queue.request_delivery()
    return inspection
