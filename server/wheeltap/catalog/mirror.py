"""Copies one of accounting's listings into its table."""

import logging
from dataclasses import dataclass

from marshmallow import ValidationError
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from wheeltap.catalog.models import MirroredRecord
from wheeltap.database import db, is_any_of
from wheeltap.gateways import get_gateways
from wheeltap.gateways.errors import GatewayError
from wheeltap.json_objects import JsonObject, compute_digest
from wheeltap.schemas import Schema

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Listing:
    path: str
    key_name: str
    schema: Schema
    model: type[MirroredRecord]


@dataclass(frozen=True)
class MirrorChanges:
    stored_keys: set[str]
    unlisted_keys: set[str]


def build_row(listing: Listing, source: JsonObject) -> JsonObject | None:
    """Return the column values for the record `source`, or log it and return None if invalid."""
    try:
        record = listing.schema.dump(listing.schema.load(source))
    except ValidationError as error:
        key = ascii(source.get(listing.key_name))
        details = {"listing": listing.path, "key": key, "errors": ascii(error.messages)}
        logger.warning("Skipped an invalid record", extra=details)
        return None
    key = record[listing.key_name]
    return {"key": key, "record": record, "source_digest": compute_digest(source)}


def store_rows(model: type[MirroredRecord], rows: list[JsonObject], *, is_listed: bool) -> None:
    """Insert or replace `rows`. A row that is already listed stays listed."""
    if not rows:
        return
    statement = insert(model)
    new_values = {
        "record": statement.excluded.record,
        "source_digest": statement.excluded.source_digest,
        "is_listed": model.is_listed | statement.excluded.is_listed,
    }
    db.session.execute(
        statement.on_conflict_do_update(index_elements=[model.key], set_=new_values),
        [row | {"is_listed": is_listed} for row in rows],
    )
    db.session.commit()


def mirror_listing(listing: Listing) -> MirrorChanges:
    """Store each page as it arrives; unlist absent records only after a complete listing.

    An invalid record keeps its previous row. The caller commits the unlisting.
    """
    model = listing.model
    digests = dict(
        db.session.execute(select(model.key, model.source_digest).where(model.is_listed)).all()
    )
    db.session.commit()
    absent_keys = set(digests)
    stored_keys: set[str] = set()
    has_valid_record = False
    for page in get_gateways().accounting.fetch_pages(listing.path):
        rows = {}
        for item in page:
            source = item if isinstance(item, dict) else {}
            key = str(source.get(listing.key_name))
            absent_keys.discard(key)
            if digests.get(key) == compute_digest(source):
                has_valid_record = True
            elif row := build_row(listing, source):
                has_valid_record = True
                rows[row["key"]] = row
        store_rows(model, list(rows.values()), is_listed=True)
        stored_keys.update(rows)
    if absent_keys and not has_valid_record:
        raise GatewayError(f"GET {listing.path} returned no valid record")
    db.session.execute(
        update(model).where(is_any_of(model.key, absent_keys)).values(is_listed=False)
    )
    counts = {"stored_count": len(stored_keys), "unlisted_count": len(absent_keys)}
    logger.info("Mirrored a listing", extra={"listing": listing.path, **counts})
    return MirrorChanges(stored_keys, absent_keys)
