import pytest

from harness.records import (
    build_conclusion,
    build_equipment,
    build_finding,
    build_fix,
    build_photo,
    create_id,
)
from tests.helpers import get_error
from wheeltap.deliveries.service import deliver_conclusions


def override_finding(**overrides):
    return {"findings": [build_finding(**overrides)]}


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"summary": "я" * 4001}, "summary"),
        ({"summary": "a\0b"}, "summary"),
        ({"stationName": "я" * 201}, "stationName"),
        ({"carNumber": "24548884"}, "carNumber"),
        ({"concludedAt": "2026-03-01T10:00:00"}, "concludedAt"),
        ({"concludedAt": "0001-01-01T00:00:00+23:00"}, "concludedAt"),
        ({"startFix": build_fix(lat=91)}, "startFix.lat"),
        ({"photos": [build_photo() for _ in range(11)]}, "photos"),
        ({"findings": [{}] * 100_000}, "findings"),
        ({"findings": [build_finding(), build_finding()]}, "findings"),
        ({"equipment": build_equipment(changed=True, actualQty=1000)}, "equipment.0.actualQty"),
        (override_finding(text="я" * 2001), "findings.0.text"),
        (override_finding(isExtra=True), "findings.0.faultReportId"),
        (
            override_finding(isExtra=True, faultReportId=None, verdict="rejected"),
            "findings.0.verdict",
        ),
        (
            override_finding(voiceNotes=[{"mediaId": create_id(), "durationSec": 126}]),
            "findings.0.voiceNotes.0.durationSec",
        ),
    ],
)
def test_an_invalid_field_is_refused_by_name(client, overrides, expected_field):
    response = client.post_conclusion(build_conclusion(**overrides))

    assert get_error(response) == (422, "invalid_request")
    assert f"“{expected_field}”" in response.json()["text"]


def test_a_conclusion_with_every_text_at_its_limit_is_accepted(client):
    rejected = {"verdict": "rejected", "text": "я" * 2000, "description": "я" * 2000, "photos": []}
    findings = [build_finding(faultReportId=f"report-{i}", **rejected) for i in range(100)]
    conclusion = build_conclusion(findings=findings, summary="я" * 4000, stationName="я" * 200)

    assert client.send_inspection(conclusion).status_code == 200


def test_half_an_emoji_does_not_refuse_the_conclusion(client, company, run_task):
    client.send_inspection(build_conclusion(summary="Cut \ud83d"))

    run_task(deliver_conclusions)

    assert company.conclusion_requests[0]["summary"] == "Cut ?"


def test_a_field_from_a_newer_app_is_ignored(client):
    assert client.send_inspection(build_conclusion(addedLater=1)).status_code == 200


def test_more_than_100_delivery_ids_are_refused(client):
    ids = ",".join(create_id() for _ in range(101))

    assert get_error(client.get(f"/inspections?ids={ids}")) == (422, "invalid_request")
