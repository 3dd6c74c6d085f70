import hashlib
from datetime import timedelta

import pytest

from harness.records import build_employee
from tests.helpers import get_error, run_in_parallel
from wheeltap.auth.sign_in import delete_expired_codes
from wheeltap.catalog.sync import sync_employees

PHONE = build_employee()["phone"]


@pytest.fixture
def code(anonymous_client, company):
    anonymous_client.request_code(PHONE)
    return company.get_last_code(PHONE)


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_the_code_from_the_sms_signs_the_employee_in(anonymous_client, code):
    session = anonymous_client.verify_code(PHONE, code).json()

    assert session["user"] == {"id": "E-0", "employeeId": "E-0", "displayName": "Осмотрщик 0"}


@pytest.mark.parametrize("phone", ["8 (900) 555-00-00", "+7 900 5550000", " 9005550000 "])
def test_a_phone_is_recognised_however_it_is_typed(anonymous_client, code, phone):
    assert anonymous_client.verify_code(phone, code).status_code == 200


def test_spaces_in_a_code_are_ignored(anonymous_client, code):
    assert anonymous_client.verify_code(PHONE, f"{code[:3]} {code[3:]} ").status_code == 200


@pytest.mark.parametrize("phone", ["", "+7900", "phone", "+7900555000012"])
def test_an_incomplete_phone_is_refused(anonymous_client, phone):
    assert get_error(anonymous_client.request_code(phone)) == (422, "invalid_phone")


def test_an_unknown_phone_gets_no_sms(anonymous_client, company):
    assert get_error(anonymous_client.request_code("+79005559999")) == (403, "not_employee")
    assert company.sms_messages == []


def test_a_phone_that_two_employees_share_signs_neither_in(anonymous_client, company, run_task):
    company.listings["employees"].append(build_employee(2, phone=PHONE))
    run_task(sync_employees)

    assert get_error(anonymous_client.request_code(PHONE)) == (403, "not_employee")


def test_the_sms_is_in_the_requests_language(anonymous_client, company):
    anonymous_client.headers["Accept-Language"] = "ru"

    anonymous_client.request_code(PHONE)

    assert company.sms_messages[0]["text"].startswith("Код для входа")


def test_a_wrong_code_is_a_400_that_says_so(anonymous_client, wrong_code):
    response = anonymous_client.verify_code(PHONE, wrong_code)

    assert response.status_code == 400
    assert response.json() == {"code": "wrong_code", "text": "Incorrect code"}


def test_a_code_is_stored_neither_plain_nor_as_an_unkeyed_hash(code, database):
    (code_hash,) = database.execute("SELECT code_hash FROM sign_in_codes").fetchone()

    assert code_hash not in (code, hashlib.sha256(code.encode()).hexdigest())


def test_a_code_works_for_5_minutes(clock, anonymous_client, code):
    clock.shift(timedelta(seconds=299))

    assert anonymous_client.verify_code(PHONE, code).status_code == 200


def test_a_code_expires_after_5_minutes(clock, anonymous_client, code):
    clock.shift(timedelta(minutes=5))

    assert get_error(anonymous_client.verify_code(PHONE, code)) == (400, "expired")


def test_a_code_works_once_even_in_parallel(anonymous_client, code):
    responses = run_in_parallel(lambda _: anonymous_client.verify_code(PHONE, code), 8)

    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


def test_only_5_of_many_parallel_guesses_are_checked(anonymous_client, wrong_code):
    responses = run_in_parallel(lambda _: anonymous_client.verify_code(PHONE, wrong_code), 15)

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 10


def test_the_right_code_is_refused_after_5_wrong_ones(anonymous_client, code, wrong_code):
    for _ in range(5):
        anonymous_client.verify_code(PHONE, wrong_code)

    assert get_error(anonymous_client.verify_code(PHONE, code)) == (429, "too_many_attempts")


def test_a_new_code_gives_new_attempts(anonymous_client, company, wrong_code):
    for _ in range(5):
        anonymous_client.verify_code(PHONE, wrong_code)

    anonymous_client.request_code(PHONE)

    assert anonymous_client.verify_code(PHONE, company.get_last_code(PHONE)).status_code == 200


def test_a_gateway_failure_is_reported_and_keeps_the_earlier_code(anonymous_client, company, code):
    company.intercept_request = lambda: ("", 500)

    assert get_error(anonymous_client.request_code(PHONE)) == (503, "sms_unavailable")
    assert anonymous_client.verify_code(PHONE, code).status_code == 200


@pytest.mark.parametrize(
    ("age_minutes", "expected_counts"), [(4, (1, 1)), (6, (0, 1)), (61, (0, 0))]
)
def test_clean_up_deletes_only_what_has_expired(
    clock, code, run_task, database, age_minutes, expected_counts
):
    clock.shift(timedelta(minutes=age_minutes))

    run_task(delete_expired_codes)

    query = "SELECT (SELECT count(*) FROM sign_in_codes), (SELECT count(*) FROM sign_in_requests)"
    assert database.execute(query).fetchone() == expected_counts
