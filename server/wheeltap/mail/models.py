from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wheeltap.inspections.models import Inspection
from wheeltap.outbox import OutboxEntry


class MailKind(StrEnum):
    """Each value names a file in templates/."""

    SUMMARY = "summary"
    REFUSED = "refused"
    OVERDUE = "overdue"


class MailMessage(OutboxEntry):
    """A mail about one inspection. Its text is rendered when it is sent."""

    __tablename__ = "mail_messages"

    inspection_id: Mapped[UUID] = mapped_column(ForeignKey(Inspection.id), primary_key=True)
    kind: Mapped[MailKind] = mapped_column(primary_key=True)

    inspection: Mapped[Inspection] = relationship()
