from apiflask import APIBlueprint
from flask import current_app, request

from wheeltap.auth import sign_in
from wheeltap.auth.models import Employee
from wheeltap.auth.schemas import (
    SessionSchema,
    SmsRequestedSchema,
    SmsRequestSchema,
    SmsVerificationSchema,
)
from wheeltap.auth.tokens import get_current_claims, issue_token, token_auth
from wheeltap.database import db, get_current_time
from wheeltap.json_objects import JsonObject

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _create_session(employee: Employee, token_version: int) -> JsonObject:
    token, expires_at = issue_token(employee.key, token_version)
    user = {"id": employee.key, "employee_id": employee.key, "display_name": employee.display_name}
    return {
        "access_token": token,
        "issued_at": get_current_time(),
        "expires_at": expires_at,
        "user": user,
    }


@blueprint.post("/sms/request")
@blueprint.input(SmsRequestSchema, arg_name="body")
@blueprint.output(SmsRequestedSchema)
@blueprint.doc(responses=[400, 403, 413, 429, 503])
def request_code(body: JsonObject) -> JsonObject:
    """Send a one-time code by SMS."""
    sign_in.send_code(body["phone"], request.remote_addr or "")
    return {"resend_after_seconds": current_app.config["SMS_RESEND_SECONDS"]}


@blueprint.post("/sms/verify")
@blueprint.input(SmsVerificationSchema, arg_name="body")
@blueprint.output(SessionSchema)
@blueprint.doc(responses=[400, 403, 413, 429])
def verify_code(body: JsonObject) -> JsonObject:
    """Exchange a one-time code for a token."""
    employee = sign_in.consume_code(body["phone"], body["code"], request.remote_addr or "")
    return _create_session(employee, employee.token_version)


@blueprint.post("/refresh")
@blueprint.auth_required(token_auth)
@blueprint.output(SessionSchema)
def refresh_token() -> JsonObject:
    """Exchange a valid token for a new one."""
    claims = get_current_claims()
    return _create_session(db.session.get_one(Employee, claims.user_id), claims.token_version)
