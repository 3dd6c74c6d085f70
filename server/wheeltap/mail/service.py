import logging
from uuid import UUID

from flask import current_app
from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy.dialects.postgresql import insert

from wheeltap.database import db
from wheeltap.deliveries.models import Delivery
from wheeltap.gateways import get_gateways
from wheeltap.inspections.models import Inspection
from wheeltap.inspections.rules import find_contradictions
from wheeltap.inspections.schemas import ConclusionSchema
from wheeltap.mail.models import MailKind, MailMessage

logger = logging.getLogger(__name__)

# Subjects hold only the validated car number and our own reference, never entered text.
_SUBJECTS = {
    MailKind.SUMMARY: "Car {car_number}: conclusion {server_ref}",
    MailKind.REFUSED: "Car {car_number}: accounting refused conclusion {server_ref}",
    MailKind.OVERDUE: "Car {car_number}: delivery of conclusion {server_ref} is overdue",
}

# Mail is plain text, so nothing is escaped.
_templates = Environment(
    loader=PackageLoader(__name__), undefined=StrictUndefined, trim_blocks=True
)


def enqueue_mail(inspection_id: UUID, kind: MailKind) -> None:
    """Add a mail to the current transaction, unless the inspection already has one of `kind`."""
    db.session.execute(
        insert(MailMessage).values(inspection_id=inspection_id, kind=kind).on_conflict_do_nothing()
    )


def _send_message(message: MailMessage) -> None:
    inspection = message.inspection
    conclusion = ConclusionSchema().load(inspection.conclusion)
    corrected_id = conclusion["corrected_inspection_id"]
    subject = _SUBJECTS[message.kind].format(
        car_number=inspection.car_number, server_ref=inspection.server_ref
    )
    body = _templates.get_template(f"{message.kind}.txt").render(
        inspection=inspection,
        conclusion=conclusion,
        corrected_inspection=db.session.get(Inspection, corrected_id) if corrected_id else None,
        contradictions=list(find_contradictions(conclusion)),
        delivery=db.session.get_one(Delivery, inspection.id),
    )
    is_summary = message.kind == MailKind.SUMMARY
    address_variable = "MAIL_DISPATCH_ADDRESS" if is_summary else "MAIL_OPERATIONS_ADDRESS"
    get_gateways().mail.send_message(current_app.config[address_variable], subject, body)


def send_mail() -> None:
    for message in MailMessage.process_due(_send_message):
        details = {"inspection_id": message.inspection_id, "kind": message.kind}
        logger.info("Mail sent", extra=details)
