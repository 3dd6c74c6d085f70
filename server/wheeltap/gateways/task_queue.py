import logging
import time

from celery import Celery
from kombu.exceptions import OperationalError

from wheeltap.task_queue import DELIVER_CONCLUSIONS_TASK

logger = logging.getLogger(__name__)

PAUSE_AFTER_FAILURE_SECONDS = 10


class TaskQueueGateway:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app
        self._paused_until = 0.0

    def request_delivery(self) -> None:
        """Start delivery ahead of the schedule.

        After a failure the calls are skipped for a while, so that a Redis outage does not slow
        every request. The schedule delivers whatever was not requested here.
        """
        if time.monotonic() < self._paused_until:
            return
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
