"""The entry point of `celery -A wheeltap.worker`."""

from collections.abc import Callable

from celery import Celery
from celery.signals import setup_logging

from wheeltap import create_app
from wheeltap.auth.sign_in import delete_expired_codes
from wheeltap.catalog.sync import sync_cars, sync_employees, sync_fault_codes, sync_stations
from wheeltap.deliveries.service import alert_overdue_deliveries, deliver_conclusions
from wheeltap.logs import configure_logging
from wheeltap.mail.service import send_mail

flask_app = create_app()
app: Celery = flask_app.extensions["celery"]


@setup_logging.connect
def _use_json_logs(**_arguments: object) -> None:
    configure_logging()


def _register_task(function: Callable[[], object]) -> None:
    @app.task(name=function.__name__)
    def run_in_app_context() -> None:
        with flask_app.app_context():
            function()


_register_task(deliver_conclusions)
_register_task(send_mail)
_register_task(alert_overdue_deliveries)
_register_task(sync_employees)
_register_task(sync_cars)
_register_task(sync_stations)
_register_task(sync_fault_codes)
_register_task(delete_expired_codes)
