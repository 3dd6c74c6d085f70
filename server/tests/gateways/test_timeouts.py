import socket

import pytest

from harness.loopback import HOST
from wheeltap import create_app
from wheeltap.gateways.accounting import AccountingGateway
from wheeltap.gateways.errors import GatewayError
from wheeltap.gateways.mail import MailGateway
from wheeltap.gateways.sms import SmsGateway


@pytest.fixture
def silent_port():
    """A port that takes connections and never answers."""
    with socket.create_server((HOST, 0)) as listener:
        yield listener.getsockname()[1]


def test_the_sms_gateway_times_out(silent_port):
    gateway = SmsGateway(f"http://{HOST}:{silent_port}", "token", timeout_seconds=0.1)

    with pytest.raises(GatewayError, match="Timeout"):
        gateway.send_message("+79005550000", "Text")


def test_accounting_times_out(silent_port):
    gateway = AccountingGateway(f"http://{HOST}:{silent_port}", "token", timeout_seconds=0.1)

    with pytest.raises(GatewayError, match="Timeout"):
        gateway.send_conclusion({"id": "1"})


def test_smtp_times_out(environment, silent_port):
    app = create_app(environment | {"MAIL_PORT": str(silent_port)})

    with app.app_context(), pytest.raises(GatewayError, match="timed out"):
        MailGateway(timeout_seconds=0.1).send_message("a@example.com", "Subject", "Body")


def test_a_silent_redis_does_not_block_a_delivery_request(environment, silent_port, caplog):
    app = create_app(environment | {"REDIS_URL": f"redis://{HOST}:{silent_port}/0"})

    app.extensions["gateways"].task_queue.request_delivery()
    app.extensions["gateways"].task_queue.request_delivery()

    assert caplog.text.count("Redis is unavailable") == 1
