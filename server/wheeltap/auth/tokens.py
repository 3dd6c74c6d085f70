"""Issuing and checking access tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache

import jwt
from apiflask import HTTPTokenAuth
from flask import current_app
from sqlalchemy import ColumnElement, bindparam, select, update

from wheeltap.auth.models import Employee
from wheeltap.database import db, execute_autocommit, get_current_time

TOKEN_LIFETIME = timedelta(days=30)
_ALGORITHM = "HS256"

_SELECT_TOKEN_VERSIONS = select(Employee.key, Employee.token_version).where(
    Employee.is_listed, Employee.key.in_(bindparam("user_ids"))
)

token_auth = HTTPTokenAuth()


@dataclass(frozen=True)
class TokenClaims:
    user_id: str
    token_version: int
    expires_at: datetime


def issue_token(user_id: str, token_version: int) -> tuple[str, datetime]:
    """Return a token and its expiry time."""
    expires_at = (get_current_time() + TOKEN_LIFETIME).replace(microsecond=0)
    payload = {"sub": user_id, "ver": token_version, "exp": expires_at}
    key = jwt.Key.load(current_app.config["SIGNING_KEY"], _ALGORITHM)
    return jwt.encode(payload, key, _ALGORITHM), expires_at


@lru_cache(maxsize=4096)
def _verify_signature(token: str, signing_key: str) -> TokenClaims:
    payload = jwt.decode(
        token.encode(errors="replace"),
        jwt.Key.load(signing_key, _ALGORITHM),
        [_ALGORITHM],
        options={"require": ["sub", "ver", "exp"]},
    )
    return TokenClaims(payload["sub"], payload["ver"], datetime.fromtimestamp(payload["exp"], UTC))


def decode_token(token: str) -> TokenClaims | None:
    """Check the signature of `token`. `select_valid_claims` checks expiry and revocation."""
    try:
        return _verify_signature(token, current_app.config["SIGNING_KEY"])
    except jwt.InvalidTokenError:
        return None


def select_valid_claims(candidates: set[TokenClaims]) -> set[TokenClaims]:
    """Return the `candidates` that are unexpired, unrevoked and of a current employee."""
    user_ids = [claims.user_id for claims in candidates]
    rows = execute_autocommit(_SELECT_TOKEN_VERSIONS, {"user_ids": user_ids})
    versions = {row.key: row.token_version for row in rows}
    now = get_current_time()
    return {
        claims
        for claims in candidates
        if versions.get(claims.user_id) == claims.token_version and claims.expires_at > now
    }


@token_auth.verify_token  # type: ignore[untyped-decorator]
def verify_token(token: str) -> TokenClaims | None:
    claims = decode_token(token)
    return claims if claims and select_valid_claims({claims}) else None


def get_current_claims() -> TokenClaims:
    claims = token_auth.current_user
    assert isinstance(claims, TokenClaims), "The view must be protected by token_auth"
    return claims


def revoke_employee_tokens(condition: ColumnElement[bool]) -> list[str]:
    """Invalidate every token of the employees that match `condition`, and return their ids."""
    statement = update(Employee).where(condition).values(token_version=Employee.token_version + 1)
    return list(db.session.scalars(statement.returning(Employee.key)))
