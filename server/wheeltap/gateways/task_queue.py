import logging
import time

from celery import Celery
from kombu.exceptions import OperationalError

from wheeltap.task_queue import DELIVER_CONCLUSIONS_TASK

logger = logging.getLogger(__name__)

PAUSE_AFTER_REQUEST_SECONDS = 0.1
PAUSE_AFTER_FAILURE_SECONDS = 10


class TaskQueueGateway:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app
        self._paused_until = 0.0

    def request_delivery(self) -> None:
        """Start delivery ahead of the schedule.

        One run delivers everything that is due, and the schedule starts one every 5 seconds. So
        calls can be skipped: in a burst, and after a failure, when each would wait for Redis.
        """
        if time.monotonic() < self._paused_until:
            return
        self._paused_until = time.monotonic() + PAUSE_AFTER_REQUEST_SECONDS
        try:
            self._celery_app.send_task(
                DELIVER_CONCLUSIONS_TASK, expires=30, retry=False, ignore_result=True
            )
        except OperationalError:
            self._paused_until = time.monotonic() + PAUSE_AFTER_FAILURE_SECONDS
            logger.warning("Redis is unavailable; delivery waits for the schedule")

    def is_reachable(self) -> bool:
        try:
            with self._celery_app.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
        except OperationalError:
            return False
        return True
