from contextlib import ExitStack

import psutil
import pytest
from socketio.exceptions import ConnectionError as HandshakeError

from harness.client import ApiClient, open_socket, sign_in
from harness.environment import PUBLIC_URL
from harness.loopback import wait_until
from harness.records import build_conclusion, build_station
from tests.deployment.conftest import PREVIEW_ORIGIN


def count_workers_holding(deployment, sockets):
    ports = {socket.connection.eio.ws.sock.getsockname()[1] for socket in sockets}
    return sum(
        any(item.raddr and item.raddr.port in ports for item in worker.net_connections())
        for worker in psutil.Process(deployment.api.pid).children()
    )


def test_a_delivery_in_celery_reaches_the_authors_sockets_on_both_workers(deployment, client):
    conclusion = build_conclusion()
    with ExitStack() as stack:
        sockets = []

        def connect_to_both_workers():
            sockets.append(stack.enter_context(open_socket(client)))
            return count_workers_holding(deployment, sockets) == 2

        wait_until(connect_to_both_workers)

        client.send_inspection(conclusion)

        update = {"kind": "delivery", "id": conclusion["id"]}
        wait_until(lambda: all(update in socket.updates for socket in sockets))


def test_another_user_gets_catalog_updates_but_not_deliveries(
    deployment, company, client, other_client
):
    conclusion = build_conclusion()
    with open_socket(client) as author_socket, open_socket(other_client) as other_socket:
        client.send_inspection(conclusion)
        wait_until(lambda: {"kind": "delivery", "id": conclusion["id"]} in author_socket.updates)
        company.listings["stations"].append(build_station(code="060002"))
        deployment.run_flask("sync")
        wait_until(lambda: other_socket.updates)

        assert other_socket.updates == [{"kind": "catalog", "id": None}]


@pytest.mark.parametrize("token", [None, "not-a-token", 7])
def test_a_handshake_without_a_valid_token_is_refused(api_url, token):
    with pytest.raises(HandshakeError), open_socket(ApiClient(api_url, token)):
        pass


def test_the_apis_own_address_is_an_allowed_origin(client):
    with open_socket(client, origin=client.url) as socket:
        assert socket.connection.connected


def test_the_public_address_is_an_allowed_origin_behind_a_tls_proxy(client):
    client.headers = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "203.0.113.5"}

    with open_socket(client, origin=PUBLIC_URL) as socket:
        assert socket.connection.connected


def test_a_configured_origin_is_allowed(client):
    with open_socket(client, origin=PREVIEW_ORIGIN) as socket:
        assert socket.connection.connected


def test_any_other_origin_is_refused(client):
    with pytest.raises(HandshakeError), open_socket(client, origin="https://other.example"):
        pass


def test_polling_is_refused(anonymous_client):
    assert anonymous_client.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_revoking_tokens_closes_only_that_employees_sockets(deployment, company, client):
    revoked_client = sign_in(deployment.api_url, company, 2)
    with open_socket(revoked_client) as revoked_socket, open_socket(client) as other_socket:
        deployment.run_flask("revoke-tokens", "E-2")

        wait_until(lambda: not revoked_socket.connection.connected)
        assert other_socket.connection.connected


def test_an_employee_who_leaves_loses_the_socket_and_cannot_reconnect(deployment, company):
    departed_client = sign_in(deployment.api_url, company, 3)
    with open_socket(departed_client) as socket:
        company.listings["employees"].pop()
        deployment.run_flask("sync")

        wait_until(lambda: not socket.connection.connected)
    with pytest.raises(HandshakeError), open_socket(departed_client):
        pass
