"""Turns every failure into the API's one error shape, `{code, text}`."""

import logging
from collections.abc import Mapping

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from marshmallow import fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from wheeltap.messages import format_message
from wheeltap.schemas import Schema

logger = logging.getLogger(__name__)

_CODES_BY_STATUS = {
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    500: "server_error",
    503: "service_unavailable",
}


class ErrorSchema(Schema):
    code = fields.String(required=True)
    text = fields.String(required=True)
    server_ref = fields.String()
    missing_media_ids = fields.List(fields.UUID())


class ApiError(HTTPError):
    """A refusal. `text` defaults to the message named `code`; `details` are ErrorSchema fields."""

    def __init__(
        self,
        status_code: int,
        code: str,
        text: str | None = None,
        *,
        headers: Mapping[str, str] | None = None,
        **details: object,
    ) -> None:
        super().__init__(status_code, text or format_message(code), headers=dict(headers or {}))
        self.code = code
        self.details = details


def create_validation_error(detail: object) -> ApiError:
    """Name the first invalid field in marshmallow's `{location: {field: [reason]}}` tree."""
    path = []
    while isinstance(detail, dict):
        key, detail = next(iter(detail.items()))
        if key != "_schema":
            path.append(str(key))
    reason = detail[0] if isinstance(detail, list) else detail
    text = format_message("invalid_field", field=".".join(path[1:] or path), reason=reason)
    return ApiError(422, "invalid_request", text)


def _convert_error(error: HTTPError) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if error.detail:
        return create_validation_error(error.detail)
    return ApiError(error.status_code, _CODES_BY_STATUS.get(error.status_code, "invalid_request"))


def _render_error(error: HTTPError) -> Response:
    api_error = _convert_error(error)
    body = {"code": api_error.code, "text": api_error.message, **api_error.details}
    response = jsonify(ErrorSchema().dump(body))
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response


def _render_database_outage(error: Exception) -> Response:
    logger.error("PostgreSQL is unavailable", exc_info=error)
    return _render_error(HTTPError(503))


def init_errors(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = ErrorSchema
    app.config["VALIDATION_ERROR_SCHEMA"] = ErrorSchema
    app.error_processor(_render_error)
    app.register_error_handler(OperationalError, _render_database_outage)
    app.register_error_handler(PoolTimeoutError, _render_database_outage)
