import hashlib
from datetime import UTC, datetime, timedelta

import pytest

from harness.environment import PUBLIC_URL
from harness.records import (
    M4A_BYTES,
    build_conclusion,
    build_finding,
    build_fix,
    build_photo,
    create_id,
    create_jpeg,
)
from wheeltap.deliveries.service import deliver_conclusions


@pytest.fixture
def deliver_conclusion(client, company, run_task):
    def send_and_deliver(conclusion):
        client.send_inspection(conclusion).raise_for_status()
        run_task(deliver_conclusions)
        return company.conclusions_by_key[conclusion["id"]]

    return send_and_deliver


def add_link(item, content):
    url = f"{PUBLIC_URL}/media/{item['mediaId']}"
    return item | {"url": url, "sha256": hashlib.sha256(content).hexdigest()}


@pytest.mark.parametrize("transfer_verdict", ["confirm", "reject"])
@pytest.mark.parametrize(
    ("action", "new_repair_type"), [("none", None), ("sorting", None), ("changeRepair", "capital")]
)
def test_each_kind_of_decision_arrives_intact(
    client, deliver_conclusion, transfer_verdict, action, new_repair_type
):
    conclusion = build_conclusion(
        transferVerdict=transfer_verdict,
        action=action,
        newRepairType=new_repair_type,
        acknowledgedContradictions=["confirmedWithoutFaults"],
        summary="Line 1\n<b>'; -- 🚃",
        findings=[build_finding(verdict="rejected", text="В норме", photos=[])],
    )

    payload = deliver_conclusion(conclusion)

    receipt = client.get_delivery(conclusion["id"])
    assert payload == conclusion | {
        "serverRef": receipt["serverRef"],
        "receivedAt": receipt["receivedAt"],
        "inspector": {"employeeId": "E-0", "displayName": "Осмотрщик 0"},
    }


def test_each_file_comes_with_its_url_and_sha256(deliver_conclusion):
    car_photo, photo = build_photo(), build_photo()
    voice_note = {"mediaId": create_id(), "durationSec": 12}
    finding = build_finding(photos=[photo], voiceNotes=[voice_note])

    payload = deliver_conclusion(build_conclusion(photos=[car_photo], findings=[finding]))

    assert payload["photos"] == [add_link(car_photo, create_jpeg())]
    assert payload["findings"][0]["photos"] == [add_link(photo, create_jpeg())]
    assert payload["findings"][0]["voiceNotes"] == [add_link(voice_note, M4A_BYTES)]


def test_a_wrong_phone_clock_is_kept_beside_the_servers_receipt_time(clock, deliver_conclusion):
    now = datetime.now(UTC)
    phone_time = (now + timedelta(hours=3)).isoformat()

    payload = deliver_conclusion(build_conclusion(concludedAt=phone_time))

    assert payload["concludedAt"] == phone_time
    assert datetime.fromisoformat(payload["receivedAt"]) == now


def test_a_mocked_fix_is_accepted_and_stays_flagged(deliver_conclusion):
    payload = deliver_conclusion(build_conclusion(conclusionFix=build_fix(isMocked=True)))

    assert (payload["conclusionFix"]["isMocked"], payload["startFix"]["isMocked"]) == (True, False)
