import logging

from celery import Celery
from kombu.exceptions import OperationalError

from wheeltap.task_queue import DELIVER_CONCLUSIONS_TASK

logger = logging.getLogger(__name__)


class TaskQueueGateway:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def request_delivery(self) -> None:
        """Start delivery ahead of the schedule. With Redis down, the schedule catches up later."""
        try:
            self._celery_app.send_task(
                DELIVER_CONCLUSIONS_TASK, expires=30, retry=False, ignore_result=True
            )
        except OperationalError:
            logger.warning("Redis is unavailable; delivery waits for the scheduler")

    def is_reachable(self) -> bool:
        try:
            with self._celery_app.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
        except OperationalError:
            return False
        return True
