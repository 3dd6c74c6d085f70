import shutil

import pytest

from harness.records import (
    build_car,
    build_conclusion,
    build_fault,
    build_finding,
    build_photo,
    build_template,
)
from tests.helpers import get_error
from wheeltap.catalog.sync import sync_cars

EXTRA_FAULT = {"isExtra": True, "faultReportId": None}
NEW_FAULT = build_fault(faultReportId="report-2", code="107")


@pytest.fixture
def change_car(company, run_task):
    def change_and_sync(**overrides):
        company.listings["detached-cars"] = [build_car(**overrides)]
        run_task(sync_cars)

    return change_and_sync


@pytest.mark.parametrize("language", ["en", "ru"])
@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"measurements": []}, "measurement_required"),
        ({"measurements": [{"templateId": "flange", "value": 99}]}, "measurement_out_of_range"),
        ({"photos": []}, "photo_required"),
        ({"photos": [], "verdict": "rejected"}, "evidence_required"),
        ({"photos": [build_photo() for _ in range(11)]}, "too_many_photos"),
        (EXTRA_FAULT, "description_required"),
    ],
)
def test_a_broken_finding_rule_names_the_fault(client, overrides, expected_code, language):
    client.headers["Accept-Language"] = language

    response = client.post_conclusion(build_conclusion(findings=[build_finding(**overrides)]))

    assert get_error(response) == (422, expected_code)
    assert {"en": "ault 102: ", "ru": "еисправность 102: "}[language] in response.json()["text"]


@pytest.mark.parametrize(
    ("action", "new_repair_type", "expected_code"),
    [
        ("changeRepair", None, "new_repair_type_required"),
        ("changeRepair", "current", "same_repair_type"),
        ("sorting", "depot", "unexpected_repair_type"),
    ],
)
def test_a_broken_decision_rule_is_refused(client, action, new_repair_type, expected_code):
    conclusion = build_conclusion(action=action, newRepairType=new_repair_type)

    assert get_error(client.send_inspection(conclusion)) == (422, expected_code)


def test_the_text_lists_every_broken_rule(client):
    finding = build_finding(photos=[], measurements=[{"templateId": "flange", "value": 99}])

    response = client.post_conclusion(build_conclusion(findings=[finding]))

    assert response.json()["text"].splitlines() == [
        "Fault 102: “Толщина гребня” must be from 15 to 35 мм.",
        "Fault 102: add at least one photo.",
    ]


def test_a_blank_station_is_refused(client):
    response = client.send_inspection(build_conclusion(stationCode=None, stationName=" "))

    assert response.json() == {"code": "invalid_request", "text": "Fill in Station, depot."}


def test_one_user_cannot_send_anothers_conclusion(other_client):
    response = other_client.send_inspection(build_conclusion(authorId="E-0"))

    assert get_error(response) == (422, "invalid_request")
    assert "another inspector" in response.json()["text"]


def test_only_its_author_can_correct_a_conclusion(client, other_client):
    original = build_conclusion()
    client.send_inspection(original)

    own = build_conclusion(correctedInspectionId=original["id"])
    foreign = build_conclusion(correctedInspectionId=original["id"], authorId="E-1")

    assert client.send_inspection(own).status_code == 200
    assert other_client.send_inspection(foreign).status_code == 422


class TestSnapshot:
    def test_a_fault_reported_since_is_refused_by_its_code(self, client, change_car):
        change_car(faults=[build_fault(), NEW_FAULT])

        response = client.send_inspection(build_conclusion())

        assert get_error(response) == (422, "fault_not_covered")
        assert "107" in response.json()["text"]

    def test_a_second_report_of_one_code_needs_its_own_finding(self, client, change_car):
        change_car(faults=[build_fault(), build_fault(faultReportId="report-2")])

        assert get_error(client.send_inspection(build_conclusion())) == (422, "fault_not_covered")

    def test_the_faults_of_a_later_detachment_do_not_count(self, client, change_car):
        change_car(detachmentId="detachment-2", faults=[NEW_FAULT])

        assert client.send_inspection(build_conclusion()).status_code == 200

    def test_a_finding_for_a_dropped_fault_is_accepted(self, client, change_car):
        change_car(faults=[])

        assert client.send_inspection(build_conclusion()).status_code == 200

    def test_a_range_narrowed_since_does_not_apply(self, client, change_car):
        change_car(measurementTemplates=[build_template(min=30)])

        assert client.send_inspection(build_conclusion()).status_code == 200

    def test_a_repair_type_assigned_since_does_not_apply(self, client, change_car):
        change_car(assignedRepairType="depot")
        conclusion = build_conclusion(action="changeRepair", newRepairType="depot")

        assert client.send_inspection(conclusion).status_code == 200


class TestMedia:
    def test_the_refusal_names_exactly_the_files_that_did_not_arrive(self, client):
        photos = [build_photo() for _ in range(10)]
        conclusion = build_conclusion(findings=[build_finding(photos=photos)])
        for photo in photos[:6]:
            client.upload_media(mediaId=photo["mediaId"], inspectionId=conclusion["id"])

        response = client.post_conclusion(conclusion)

        assert get_error(response) == (422, "missing_media")
        assert response.json()["missingMediaIds"] == [photo["mediaId"] for photo in photos[6:]]

    def test_another_users_file_counts_as_missing(self, client, other_client):
        conclusion = build_conclusion()
        other_client.upload_conclusion_media(conclusion)

        assert get_error(client.post_conclusion(conclusion)) == (422, "missing_media")

    def test_another_inspections_file_counts_as_missing(self, client):
        first = build_conclusion()
        client.send_inspection(first)

        response = client.post_conclusion(build_conclusion(findings=first["findings"]))

        assert get_error(response) == (422, "missing_media")

    def test_a_file_lost_from_disk_is_missing_until_uploaded_again(self, client, media_directory):
        conclusion = build_conclusion()
        client.upload_conclusion_media(conclusion)
        shutil.rmtree(media_directory)

        assert get_error(client.post_conclusion(conclusion)) == (422, "missing_media")
        assert client.send_inspection(conclusion).status_code == 200
