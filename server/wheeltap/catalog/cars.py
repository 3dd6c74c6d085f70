"""Reads cars. PostgreSQL builds each car's JSON, so a read is one query with no Python mapping."""

import json
import logging
import math
from typing import Any

from sqlalchemy import ColumnElement, Row, Text, bindparam, cast, delete, func, select
from sqlalchemy.dialects.postgresql import JSONB

from wheeltap.catalog.car_numbers import is_valid_car_number
from wheeltap.catalog.mirror import build_row, store_rows
from wheeltap.catalog.models import Car, Station
from wheeltap.catalog.sync import CARS
from wheeltap.database import db, execute_autocommit, is_any_of
from wheeltap.deliveries.models import Delivery, DeliveryState
from wheeltap.errors import ApiError
from wheeltap.gateways import get_gateways
from wheeltap.gateways.errors import GatewayError
from wheeltap.inspections.models import Inspection
from wheeltap.json_objects import JsonObject
from wheeltap.messages import format_message

logger = logging.getLogger(__name__)

PAGE_SIZE = 100
MAX_EARLIER_INSPECTIONS = 10
EARTH_RADIUS_KM = 6371.0

_EARLIER_INSPECTIONS = (
    select(Inspection.history_entry)
    .join(Delivery)
    .where(Inspection.car_number == Car.key, Delivery.state != DeliveryState.REFUSED)
    .order_by(Inspection.inspected_at.desc())
    .limit(MAX_EARLIER_INSPECTIONS)
    .scalar_subquery()
)
_CAR_JSON = cast(
    Car.record.op("||", return_type=JSONB)(
        func.jsonb_build_object("earlierInspections", func.array(_EARLIER_INSPECTIONS))
    ),
    Text,
).label("json")
_SELECT_CAR = select(_CAR_JSON, Car.is_listed).where(Car.key == bindparam("number"))


def _find_car(number: str) -> Row[Any] | None:
    return next(iter(execute_autocommit(_SELECT_CAR, {"number": number})), None)


def _refresh_unlisted_car(number: str) -> None:
    """Make the mirror agree with accounting about the car `number`."""
    source = get_gateways().accounting.fetch_car(number)
    if source is None:
        db.session.execute(delete(Car).where(Car.key == number, ~Car.is_listed))
        db.session.commit()
        return
    row = build_row(CARS, source)
    if row is None or row["key"] != number:
        raise GatewayError(f"GET /cars/{number} returned an invalid record")
    store_rows(Car, [row], is_listed=False)


def get_car_json(number: str) -> str:
    """Serve a detached car from the mirror, and ask accounting about any other."""
    if not is_valid_car_number(number):
        raise ApiError(422, "invalid_car_number")
    car = _find_car(number)
    if car and car.is_listed:
        return str(car.json)
    try:
        _refresh_unlisted_car(number)
    except GatewayError as error:
        logger.warning("Accounting could not be asked about a car: %s", error)
        if car is None:
            raise ApiError(503, "accounting_unavailable") from None
    car = _find_car(number)
    if car is None:
        raise ApiError(404, "car_not_found", format_message("car_not_found", number=number))
    return str(car.json)


def _is_station_within(lat: float, lon: float, radius_km: float) -> ColumnElement[bool]:
    """A latitude band that the index serves, then the haversine formula."""
    angle = radius_km / EARTH_RADIUS_KM
    lat_term = (1 - func.cosd(Station.lat - lat)) / 2
    lon_term = (1 - func.cosd(Station.lon - lon)) / 2
    haversine = lat_term + func.cosd(lat) * func.cosd(Station.lat) * lon_term
    return Station.lat.between(lat - math.degrees(angle), lat + math.degrees(angle)) & (
        haversine <= math.sin(angle / 2) ** 2
    )


def _find_station_codes(query: JsonObject) -> list[str]:
    codes = list(query.get("station_codes", []))
    if "lat" in query:
        is_nearby = _is_station_within(query["lat"], query["lon"], query["radius_km"])
        codes.extend(db.session.scalars(select(Station.key).where(is_nearby)))
    return codes


def get_car_page_json(query: JsonObject) -> str:
    """Return a page of the detached cars that match `query`, in order of their numbers."""
    rows = db.session.execute(
        select(Car.key, _CAR_JSON)
        .where(Car.is_listed, Car.key > query.get("cursor", ""))
        .where(is_any_of(Car.station_code, _find_station_codes(query)))
        .order_by(Car.key)
        .limit(PAGE_SIZE + 1)
    ).all()
    next_cursor = rows[PAGE_SIZE - 1].key if len(rows) > PAGE_SIZE else None
    items = ",".join(row.json for row in rows[:PAGE_SIZE])
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'
