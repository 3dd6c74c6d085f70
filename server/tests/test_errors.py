import pytest

from harness.records import build_employee
from tests.helpers import get_error


def test_an_unknown_path_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/absent").json() == {"code": "not_found", "text": "Not found."}


def test_a_wrong_method_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.get("/auth/refresh")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.headers["Allow"]


def test_an_unexpected_exception_has_the_error_shape_and_no_details(anonymous_client, gateways):
    gateways.sms.send_message = lambda phone, text: 1 / 0

    response = anonymous_client.request_code(build_employee()["phone"])

    assert get_error(response) == (500, "server_error")
    assert "zero" not in response.text


@pytest.mark.parametrize(
    ("header", "expected_text"),
    [("ru", "Не найдено."), ("ru-RU,en;q=0.5", "Не найдено."), ("de", "Not found.")],
)
def test_the_text_follows_accept_language(anonymous_client, header, expected_text):
    response = anonymous_client.get("/absent", headers={"Accept-Language": header})

    assert expected_text in response.content.decode()
