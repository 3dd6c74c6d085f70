"""Accepts a conclusion exactly once."""

from datetime import UTC

from sqlalchemy import Executable, bindparam, literal, select
from sqlalchemy.dialects.postgresql import insert

from wheeltap.catalog.schemas import EarlierInspectionSchema
from wheeltap.database import execute_autocommit, get_current_time
from wheeltap.deliveries.models import Delivery, DeliveryState
from wheeltap.errors import ApiError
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


def _build_row(conclusion: JsonObject, user_id: str) -> JsonObject:
    received_at = get_current_time()
    inspected_at = min(conclusion["concluded_at"].astimezone(UTC), received_at)
    conclusion_json = _conclusion_schema.dump(conclusion)
    return {
        "id": conclusion["id"],
        "author_id": user_id,
        "car_number": conclusion["car_number"],
        "inspected_at": inspected_at,
        "received_at": received_at,
        "conclusion": conclusion_json,
        "conclusion_digest": compute_digest(conclusion_json),
        "history_entry": _history_entry_schema.dump(
            conclusion | {"inspection_id": conclusion["id"], "inspected_at": inspected_at}
        ),
    }


def _find_earlier_reference(row: JsonObject) -> str | None:
    """Return the reference if `row` repeats a stored conclusion; raise 409 if it differs."""
    receipts = execute_autocommit(_SELECT_RECEIPT, {"id": row["id"]})
    if not receipts:
        return None
    stored = receipts[0]
    server_ref = format_server_ref(stored.received_at, stored.serial_number)
    if stored.author_id != row["author_id"]:
        raise ApiError(409, "already_accepted")
    if stored.conclusion_digest != row["conclusion_digest"]:
        raise ApiError(409, "already_accepted", server_ref=server_ref)
    return server_ref


def accept_conclusion(conclusion: JsonObject, user_id: str) -> str:
    """Return the server reference of `conclusion`, and store it first if it is new."""
    row = _build_row(conclusion, user_id)
    if server_ref := _find_earlier_reference(row):
        return server_ref
    validate_conclusion(conclusion, user_id)
    if inserted := execute_autocommit(_INSERT_INSPECTION, row):
        get_gateways().task_queue.request_delivery()
        return format_server_ref(inserted[0].received_at, inserted[0].serial_number)
    server_ref = _find_earlier_reference(row)
    assert server_ref, "Only a parallel request with the same id prevents the insert"
    return server_ref
