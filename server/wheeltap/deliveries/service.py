import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import contains_eager

from wheeltap.database import db, get_current_time
from wheeltap.deliveries.models import Delivery, DeliveryState
from wheeltap.deliveries.payload import build_accounting_payload
from wheeltap.gateways import get_gateways
from wheeltap.gateways.accounting import ConclusionRefusedError
from wheeltap.inspections.models import Inspection
from wheeltap.mail.models import MailKind, MailMessage
from wheeltap.mail.service import enqueue_mail
from wheeltap.realtime.schemas import UpdateKind

logger = logging.getLogger(__name__)

OVERDUE_AGE = timedelta(hours=1)

_SELECT_DELIVERIES = (
    select(Delivery)
    .join(Inspection)
    .options(contains_eager(Delivery.inspection))
    .order_by(Inspection.serial_number)
)


def find_user_deliveries(inspection_ids: list[UUID], user_id: str) -> list[Delivery]:
    is_requested = Inspection.id.in_(inspection_ids) & (Inspection.author_id == user_id)
    return list(db.session.scalars(_SELECT_DELIVERIES.where(is_requested)))


def find_undelivered() -> list[Delivery]:
    is_undelivered = Delivery.state != DeliveryState.DELIVERED
    return list(db.session.scalars(_SELECT_DELIVERIES.where(is_undelivered)))


def _send_conclusion(delivery: Delivery) -> None:
    payload = build_accounting_payload(delivery.inspection)
    try:
        delivery.accounting_reference = get_gateways().accounting.send_conclusion(payload)
    except ConclusionRefusedError as refusal:
        delivery.state = DeliveryState.REFUSED
        delivery.refusal_text = str(refusal)
        enqueue_mail(delivery.inspection_id, MailKind.REFUSED)
    else:
        delivery.state = DeliveryState.DELIVERED
        delivery.delivered_at = get_current_time()


def deliver_conclusions() -> None:
    """Deliver the due conclusions, and tell each author the outcome."""
    for delivery in Delivery.process_due(_send_conclusion):
        inspection = delivery.inspection
        details = {"inspection_id": inspection.id, "state": delivery.state}
        logger.info("Accounting answered a delivery", extra=details)
        get_gateways().live_updates.publish_update(
            UpdateKind.DELIVERY, str(inspection.id), user_id=inspection.author_id
        )


def alert_overdue_deliveries() -> None:
    """Mail operations once about each delivery that is still pending after OVERDUE_AGE."""
    has_alert = (
        select(MailMessage)
        .where(MailMessage.inspection_id == Inspection.id, MailMessage.kind == MailKind.OVERDUE)
        .exists()
    )
    overdue_ids = db.session.scalars(
        select(Inspection.id)
        .join(Delivery)
        .where(Delivery.next_attempt_at.is_not(None), ~has_alert)
        .where(Inspection.received_at <= get_current_time() - OVERDUE_AGE)
    ).all()
    for inspection_id in overdue_ids:
        enqueue_mail(inspection_id, MailKind.OVERDUE)
    db.session.commit()


def retry_delivery(inspection_id: UUID) -> bool:
    """Make a pending or refused delivery due now. Return False when there is no such delivery."""
    delivery = db.session.get(Delivery, inspection_id, with_for_update=True, populate_existing=True)
    if delivery is None or delivery.state == DeliveryState.DELIVERED:
        return False
    delivery.state = DeliveryState.PENDING
    delivery.refusal_text = None
    delivery.attempt_count = 0
    delivery.next_attempt_at = get_current_time()
    # Lets a second refusal mail operations again.
    db.session.execute(
        delete(MailMessage).filter_by(inspection_id=inspection_id, kind=MailKind.REFUSED)
    )
    db.session.commit()
    return True
