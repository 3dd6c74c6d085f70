from urllib.parse import urlsplit

from socketio import RedisManager

from wheeltap.realtime.schemas import LiveUpdateSchema, UpdateKind


def get_channel_name(redis_url: str) -> str:
    """Redis pub/sub ignores database numbers, so the name includes the one in `redis_url`."""
    return f"wheeltap-{urlsplit(redis_url).path.strip('/') or 0}"


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


class LiveUpdateGateway:
    """Publishes to the sockets of every API worker. With Redis down, an update is dropped."""

    def __init__(self, redis_url: str) -> None:
        self._manager = RedisManager(
            redis_url,
            channel=get_channel_name(redis_url),
            write_only=True,
            redis_options={"socket_connect_timeout": 2, "socket_timeout": 2},
        )

    def publish_update(
        self, kind: UpdateKind, subject_id: str | None = None, user_id: str | None = None
    ) -> None:
        """Notify the user `user_id`, or every user when it is None."""
        payload = LiveUpdateSchema().dump({"kind": kind, "id": subject_id})
        room = get_user_room(user_id) if user_id else None
        self._manager.emit("update", payload, namespace="/", room=room)
