"""Accepts a conclusion exactly once."""

from datetime import UTC
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import Executable, bindparam, literal, select
from sqlalchemy.dialects.postgresql import insert

from wheeltap.catalog.schemas import EarlierInspectionSchema
from wheeltap.database import execute_autocommit, get_current_time
from wheeltap.deliveries.models import Delivery, DeliveryState
from wheeltap.errors import ApiError, create_validation_error
from wheeltap.gateways import get_gateways
from wheeltap.inspections.models import Inspection, format_server_ref
from wheeltap.inspections.schemas import ConclusionSchema
from wheeltap.inspections.validation import validate_conclusion
from wheeltap.json_objects import JsonObject, compute_digest
from wheeltap.mail.models import MailKind, MailMessage


def _build_insert_statement() -> Executable:
    """One statement, so one transaction, inserts an inspection, its delivery and its mail.

    It inserts and returns nothing when the id is taken.
    """
    columns = [column for column in Inspection.__table__.columns if column.identity is None]
    inspection = (
        insert(Inspection)
        .values({column: bindparam(column.name) for column in columns})
        .on_conflict_do_nothing(index_elements=[Inspection.id])
        .returning(Inspection.id, Inspection.received_at, Inspection.serial_number)
        .cte()
    )
    entry_names = ["inspection_id", "next_attempt_at", "attempt_count"]
    entry = select(inspection.c.id, inspection.c.received_at, literal(0))
    delivery = insert(Delivery).from_select(
        [*entry_names, "state"], entry.add_columns(literal(DeliveryState.PENDING.value))
    )
    mail = insert(MailMessage).from_select(
        [*entry_names, "kind"], entry.add_columns(literal(MailKind.SUMMARY.value))
    )
    return select(inspection).add_cte(delivery.cte(), mail.cte())


_INSERT_INSPECTION = _build_insert_statement()
_SELECT_RECEIPT = select(
    Inspection.author_id,
    Inspection.conclusion_digest,
    Inspection.received_at,
    Inspection.serial_number,
).where(Inspection.id == bindparam("id"))

_conclusion_schema = ConclusionSchema()
_history_entry_schema = EarlierInspectionSchema()


def _load_conclusion(body: JsonObject, inspection_id: UUID) -> JsonObject:
    try:
        conclusion: JsonObject = _conclusion_schema.load(body)
    except ValidationError as error:
        raise create_validation_error({"json": error.messages}) from None
    if conclusion["id"] != inspection_id:
        raise create_validation_error({"headers": {"Idempotency-Key": ["Must equal id."]}})
    return conclusion


def _build_row(conclusion: JsonObject, digest: str) -> JsonObject:
    received_at = get_current_time()
    inspected_at = min(conclusion["concluded_at"].astimezone(UTC), received_at)
    return {
        "id": conclusion["id"],
        "author_id": conclusion["author_id"],
        "car_number": conclusion["car_number"],
        "inspected_at": inspected_at,
        "received_at": received_at,
        "conclusion": _conclusion_schema.dump(conclusion),
        "conclusion_digest": digest,
        "history_entry": _history_entry_schema.dump(
            conclusion | {"inspection_id": conclusion["id"], "inspected_at": inspected_at}
        ),
    }


def _find_earlier_reference(inspection_id: UUID, digest: str, user_id: str) -> str | None:
    """Return the reference of `inspection_id` if stored; raise 409 for another body or user."""
    receipts = execute_autocommit(_SELECT_RECEIPT, {"id": inspection_id})
    if not receipts:
        return None
    stored = receipts[0]
    server_ref = format_server_ref(stored.received_at, stored.serial_number)
    if stored.author_id != user_id:
        raise ApiError(409, "already_accepted")
    if stored.conclusion_digest != digest:
        raise ApiError(409, "already_accepted", server_ref=server_ref)
    return server_ref


def accept_conclusion(inspection_id: UUID, body: JsonObject, user_id: str) -> str:
    """Return the server reference of the unvalidated `body`, and store it first if it is new.

    A repeat is recognised before validation, so a change of the schema or rules cannot refuse it.
    """
    digest = compute_digest(body)
    if server_ref := _find_earlier_reference(inspection_id, digest, user_id):
        return server_ref
    conclusion = _load_conclusion(body, inspection_id)
    validate_conclusion(conclusion, user_id)
    if inserted := execute_autocommit(_INSERT_INSPECTION, _build_row(conclusion, digest)):
        get_gateways().task_queue.request_delivery()
        return format_server_ref(inserted[0].received_at, inserted[0].serial_number)
    server_ref = _find_earlier_reference(inspection_id, digest, user_id)
    assert server_ref, "Only a parallel request with the same id prevents the insert"
    return server_ref
