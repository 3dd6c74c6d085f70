from datetime import datetime

from sqlalchemy import BigInteger, Computed, Identity
from sqlalchemy.orm import Mapped, mapped_column

from wheeltap.catalog.models import MirroredRecord
from wheeltap.database import Model


class Employee(MirroredRecord):
    """`key` is accounting's employeeId, and is also the user id."""

    __tablename__ = "employees"

    phone: Mapped[str] = mapped_column(Computed("record ->> 'phone'", persisted=True), index=True)
    display_name: Mapped[str] = mapped_column(Computed("record ->> 'displayName'", persisted=True))
    # A token is valid only while it carries the current value.
    token_version: Mapped[int] = mapped_column(server_default="0")


class SignInCode(Model):
    __tablename__ = "sign_in_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class SignInRequest(Model):
    """One request counted by the rate limits. `phone` is null when no SMS was sent."""

    __tablename__ = "sign_in_requests"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    phone: Mapped[str | None] = mapped_column(index=True)
    ip_address: Mapped[str] = mapped_column(index=True)
    requested_at: Mapped[datetime]
