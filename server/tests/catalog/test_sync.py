import pytest
from flask import request

from harness.records import (
    CAR_NUMBER,
    build_car,
    build_employee,
    build_fault,
    build_station,
    build_template,
    create_car_number,
)


def get_station_names(client):
    return {item["code"]: item["name"] for item in client.get("/stations").json()["items"]}


def test_every_page_of_a_listing_is_mirrored(client, company, run_command):
    company.page_size = 2
    company.listings["stations"] = [build_station(code=code) for code in "abcde"]

    assert run_command("sync").exit_code == 0
    assert list(get_station_names(client)) == list("abcde")


@pytest.mark.parametrize(
    "reply",
    [
        ("", 500),
        "<html>Maintenance</html>",
        {"items": [], "nextCursor": None},
        {"items": [{"unknown": "shape"}, 7, None], "nextCursor": None},
        {"items": [build_station(code="060001")], "nextCursor": "same"},
        {"items": [build_station(code="060001")]},
    ],
    ids=["500", "HTML", "empty", "no valid record", "endless", "no nextCursor"],
)
def test_an_unusable_reply_fails_the_sync_and_keeps_the_mirror(client, company, run_command, reply):
    company.intercept_request = lambda: reply

    assert run_command("sync").exit_code == 1
    assert get_station_names(client) == {"060001": "Ховрино"}
    assert len(client.get("/cars?stationCodes=060001").json()["items"]) == 1


def test_a_listing_that_fails_part_way_removes_nothing(client, company, run_command):
    company.page_size = 1
    company.listings["stations"].insert(0, build_station(code="010000"))
    company.intercept_request = lambda: ("", 500) if "cursor" in request.args else None

    run_command("sync")

    assert "060001" in get_station_names(client)


def test_one_failing_listing_does_not_stop_the_others(client, company, run_command):
    company.listings["stations"] = [build_station(name="Лихоборы")]
    company.intercept_request = lambda: ("", 500) if request.path == "/employees" else None

    assert "/employees returned status 500" in run_command("sync").output
    assert get_station_names(client) == {"060001": "Лихоборы"}


def test_a_bad_record_is_logged_and_keeps_its_previous_row(client, company, run_command, caplog):
    company.listings["stations"] = [build_station(name="Bad", lat=200), build_station(code="1")]

    run_command("sync")

    assert get_station_names(client) == {"060001": "Ховрино", "1": "Ховрино"}
    (record,) = (record for record in caplog.records if record.levelname == "WARNING")
    assert "060001" in record.key
    assert "lat" in record.errors


@pytest.mark.parametrize(
    "overrides",
    [
        {"owner": "a\0b"},
        {"faults": [build_fault(), build_fault()]},
        {"faults": [build_fault(measurementTemplateIds=["unknown"])]},
        {"measurementTemplates": [build_template(min=40)]},
    ],
    ids=["NUL", "repeated report id", "unknown template", "min above max"],
)
def test_an_inconsistent_car_keeps_its_previous_record(client, company, run_command, overrides):
    company.listings["detached-cars"] = [build_car(**overrides)]

    run_command("sync")

    assert client.get(f"/cars/{CAR_NUMBER}").json() == build_car(earlierInspections=[])


def test_a_record_listed_twice_is_stored_once(client, company, run_command):
    company.listings["stations"] = [build_station(name="First"), build_station(name="Second")]

    run_command("sync")

    assert get_station_names(client) == {"060001": "First"}


def test_a_record_listed_twice_does_not_change_at_each_sync(company, run_command, gateways):
    company.listings["stations"] = [build_station(name="First"), build_station(name="Second")]
    run_command("sync")
    gateways.live_updates.updates.clear()

    run_command("sync")

    assert gateways.live_updates.updates == []


def test_a_first_sync_without_a_valid_record_fails(company, run_command, database):
    database.execute("DELETE FROM stations")
    company.listings["stations"] = [build_station(code=60001)]

    assert run_command("sync").exit_code == 1


def test_the_command_counts_the_records_that_it_skipped(company, run_command):
    company.listings["stations"] += [build_station(code="1", lat=200), build_station()]

    assert "/stations: 0 stored, 0 withdrawn, 2 skipped" in run_command("sync").output


class TestLongListing:
    @pytest.fixture(autouse=True)
    def list_100_employees(self, company, run_command):
        company.listings["employees"] = [build_employee(index) for index in range(100)]
        run_command("sync")

    def test_a_truncated_listing_signs_nobody_out(self, client, company, run_command):
        del company.listings["employees"][:26]

        assert "shrank from 100 to 74 records" in run_command("sync").output
        assert client.get("/stations").status_code == 200

    def test_an_operator_can_accept_the_shorter_listing(self, client, company, run_command):
        del company.listings["employees"][:26]

        assert run_command("sync --allow-shrink").exit_code == 0
        assert client.get("/stations").status_code == 401

    def test_replaced_records_are_withdrawn(self, client, company, run_command):
        company.listings["employees"] = [build_employee(index) for index in range(100, 200)]

        run_command("sync")

        assert client.get("/stations").status_code == 401


def test_a_registry_phone_in_national_form_can_sign_in(anonymous_client, company, run_command):
    company.listings["employees"].append(build_employee(2, phone="8 (900) 555-00-02"))

    run_command("sync")

    assert anonymous_client.request_code("+79005550002").status_code == 200


def test_a_sync_without_changes_announces_nothing(run_command, gateways):
    run_command("sync")

    assert gateways.live_updates.updates == []


def test_a_changed_car_is_announced_by_number(company, run_command, gateways):
    company.listings["detached-cars"] = [build_car(owner="New owner")]

    run_command("sync")

    assert gateways.live_updates.updates == [("car", CAR_NUMBER, None)]


def test_many_changed_cars_are_announced_once(company, run_command, gateways):
    company.listings["detached-cars"] = [build_car(number=create_car_number(i)) for i in range(21)]

    run_command("sync")

    assert gateways.live_updates.updates == [("catalog", None, None)]
