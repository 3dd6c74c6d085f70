import socket

import pytest

from harness.loopback import HOST
from harness.records import build_employee
from wheeltap import create_app
from wheeltap.database import db
from wheeltap.gateways.accounting import AccountingGateway
from wheeltap.gateways.errors import GatewayError
from wheeltap.gateways.mail import MailGateway
from wheeltap.gateways.sms import SmsGateway


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never responds."""
    with socket.create_server((HOST, 0)) as listener:
        yield listener.getsockname()[1]


def test_the_sms_gateway_times_out(unresponsive_port):
    gateway = SmsGateway(f"http://{HOST}:{unresponsive_port}", "token", timeout_seconds=0.1)

    with pytest.raises(GatewayError, match="Timeout"):
        gateway.send_message("+79005550000", "Text")


def test_accounting_times_out(unresponsive_port):
    gateway = AccountingGateway(f"http://{HOST}:{unresponsive_port}", "token", timeout_seconds=0.1)

    with pytest.raises(GatewayError, match="Timeout"):
        gateway.send_conclusion({"id": "1"})


def test_smtp_times_out(environment, unresponsive_port):
    app = create_app(environment | {"MAIL_PORT": str(unresponsive_port)})

    with app.app_context(), pytest.raises(GatewayError, match="timed out"):
        MailGateway(timeout_seconds=0.1).send_message("a@example.com", "Subject", "Body")


def test_an_unresponsive_redis_does_not_block_a_delivery_request(
    environment, unresponsive_port, caplog
):
    app = create_app(environment | {"REDIS_URL": f"redis://{HOST}:{unresponsive_port}/0"})

    app.extensions["gateways"].task_queue.request_delivery()
    app.extensions["gateways"].task_queue.request_delivery()

    assert caplog.text.count("Redis is unavailable") == 1


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client: client.get("/cars/53736211"),
        lambda client: client.request_code(build_employee()["phone"]),
    ],
    ids=["car lookup", "SMS"],
)
def test_a_request_holds_no_database_connection_during_an_outgoing_call(
    app, client, company, send_request
):
    connection_counts = []

    def count_connections():
        with app.app_context():
            connection_counts.append(sum(item.pool.checkedout() for item in db.engines.values()))

    company.intercept_request = count_connections

    send_request(client)

    assert connection_counts == [0]
