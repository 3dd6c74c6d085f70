"""Properties of every operation in openapi.json."""

import re

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from harness.deployment import SERVER_DIRECTORY
from harness.records import CAR_NUMBER, STATION_CODE, build_conclusion, create_id
from tests.helpers import get_error

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
PUBLIC_PATHS = {"/health", "/health/ready", "/auth/sms/request", "/auth/sms/verify"}
PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in SCHEMA.raw_schema["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@SCHEMA.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_generated_requests_get_only_documented_replies(case, client):
    if case.operation.label == "POST /inspections" and isinstance(case.body, dict):
        # Without these, a generated body would never get past the first checks.
        case.body |= {"authorId": "E-0", "carNumber": CAR_NUMBER, "id": create_id()}
        case.headers = {"Idempotency-Key": case.body["id"]}

    case.call_and_validate(
        base_url=client.url, headers={"Authorization": f"Bearer {client.token}"}, checks=CHECKS
    )


@pytest.mark.parametrize(
    ("path", "url"),
    [
        ("/cars/{number}", f"/cars/{CAR_NUMBER}"),
        ("/cars", f"/cars?stationCodes={STATION_CODE}"),
        ("/inspections", "/inspections?ids={id}"),
    ],
)
def test_replies_with_an_inspection_match_their_schema(client, path, url):
    conclusion = build_conclusion()
    client.send_inspection(conclusion)

    response = client.get(url.format(id=conclusion["id"]))

    assert conclusion["id"] in response.text
    SCHEMA[path]["GET"].validate_response(response)


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
@pytest.mark.parametrize("token", [None, "not-a-token"])
def test_a_route_refuses_a_missing_or_invalid_token(anonymous_client, method, path, token):
    anonymous_client.token = token

    response = anonymous_client.send_request(method, re.sub(r"\{\w+\}", create_id(), path))

    assert get_error(response) == (401, "unauthorized")
