from datetime import timedelta

import pytest

from harness.records import build_employee
from tests.helpers import get_error, run_in_parallel

PHONE = build_employee(0)["phone"]
OTHER_PHONE = build_employee(1)["phone"]


@pytest.mark.environment(SMS_RESEND_SECONDS="60")
class TestResendWait:
    def test_an_early_request_gets_the_remaining_wait(self, clock, anonymous_client):
        assert anonymous_client.request_code(PHONE).json() == {"resendAfterSeconds": 60}
        clock.shift(timedelta(seconds=20))

        response = anonymous_client.request_code(PHONE)

        assert get_error(response) == (429, "too_many_attempts")
        assert response.headers["Retry-After"] == "40"

    def test_a_request_after_the_wait_is_served(self, clock, anonymous_client):
        anonymous_client.request_code(PHONE)
        clock.shift(timedelta(seconds=60))

        assert anonymous_client.request_code(PHONE).status_code == 200

    def test_parallel_requests_send_one_sms(self, anonymous_client, company):
        run_in_parallel(lambda _: anonymous_client.request_code(PHONE), 8)

        assert len(company.sms_messages) == 1

    def test_an_sms_that_failed_starts_no_wait(self, anonymous_client, company):
        company.intercept_request = lambda: ("", 500)
        anonymous_client.request_code(PHONE)
        company.intercept_request = lambda: None

        assert anonymous_client.request_code(PHONE).status_code == 200


@pytest.mark.environment(SMS_HOURLY_LIMIT_PER_PHONE="2")
def test_the_hourly_limit_blocks_one_phone_for_the_rest_of_the_hour(clock, anonymous_client):
    anonymous_client.request_code(PHONE)
    clock.shift(timedelta(minutes=10))
    anonymous_client.request_code(PHONE)

    assert anonymous_client.request_code(PHONE).headers["Retry-After"] == "3000"
    assert anonymous_client.request_code(OTHER_PHONE).status_code == 200


@pytest.mark.environment(SMS_HOURLY_LIMIT_PER_ADDRESS="1")
class TestAddressLimit:
    @staticmethod
    def request_from(client, forwarded_for):
        client.headers["X-Forwarded-For"] = forwarded_for
        return client.request_code(PHONE).status_code

    def test_unknown_phones_count_on_both_routes(self, anonymous_client):
        assert anonymous_client.verify_code("+79005559999", "123456").status_code == 403
        assert anonymous_client.request_code("+79005559998").status_code == 429

    def test_forwarded_addresses_are_ignored_without_a_proxy(self, anonymous_client):
        assert self.request_from(anonymous_client, "203.0.113.1") == 200
        assert self.request_from(anonymous_client, "203.0.113.2") == 429

    @pytest.mark.environment(TRUSTED_PROXY_COUNT="1")
    def test_each_client_of_a_trusted_proxy_has_its_own_limit(self, anonymous_client):
        assert self.request_from(anonymous_client, "203.0.113.1") == 200
        assert self.request_from(anonymous_client, "203.0.113.2") == 200

    @pytest.mark.environment(TRUSTED_PROXY_COUNT="1")
    def test_only_the_address_that_the_proxy_added_counts(self, anonymous_client):
        assert self.request_from(anonymous_client, "198.51.100.1, 203.0.113.1") == 200
        assert self.request_from(anonymous_client, "198.51.100.2, 203.0.113.1") == 429
