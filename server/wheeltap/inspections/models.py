from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wheeltap.auth.models import Employee
from wheeltap.database import Model
from wheeltap.json_objects import JsonObject


def format_server_ref(received_at: datetime, serial_number: int) -> str:
    return f"WT-{received_at.astimezone(UTC).year}-{serial_number:06d}"


class Inspection(Model):
    """An accepted conclusion. A row never changes."""

    __tablename__ = "inspections"
    __table_args__ = (Index(None, "car_number", "inspected_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    serial_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    author_id: Mapped[str] = mapped_column(ForeignKey(Employee.key))
    car_number: Mapped[str]
    # The phone's time of the conclusion, but not later than `received_at`.
    inspected_at: Mapped[datetime]
    received_at: Mapped[datetime]
    conclusion: Mapped[JsonObject] = mapped_column(deferred=True)
    # The digest of the request body as received, which identifies a repeat.
    conclusion_digest: Mapped[str]
    # The inspection as it appears in a car's `earlierInspections`.
    history_entry: Mapped[JsonObject] = mapped_column(deferred=True)

    author: Mapped[Employee] = relationship()

    @property
    def server_ref(self) -> str:
        return format_server_ref(self.received_at, self.serial_number)
