"""Copies one of accounting's listings into its table."""

import logging
from dataclasses import dataclass, field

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

# A listing that shrinks by more than both of these is treated as truncated.
MAX_SHRINK_RATIO = 0.25
MAX_SHRINK_COUNT = 20


@dataclass(frozen=True)
class Listing:
    path: str
    key_name: str
    schema: Schema
    model: type[MirroredRecord]


@dataclass
class MirrorChanges:
    path: str
    stored_keys: set[str] = field(default_factory=set)
    unlisted_keys: set[str] = field(default_factory=set)
    skipped_count: int = 0

    def __str__(self) -> str:
        return (
            f"{self.path}: {len(self.stored_keys)} stored, {len(self.unlisted_keys)} withdrawn,"
            f" {self.skipped_count} skipped"
        )


def _log_skipped_record(listing: Listing, source: JsonObject, errors: object) -> None:
    key = ascii(source.get(listing.key_name))
    details = {"listing": listing.path, "key": key, "errors": ascii(errors)}
    logger.warning("Skipped an invalid record", extra=details)


def build_row(listing: Listing, source: JsonObject) -> JsonObject | None:
    """Return the column values for the record `source`, or log it and return None if invalid."""
    try:
        record = listing.schema.dump(listing.schema.load(source))
    except ValidationError as error:
        _log_skipped_record(listing, source, error.messages)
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


def _load_listed_digests(model: type[MirroredRecord]) -> dict[str, str]:
    rows = db.session.execute(select(model.key, model.source_digest).where(model.is_listed)).all()
    db.session.commit()
    return dict(rows)


def _validate_listing_size(path: str, previous_count: int, current_count: int) -> None:
    if previous_count - current_count > max(MAX_SHRINK_COUNT, previous_count * MAX_SHRINK_RATIO):
        raise GatewayError(
            f"GET {path} shrank from {previous_count} to {current_count} records, so none was"
            " withdrawn. If that is intended, run `flask --app wheeltap sync --allow-shrink`"
        )


def mirror_listing(listing: Listing, *, allow_shrink: bool) -> MirrorChanges:
    """Store each page as it arrives; unlist absent records only after a complete listing.

    An invalid record keeps its previous row. The caller commits the unlisting.
    """
    model = listing.model
    digests = _load_listed_digests(model)
    changes = MirrorChanges(listing.path)
    seen_keys: set[str] = set()
    record_count = 0
    for page in get_gateways().accounting.fetch_pages(listing.path):
        rows = []
        for item in page:
            source = item if isinstance(item, dict) else {}
            key = str(source.get(listing.key_name))
            if key in seen_keys and listing.key_name in source:
                _log_skipped_record(listing, source, {listing.key_name: ["Already listed."]})
                changes.skipped_count += 1
            elif digests.get(key) != compute_digest(source):
                if row := build_row(listing, source):
                    rows.append(row)
                else:
                    changes.skipped_count += 1
            seen_keys.add(key)
        store_rows(model, rows, is_listed=True)
        changes.stored_keys.update(row["key"] for row in rows)
        record_count += len(page)

    if changes.skipped_count == record_count and (record_count or digests):
        raise GatewayError(f"GET {listing.path} returned no valid record")
    changes.unlisted_keys = digests.keys() - seen_keys
    if not allow_shrink:
        listed_keys = (digests.keys() | changes.stored_keys) - changes.unlisted_keys
        _validate_listing_size(listing.path, len(digests), len(listed_keys))
    db.session.execute(
        update(model).where(is_any_of(model.key, changes.unlisted_keys)).values(is_listed=False)
    )
    logger.info("Mirrored %s", changes)
    return changes
