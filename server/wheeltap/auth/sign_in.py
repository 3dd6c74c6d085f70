"""One-time SMS codes."""

import hashlib
import hmac
import logging
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from wheeltap.auth.models import Employee, SignInCode, SignInRequest
from wheeltap.auth.phones import normalize_phone
from wheeltap.auth.rate_limits import (
    LIMIT_WINDOW,
    count_request,
    create_limit_error,
    get_phone_wait_seconds,
)
from wheeltap.database import db, get_current_time
from wheeltap.errors import ApiError
from wheeltap.gateways import get_gateways
from wheeltap.gateways.errors import GatewayError
from wheeltap.messages import format_message

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=5)
MAX_CODE_ATTEMPTS = 5


def _hash_code(phone: str, code: str) -> str:
    key = current_app.config["SIGNING_KEY"].encode()
    return hmac.new(key, f"sign-in:{phone}:{code}".encode(), hashlib.sha256).hexdigest()


def _find_employee(phone_text: str, ip_address: str) -> Employee:
    phone = normalize_phone(phone_text)
    if phone is None:
        raise ApiError(422, "invalid_phone")
    employees = db.session.scalars(
        select(Employee).where(Employee.phone == phone, Employee.is_listed)
    ).all()
    if len(employees) == 1:
        return employees[0]
    if employees:
        employee_ids = [employee.key for employee in employees]
        logger.error("Employees share a phone number", extra={"employee_ids": employee_ids})
    # Counted, so that the registry cannot be enumerated.
    count_request(ip_address, phone=None)
    raise ApiError(403, "not_employee")


def _store_code(phone: str, code: str) -> None:
    values = {
        "code_hash": _hash_code(phone, code),
        "expires_at": get_current_time() + CODE_LIFETIME,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(phone=phone, **values)
        .on_conflict_do_update(index_elements=[SignInCode.phone], set_=values)
    )
    db.session.commit()


def send_code(phone_text: str, ip_address: str) -> None:
    """Send a new code, which replaces the previous one only once the gateway has taken it."""
    phone = _find_employee(phone_text, ip_address).phone
    sign_in_request = count_request(ip_address, phone)
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        get_gateways().sms.send_message(phone, format_message("sms_code", code=code))
    except GatewayError as error:
        logger.error("The SMS gateway failed: %s", error)
        sign_in_request.phone = None
        db.session.commit()
        raise ApiError(503, "sms_unavailable") from None
    _store_code(phone, code)


def consume_code(phone_text: str, code: str, ip_address: str) -> Employee:
    """Return the employee that `code` was sent to. The row lock makes attempts sequential."""
    employee = _find_employee(phone_text, ip_address)
    stored_code = db.session.get(SignInCode, employee.phone, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise ApiError(400, "expired")
    if stored_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise create_limit_error(get_phone_wait_seconds(employee.phone))
    code_hash = _hash_code(employee.phone, "".join(code.split()))
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(400, "wrong_code")
    db.session.delete(stored_code)
    db.session.commit()
    return employee


def delete_expired_codes() -> None:
    """Delete expired codes, and the requests that no rate limit counts any more."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(SignInRequest).where(SignInRequest.requested_at < now - LIMIT_WINDOW))
    db.session.commit()
