from sqlalchemy import Computed, Index
from sqlalchemy.orm import Mapped, mapped_column

from wheeltap.database import Model
from wheeltap.json_objects import JsonObject


class MirroredRecord(Model):
    """A validated record from accounting, stored in the form that the API returns."""

    __abstract__ = True

    key: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    record: Mapped[JsonObject]
    # The digest of the record as received, so that an unchanged one is not validated again.
    # A migration that goes with a changed record schema must set it to "".
    source_digest: Mapped[str]
    # Whether accounting's listing holds the record. Rows are never deleted by a sync.
    is_listed: Mapped[bool]


class Station(MirroredRecord):
    __tablename__ = "stations"

    lat: Mapped[float] = mapped_column(
        Computed("(record ->> 'lat')::double precision", persisted=True), index=True
    )
    lon: Mapped[float] = mapped_column(
        Computed("(record ->> 'lon')::double precision", persisted=True)
    )


class FaultCode(MirroredRecord):
    __tablename__ = "fault_codes"


class Car(MirroredRecord):
    """A listed car is detached now. An unlisted one was detached earlier, or was looked up."""

    __tablename__ = "cars"
    __table_args__ = (Index(None, "station_code", "key", postgresql_where="is_listed"),)

    station_code: Mapped[str] = mapped_column(Computed("record ->> 'stationCode'", persisted=True))
