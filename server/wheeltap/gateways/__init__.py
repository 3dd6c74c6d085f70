"""One class per outside system. `create_app` takes them together, so tests can pass fakes."""

from dataclasses import dataclass

from celery import Celery
from flask import Config, current_app

from wheeltap.gateways.accounting import AccountingGateway
from wheeltap.gateways.live_updates import LiveUpdateGateway
from wheeltap.gateways.mail import MailGateway
from wheeltap.gateways.sms import SmsGateway
from wheeltap.gateways.task_queue import TaskQueueGateway


@dataclass(frozen=True)
class Gateways:
    accounting: AccountingGateway
    live_updates: LiveUpdateGateway
    mail: MailGateway
    sms: SmsGateway
    task_queue: TaskQueueGateway


def create_gateways(config: Config, celery_app: Celery) -> Gateways:
    return Gateways(
        accounting=AccountingGateway(config["ACCOUNTING_URL"], config["ACCOUNTING_TOKEN"]),
        live_updates=LiveUpdateGateway(config["REDIS_URL"]),
        mail=MailGateway(),
        sms=SmsGateway(config["SMS_GATEWAY_URL"], config["SMS_GATEWAY_TOKEN"]),
        task_queue=TaskQueueGateway(celery_app),
    )


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
