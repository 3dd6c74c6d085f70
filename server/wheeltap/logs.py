"""JSON logs on stderr. Each line of a request carries its request id."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger(__name__)

_REQUEST_ID_PATTERN = re.compile(r"[\w-]{1,64}", re.ASCII)


def _add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.setFormatter(
        JsonFormatter(["levelname", "name", "message"], timestamp=True, json_ensure_ascii=False)
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # At INFO, Celery logs every scheduled run, and Socket.IO every packet, tokens included.
    for name in ("celery", "engineio.server", "socketio.server"):
        logging.getLogger(name).setLevel(logging.WARNING)


def _start_request() -> None:
    proxy_id = request.headers.get("X-Request-Id", "")
    g.request_id = proxy_id if _REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid.uuid4().hex
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    # Every phone polls /health. The query string is left out because it holds positions.
    if request.path != "/health":
        details = {
            "method": request.method,
            "path": request.path,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.start_time) * 1000),
        }
        logger.info("Request handled", extra=details)
    return response


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)
