"""The four listings that are mirrored, and what follows from a change in each."""

from wheeltap.auth.models import Employee
from wheeltap.auth.schemas import EmployeeRecordSchema
from wheeltap.auth.tokens import revoke_employee_tokens
from wheeltap.catalog.mirror import Listing, MirrorChanges, mirror_listing
from wheeltap.catalog.models import Car, FaultCode, Station
from wheeltap.catalog.schemas import CarRecordSchema, FaultCodeSchema, StationSchema
from wheeltap.database import db, is_any_of
from wheeltap.gateways import get_gateways
from wheeltap.realtime.schemas import UpdateKind

EMPLOYEES = Listing("/employees", "employeeId", EmployeeRecordSchema(), Employee)
STATIONS = Listing("/stations", "code", StationSchema(), Station)
FAULT_CODES = Listing("/fault-codes", "code", FaultCodeSchema(), FaultCode)
CARS = Listing("/detached-cars", "number", CarRecordSchema(), Car)

MAX_CAR_UPDATES_PER_SYNC = 20


def sync_employees(*, allow_shrink: bool = False) -> MirrorChanges:
    changes = mirror_listing(EMPLOYEES, allow_shrink=allow_shrink)
    # Otherwise the old tokens of an employee who returns would work again.
    revoke_employee_tokens(is_any_of(Employee.key, changes.unlisted_keys))
    db.session.commit()
    return changes


def _sync_catalog(listing: Listing, *, allow_shrink: bool) -> MirrorChanges:
    changes = mirror_listing(listing, allow_shrink=allow_shrink)
    db.session.commit()
    if changes.stored_keys or changes.unlisted_keys:
        get_gateways().live_updates.publish_update(UpdateKind.CATALOG)
    return changes


def sync_stations(*, allow_shrink: bool = False) -> MirrorChanges:
    return _sync_catalog(STATIONS, allow_shrink=allow_shrink)


def sync_fault_codes(*, allow_shrink: bool = False) -> MirrorChanges:
    return _sync_catalog(FAULT_CODES, allow_shrink=allow_shrink)


def sync_cars(*, allow_shrink: bool = False) -> MirrorChanges:
    changes = mirror_listing(CARS, allow_shrink=allow_shrink)
    db.session.commit()
    live_updates = get_gateways().live_updates
    # Every phone answers each update with a request, so a large change is announced once.
    if len(changes.stored_keys) > MAX_CAR_UPDATES_PER_SYNC:
        live_updates.publish_update(UpdateKind.CATALOG)
    else:
        for number in sorted(changes.stored_keys):
            live_updates.publish_update(UpdateKind.CAR, number)
    return changes
