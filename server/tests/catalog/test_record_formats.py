"""A record in another spelling gives the same car as a clean one, or a log line with the cause."""

import json

import pytest
from flask import Response, request

from harness.records import (
    CAR_NUMBER,
    build_car,
    build_equipment,
    build_fault,
    build_fault_code,
    build_template,
)

NEW_OWNER = "Южная грузовая компания"


def get_car(client):
    return client.get(f"/cars/{CAR_NUMBER}").json()


def get_logged_errors(caplog):
    return [record.errors for record in caplog.records if hasattr(record, "errors")]


def remove_nulls(record):
    return {key: value for key, value in record.items() if value is not None}


@pytest.mark.parametrize(
    ("encoding", "content_type"),
    [("utf-8-sig", "application/json"), ("utf-8", "text/plain")],
    ids=["byte-order mark", "no charset"],
)
def test_a_reply_is_read_as_utf_8(client, company, run_command, encoding, content_type):
    page = {"items": [build_car(owner=NEW_OWNER)], "nextCursor": None}
    body = json.dumps(page, ensure_ascii=False).encode(encoding)
    reply = Response(body, content_type=content_type)
    company.intercept_request = lambda: reply if request.path == "/detached-cars" else None

    run_command("sync")

    assert get_car(client)["owner"] == NEW_OWNER


@pytest.mark.parametrize(
    ("reply", "expected_cause"),
    [
        ({"items": []}, "nextCursor"),
        ("<html></html>", "not JSON"),
        ('{"items": ["Ховрино"]}'.encode("cp1251"), "UTF-8"),
    ],
)
def test_an_unreadable_page_is_reported_with_its_cause(company, run_command, reply, expected_cause):
    company.intercept_request = lambda: reply

    assert expected_cause in run_command("sync").output


@pytest.mark.parametrize(
    "car",
    [
        build_car(tareTons="24.7"),
        build_car(measurementTemplates=[build_template(min="15", required="true")]),
        build_car(depotCode=17),
        remove_nulls(build_car()),
        build_car(measurementTemplates=[remove_nulls(build_template())]),
    ],
    ids=["decimal as text", "template as text", "extra key", "no null date", "no null norm"],
)
def test_an_unambiguous_spelling_gives_the_same_car(client, company, run_command, car):
    company.listings["detached-cars"] = [car | {"owner": NEW_OWNER}]

    run_command("sync")

    assert get_car(client) == build_car(owner=NEW_OWNER, earlierInspections=[])


@pytest.mark.parametrize(
    ("overrides", "expected_key"),
    [
        ({"stationCode": 60001}, "stationCode"),
        ({"tareTons": "24,7"}, "tareTons"),
        ({"buildYear": 2011.5}, "buildYear"),
        ({"detachedAt": "2026-03-01T10:00:00"}, "detachedAt"),
        ({"lastDepotRepair": "01.03.2024"}, "lastDepotRepair"),
        ({"equipment": build_equipment(id="same")}, "equipment"),
        ({"measurementTemplates": [build_template()] * 2}, "measurementTemplates"),
        (
            {"faults": [build_fault(measurementTemplateIds=["flange"] * 2)]},
            "measurementTemplateIds",
        ),
        ({"measurementTemplates": [build_template(operatingLimitMax=20)]}, "operatingLimitMin"),
    ],
)
def test_an_invalid_value_is_logged_by_its_key(
    company, run_command, caplog, overrides, expected_key
):
    company.listings["detached-cars"] = [build_car(**overrides)]

    run_command("sync")

    (errors,) = get_logged_errors(caplog)
    assert expected_key in errors


def test_a_fault_code_with_a_repeated_template_id_is_logged(company, run_command, caplog):
    templates = [build_template()] * 2
    company.listings["fault-codes"] = [build_fault_code(measurementTemplates=templates)]

    run_command("sync")

    (errors,) = get_logged_errors(caplog)
    assert "Each id must be unique" in errors


def test_a_car_too_large_to_return_in_a_conclusion_is_logged(company, run_command, caplog):
    (item, *_) = build_equipment(partNumbers=["я" * 500] * 100)
    equipment = [item | {"id": str(index)} for index in range(50)]
    company.listings["detached-cars"] = [build_car(equipment=equipment)]

    run_command("sync")

    (errors,) = get_logged_errors(caplog)
    assert "bytes" in errors
