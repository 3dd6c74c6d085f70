import pytest

from harness.records import CAR_NUMBER, build_car, build_conclusion
from tests.helpers import get_error
from wheeltap.catalog.sync import sync_cars
from wheeltap.deliveries.service import deliver_conclusions

OTHER_NUMBER = "53736211"


def get_history(client):
    return client.get(f"/cars/{CAR_NUMBER}").json()["earlierInspections"]


def test_a_detached_car_is_served_whole_while_accounting_is_down(client, company):
    company.intercept_request = lambda: ("", 500)

    assert client.get(f"/cars/{CAR_NUMBER}").json() == build_car(earlierInspections=[])


def test_a_wrong_check_digit_is_refused(client):
    assert get_error(client.get("/cars/24548884")) == (422, "invalid_car_number")


def test_a_car_missing_from_the_mirror_is_fetched_from_accounting(client, company):
    company.other_cars[OTHER_NUMBER] = build_car(number=OTHER_NUMBER)

    assert client.get(f"/cars/{OTHER_NUMBER}").json()["number"] == OTHER_NUMBER


def test_a_car_that_accounting_does_not_have_is_a_404(client):
    assert get_error(client.get(f"/cars/{OTHER_NUMBER}")) == (404, "car_not_found")


@pytest.mark.parametrize(
    "reply",
    [("", 500), ("", 401), "<html>Sign in</html>", [1], {"number": OTHER_NUMBER}, build_car()],
    ids=["500", "401", "HTML", "not an object", "incomplete record", "another car"],
)
def test_an_unusable_reply_from_accounting_is_a_503_and_never_a_404(client, company, reply):
    company.intercept_request = lambda: reply

    assert get_error(client.get(f"/cars/{OTHER_NUMBER}")) == (503, "accounting_unavailable")


class TestCarThatIsNoLongerDetached:
    @pytest.fixture(autouse=True)
    def release_car(self, client, company, run_task):
        company.listings["detached-cars"] = [build_car(number=OTHER_NUMBER)]
        run_task(sync_cars)

    def test_accounting_is_asked_for_its_current_record(self, client, company):
        company.other_cars[CAR_NUMBER] = build_car(detachmentId="detachment-2")

        assert client.get(f"/cars/{CAR_NUMBER}").json()["detachmentId"] == "detachment-2"

    def test_its_last_record_is_served_while_accounting_is_down(self, client, company):
        company.intercept_request = lambda: ("", 500)

        assert client.get(f"/cars/{CAR_NUMBER}").json()["detachmentId"] == "detachment-1"

    def test_it_is_a_404_once_accounting_says_so(self, client):
        assert client.get(f"/cars/{CAR_NUMBER}").status_code == 404


def test_a_car_comes_with_any_inspectors_earlier_inspection(client, other_client):
    conclusion = build_conclusion(action="changeRepair", newRepairType="depot")
    client.send_inspection(conclusion)

    assert get_history(other_client) == [
        {
            "inspectionId": conclusion["id"],
            "detachmentId": "detachment-1",
            "inspectedAt": "2026-03-01T07:00:00+00:00",
            "transferVerdict": "confirm",
            "action": "changeRepair",
            "newRepairType": "depot",
            "findings": [{"faultCode": "102", "verdict": "confirmed", "isExtra": False}],
        }
    ]


def test_the_history_holds_the_10_newest_inspections_newest_first(client):
    for day in (3, 11, 1, 7, 2, 9, 4, 10, 5, 8, 6):
        client.send_inspection(build_conclusion(concludedAt=f"2025-01-{day:02d}T12:00:00Z"))

    days = [int(entry["inspectedAt"][8:10]) for entry in get_history(client)]

    assert days == [11, 10, 9, 8, 7, 6, 5, 4, 3, 2]


def test_a_conclusion_that_accounting_refused_is_not_in_the_history(client, company, run_task):
    client.send_inspection(build_conclusion())
    company.intercept_request = lambda: ({"text": "Wrong detachment"}, 422)
    run_task(deliver_conclusions)

    assert get_history(client) == []
