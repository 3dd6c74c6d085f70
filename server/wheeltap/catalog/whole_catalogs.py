"""Reads the catalogs that a phone downloads whole: stations and fault codes."""

from sqlalchemy import Text, cast, func, select

from wheeltap.catalog.models import MirroredRecord
from wheeltap.database import db


def get_catalog_etag(model: type[MirroredRecord]) -> str | None:
    """Return a checksum of the listed records in any order, or None when there are none."""
    checksum = func.bit_xor(func.hashtextextended(model.source_digest, 0))
    etag: str | None = db.session.scalar(select(func.to_hex(checksum)).where(model.is_listed))
    return etag


def get_catalog_json(model: type[MirroredRecord]) -> str:
    records = db.session.scalars(
        select(cast(model.record, Text)).where(model.is_listed).order_by(model.key)
    )
    return f'{{"items":[{",".join(records)}]}}'
