import json

import pytest

from harness.deployment import SERVER_DIRECTORY
from harness.loopback import HOST, find_free_port
from tests.helpers import get_error
from wheeltap import create_app
from wheeltap.app import MAX_JSON_BYTES


def test_the_models_match_the_migrations(run_command):
    assert run_command("db check").exit_code == 0


def test_the_committed_openapi_file_is_current(app):
    assert json.loads((SERVER_DIRECTORY / "openapi.json").read_text()) == app.spec


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(anonymous_client, method):
    assert anonymous_client.send_request(method, "/health").status_code == 204


def test_readiness_fails_without_redis(anonymous_client, gateways):
    gateways.task_queue.is_running = False

    assert get_error(anonymous_client.get("/health/ready")) == (503, "service_unavailable")


def test_without_postgresql_the_server_is_live_but_returns_503(environment, gateways, client):
    environment["DATABASE_URL"] = f"postgresql://postgres@{HOST}:{find_free_port()}/absent"
    offline_client = create_app(environment, gateways).test_client()
    headers = {"Authorization": f"Bearer {client.token}"}

    paths = ["/health", "/health/ready", "/stations"]
    statuses = [offline_client.get(path, headers=headers).status_code for path in paths]

    assert statuses == [204, 503, 503]


def test_one_request_fails_after_postgresql_drops_its_connections(client, database):
    path = "/release-notes?version=1.0.0"
    client.get(path)
    database.execute(
        "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )

    assert [client.get(path).status_code for _ in range(2)] == [503, 200]


@pytest.mark.environment(CORS_ORIGINS="http://preview.example")
def test_a_configured_origin_can_read_etag_and_retry_after(client):
    response = client.get("/stations", headers={"Origin": "http://preview.example"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://preview.example"
    assert response.headers["Access-Control-Expose-Headers"] == "ETag, Retry-After"


def test_no_origin_is_allowed_by_default(client):
    response = client.get("/stations", headers={"Origin": "http://preview.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe{", b"[" * 100_000, b'{"phone": ' + b"1" * 5000 + b"}"],
    ids=["cut off", "not text", "deeply nested", "huge integer"],
)
def test_unreadable_json_is_a_400(anonymous_client, body):
    headers = {"Content-Type": "application/json"}

    response = anonymous_client.post("/auth/sms/request", data=body, headers=headers)

    assert get_error(response) == (400, "invalid_request")


def test_a_json_body_over_the_limit_is_a_413(anonymous_client):
    response = anonymous_client.request_code("1" * MAX_JSON_BYTES)

    assert get_error(response) == (413, "payload_too_large")


def test_the_proxys_request_id_is_kept(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "abc-123"})

    assert response.headers["X-Request-Id"] == "abc-123"
