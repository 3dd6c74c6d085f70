"""The Celery application and its schedule."""

from datetime import timedelta

from celery import Celery
from flask import Flask

DELIVER_CONCLUSIONS_TASK = "deliver_conclusions"

_TASK_INTERVALS = {
    DELIVER_CONCLUSIONS_TASK: timedelta(seconds=5),
    "send_mail": timedelta(seconds=5),
    "alert_overdue_deliveries": timedelta(minutes=1),
    "sync_employees": timedelta(minutes=5),
    "sync_cars": timedelta(minutes=5),
    "sync_stations": timedelta(hours=1),
    "sync_fault_codes": timedelta(hours=1),
    "delete_expired_codes": timedelta(minutes=15),
}


def init_celery(app: Flask) -> Celery:
    """Tasks read their work from PostgreSQL, so a lost message loses nothing."""
    celery_app = Celery(app.name)
    celery_app.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": 2,
            "socket_timeout": 5,
            # With it, a worker that loses Redis crashes while restoring its prefetched messages.
            "ack_emulation": False,
        },
        task_ignore_result=True,
        task_time_limit=30 * 60,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
        beat_schedule={
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": max(60, interval.total_seconds())},
            }
            for name, interval in _TASK_INTERVALS.items()
        },
    )
    app.extensions["celery"] = celery_app
    return celery_app
