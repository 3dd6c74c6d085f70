"""Sign-in rate limits. They are counted in PostgreSQL, so they hold while Redis is down."""

import math
from datetime import timedelta

from flask import current_app
from sqlalchemy import ColumnElement, func, select

from wheeltap.auth.models import SignInRequest
from wheeltap.database import db, get_current_time
from wheeltap.errors import ApiError

LIMIT_WINDOW = timedelta(hours=1)


def create_limit_error(wait_seconds: int) -> ApiError:
    return ApiError(429, "too_many_attempts", headers={"Retry-After": str(max(1, wait_seconds))})


def _get_wait_seconds(condition: ColumnElement[bool], limit: int, window: timedelta) -> int:
    """Return the time until fewer than `limit` matching requests are inside `window`."""
    blocking_request_time = db.session.scalar(
        select(SignInRequest.requested_at)
        .where(condition)
        .order_by(SignInRequest.requested_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if blocking_request_time is None:
        return 0
    return max(0, math.ceil((blocking_request_time + window - get_current_time()).total_seconds()))


def get_phone_wait_seconds(phone: str) -> int:
    """Return the time until `phone` may get another code."""
    config = current_app.config
    is_same_phone = SignInRequest.phone == phone
    return max(
        _get_wait_seconds(is_same_phone, 1, timedelta(seconds=config["SMS_RESEND_SECONDS"])),
        _get_wait_seconds(is_same_phone, config["SMS_HOURLY_LIMIT_PER_PHONE"], LIMIT_WINDOW),
    )


def _lock_counter(name: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def count_request(ip_address: str, phone: str | None) -> SignInRequest:
    """Record a request against `ip_address` and `phone`, or raise 429 at the limit of either."""
    _lock_counter(ip_address)
    address_limit = current_app.config["SMS_HOURLY_LIMIT_PER_ADDRESS"]
    is_same_address = SignInRequest.ip_address == ip_address
    wait_seconds = _get_wait_seconds(is_same_address, address_limit, LIMIT_WINDOW)
    if phone:
        _lock_counter(phone)
        wait_seconds = max(wait_seconds, get_phone_wait_seconds(phone))
    if wait_seconds:
        raise create_limit_error(wait_seconds)
    sign_in_request = SignInRequest(
        phone=phone, ip_address=ip_address, requested_at=get_current_time()
    )
    db.session.add(sign_in_request)
    db.session.commit()
    return sign_in_request
