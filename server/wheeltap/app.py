"""The application factory."""

import os
from collections.abc import Mapping

from apiflask import APIFlask
from flask import abort, request
from flask.json.provider import DefaultJSONProvider
from flask_compress import Compress
from flask_cors import CORS
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from wheeltap import health
from wheeltap.auth import commands as auth_commands
from wheeltap.auth import routes as auth_routes
from wheeltap.catalog import commands as catalog_commands
from wheeltap.catalog import routes as catalog_routes
from wheeltap.config import load_config
from wheeltap.database import init_database
from wheeltap.deliveries import commands as delivery_commands
from wheeltap.errors import init_errors
from wheeltap.gateways import Gateways, create_gateways
from wheeltap.inspections import routes as inspection_routes
from wheeltap.logs import configure_logging, init_request_logging
from wheeltap.media import routes as media_routes
from wheeltap.openapi import init_openapi
from wheeltap.realtime.server import init_realtime
from wheeltap.release_notes import routes as release_note_routes
from wheeltap.task_queue import init_celery

MAX_JSON_BYTES = 4 * 1024 * 1024


class _JsonProvider(DefaultJSONProvider):
    ensure_ascii = False


def _validate_json_syntax() -> None:
    """webargs answers 500 to very deep nesting and to integers with thousands of digits."""
    if request.method == "POST" and request.is_json and request.get_data():
        try:
            request.get_json()
        except RecursionError:
            abort(400)


def create_app(
    environment: Mapping[str, str] = os.environ, gateways: Gateways | None = None
) -> APIFlask:
    """Build the app from `environment`. `gateways` replaces the real outside systems."""
    configure_logging()
    app = APIFlask(__name__, title="Wheeltap", version="1.0.0", docs_path=None)
    app.json = _JsonProvider(app)
    app.config.update(
        load_config(environment),
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )

    init_request_logging(app)
    init_errors(app)
    app.before_request(_validate_json_syntax)
    init_openapi(app)
    init_database(app)
    Mail(app)
    Compress(app)
    if origins := app.config["CORS_ORIGINS"]:
        CORS(app, origins=origins, expose_headers=["ETag", "Retry-After"], max_age=600)
    celery_app = init_celery(app)
    app.extensions["gateways"] = gateways or create_gateways(app.config, celery_app)

    app.register_blueprint(health.blueprint)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(catalog_routes.blueprint)
    app.register_blueprint(inspection_routes.blueprint)
    app.register_blueprint(media_routes.blueprint)
    app.register_blueprint(release_note_routes.blueprint)
    app.cli.add_command(auth_commands.revoke_tokens)
    app.cli.add_command(catalog_commands.sync_mirror)
    app.cli.add_command(delivery_commands.group)

    init_realtime(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )
    return app
