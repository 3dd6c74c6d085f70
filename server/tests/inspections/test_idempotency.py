import json
import re

import pytest
from marshmallow import ValidationError

from harness.records import build_car, build_conclusion, build_fault, create_id
from tests.helpers import get_error, run_in_parallel
from wheeltap.catalog.sync import sync_cars
from wheeltap.deliveries.service import deliver_conclusions
from wheeltap.schemas import Text


def test_an_accepted_conclusion_gets_a_reference_and_starts_delivery(client, gateways):
    response = client.send_inspection(build_conclusion())

    assert re.fullmatch(r"WT-\d{4}-\d{6}", response.json()["serverRef"])
    assert gateways.task_queue.delivery_request_count == 1


def test_a_retry_gets_the_same_reference_and_is_delivered_once(client, company, run_task):
    conclusion = build_conclusion()
    first_response = client.send_inspection(conclusion)
    run_task(deliver_conclusions)

    retry_response = client.post_conclusion(dict(reversed(conclusion.items())))
    run_task(deliver_conclusions)

    assert retry_response.json() == first_response.json()
    assert len(company.conclusion_requests) == 1


def test_a_retry_is_accepted_even_if_the_rules_would_now_refuse_it(client, company, run_task):
    conclusion = build_conclusion()
    first_response = client.send_inspection(conclusion)
    company.listings["detached-cars"] = [build_car(faults=[build_fault(faultReportId="new")])]
    run_task(sync_cars)

    assert client.post_conclusion(conclusion).json() == first_response.json()


def test_a_retry_is_accepted_even_if_the_schema_would_now_refuse_it(client, monkeypatch):
    conclusion = build_conclusion()
    first_response = client.send_inspection(conclusion)

    def refuse_text(*_arguments, **_options):
        raise ValidationError("Longer than a new limit.")

    monkeypatch.setattr(Text, "_deserialize", refuse_text)

    assert client.post_conclusion(conclusion).json() == first_response.json()


@pytest.mark.parametrize("body", [[], "text", None])
def test_a_body_that_is_not_an_object_is_refused(client, body):
    headers = {"Idempotency-Key": create_id(), "Content-Type": "application/json"}

    response = client.post("/inspections", data=json.dumps(body), headers=headers)

    assert get_error(response) == (422, "invalid_request")


def test_a_refusal_does_not_consume_the_key(client):
    conclusion = build_conclusion()
    assert client.send_inspection(conclusion | {"action": "changeRepair"}).status_code == 422

    assert client.post_conclusion(conclusion).status_code == 200


def test_a_changed_body_is_a_conflict_that_names_the_stored_reference(client):
    conclusion = build_conclusion()
    server_ref = client.send_inspection(conclusion).json()["serverRef"]

    response = client.post_conclusion(conclusion | {"summary": "Changed"})

    assert get_error(response) == (409, "already_accepted")
    assert response.json()["serverRef"] == server_ref


def test_of_parallel_different_bodies_exactly_one_is_accepted(client):
    conclusion = build_conclusion()
    client.upload_conclusion_media(conclusion)

    responses = run_in_parallel(
        lambda index: client.post_conclusion(conclusion | {"summary": str(index)}), 10
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    assert len({response.json()["serverRef"] for response in responses}) == 1


def test_another_user_under_an_accepted_key_gets_no_reference(client, other_client):
    conclusion = build_conclusion()
    client.send_inspection(conclusion)

    response = other_client.post_conclusion(conclusion)

    assert get_error(response) == (409, "already_accepted")
    assert "serverRef" not in response.json()


def test_the_key_must_equal_the_id(client):
    headers = {"Idempotency-Key": build_conclusion()["id"]}

    response = client.post("/inspections", json=build_conclusion(), headers=headers)

    assert get_error(response) == (422, "invalid_request")
    assert "Idempotency-Key" in response.json()["text"]


def test_two_inspectors_conclusions_on_one_detachment_are_both_delivered(
    client, other_client, company, run_task
):
    client.send_inspection(build_conclusion())
    other_client.send_inspection(build_conclusion(authorId="E-1"))

    run_task(deliver_conclusions)

    assert [item["authorId"] for item in company.conclusion_requests] == ["E-0", "E-1"]


def test_another_users_delivery_is_not_listed(client, other_client):
    conclusion = build_conclusion()
    client.send_inspection(conclusion)

    assert other_client.get(f"/inspections?ids={conclusion['id']}").json() == {"items": []}


def test_a_request_without_a_body_is_refused(client):
    response = client.post("/inspections", headers={"Idempotency-Key": create_id()})

    assert get_error(response) == (422, "invalid_request")
