"""The Socket.IO endpoint: who may connect, and for how long."""

import logging
from functools import partial
from urllib.parse import urlsplit
from wsgiref.types import WSGIEnvironment

from flask import Config, Flask, request
from flask_socketio import SocketIO, join_room
from sqlalchemy.exc import SQLAlchemyError

from wheeltap.auth.tokens import TokenClaims, decode_token, select_valid_claims
from wheeltap.gateways.live_updates import get_channel_name, get_user_room

logger = logging.getLogger(__name__)

ACCESS_CHECK_INTERVAL_SECONDS = 3


def _is_origin_allowed(config: Config, origin: str | None, environ: WSGIEnvironment) -> bool:
    """React Native sends the API's own address as the origin, so that one is always allowed."""
    public_url = urlsplit(config["PUBLIC_URL"])
    host = environ.get("HTTP_HOST")
    return origin in {
        f"{public_url.scheme}://{public_url.netloc}",
        f"http://{host}",
        f"https://{host}",
        *config["CORS_ORIGINS"],
    }


class _Connections:
    """The sockets of this process. Each stays open only while its token is valid."""

    def __init__(self, app: Flask, socketio: SocketIO) -> None:
        self._app = app
        self._socketio = socketio
        self._claims_by_socket_id: dict[str, TokenClaims] = {}
        self._is_checking_access = False

    def accept_socket(self, auth: object = None) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        claims = decode_token(token) if isinstance(token, str) else None
        if claims is None or not select_valid_claims({claims}):
            return False
        join_room(get_user_room(claims.user_id))
        self._claims_by_socket_id[request.sid] = claims  # type: ignore[attr-defined]
        if not self._is_checking_access:
            self._is_checking_access = True
            self._socketio.start_background_task(self._check_access_periodically)
        return True

    def remove_socket(self, _reason: str) -> None:
        self._claims_by_socket_id.pop(request.sid, None)  # type: ignore[attr-defined]

    def _check_access_periodically(self) -> None:
        while True:
            self._socketio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
            try:
                self._disconnect_invalid_sockets()
            except SQLAlchemyError:
                logger.exception("Could not check the tokens of open sockets")

    def _disconnect_invalid_sockets(self) -> None:
        sockets = dict(self._claims_by_socket_id)
        with self._app.app_context():
            valid_claims = select_valid_claims(set(sockets.values()))
        server = self._socketio.server  # type: ignore[attr-defined]
        for socket_id, claims in sockets.items():
            if claims not in valid_claims:
                server.disconnect(socket_id, ignore_queue=True)


def init_realtime(app: Flask) -> None:
    socketio = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],  # type: ignore[call-arg]
        message_queue=app.config["REDIS_URL"],
        channel=get_channel_name(app.config["REDIS_URL"]),
        cors_allowed_origins=partial(_is_origin_allowed, app.config),  # type: ignore[arg-type]
        max_http_buffer_size=4096,
    )
    connections = _Connections(app, socketio)
    socketio.on_event("connect", connections.accept_socket)
    socketio.on_event("disconnect", connections.remove_socket)
