from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wheeltap.inspections.models import Inspection
from wheeltap.outbox import OutboxEntry


class DeliveryState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    REFUSED = "refused"


class Delivery(OutboxEntry):
    __tablename__ = "deliveries"

    inspection_id: Mapped[UUID] = mapped_column(ForeignKey(Inspection.id), primary_key=True)
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    delivered_at: Mapped[datetime | None]
    accounting_reference: Mapped[str | None]
    refusal_text: Mapped[str | None]

    inspection: Mapped[Inspection] = relationship()
