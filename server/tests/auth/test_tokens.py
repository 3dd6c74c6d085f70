from datetime import timedelta

import jwt
import pytest

from harness.client import sign_in
from tests.helpers import get_error
from wheeltap.auth.tokens import decode_token, select_valid_claims
from wheeltap.catalog.sync import sync_employees


def test_a_token_expires_after_30_days(clock, client):
    clock.shift(timedelta(days=30))

    assert get_error(client.get("/stations")) == (401, "unauthorized")


def test_a_renewed_token_outlives_the_first(clock, client):
    clock.shift(timedelta(days=29))
    client.token = client.post("/auth/refresh").json()["accessToken"]
    clock.shift(timedelta(days=29))

    assert client.get("/stations").status_code == 200


def test_the_claims_that_an_open_socket_holds_expire_with_their_token(clock, app, client):
    with app.app_context():
        claims = decode_token(client.token)
        clock.shift(timedelta(days=30))

        assert select_valid_claims({claims}) == set()


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_that_the_server_did_not_sign_is_refused(client, key, algorithm):
    payload = jwt.decode(client.token, options={"verify_signature": False})
    client.token = jwt.encode(payload, key, algorithm)

    assert client.get("/stations").status_code == 401


def test_revoking_ends_only_that_employees_tokens(client, other_client, run_command):
    run_command("revoke-tokens E-0")

    assert client.post("/auth/refresh").status_code == 401
    assert other_client.post("/auth/refresh").status_code == 200


def test_an_employee_can_sign_in_again_after_a_revocation(api_url, company, run_command):
    run_command("revoke-tokens E-0")

    assert sign_in(api_url, company).get("/stations").status_code == 200


def test_revoking_an_unknown_employee_fails(run_command):
    result = run_command("revoke-tokens E-404")

    assert result.exit_code == 1
    assert "E-404" in result.output


def test_an_employee_who_leaves_loses_access(client, company, run_task):
    employee = company.listings["employees"].pop(0)
    run_task(sync_employees)

    assert client.get("/stations").status_code == 401
    assert get_error(client.request_code(employee["phone"])) == (403, "not_employee")


def test_an_employee_who_returns_needs_a_new_token(client, company, run_task):
    employee = company.listings["employees"].pop(0)
    run_task(sync_employees)
    company.listings["employees"].append(employee)
    run_task(sync_employees)

    assert client.get("/stations").status_code == 401
    assert sign_in(client.url, company).get("/stations").status_code == 200
