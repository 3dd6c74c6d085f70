import pytest

from harness.client import ApiClient
from harness.environment import ACCOUNTING_MEDIA_TOKEN
from harness.records import M4A_BYTES, create_id, create_jpeg
from tests.helpers import get_error


@pytest.fixture
def accounting_client(api_url):
    return ApiClient(api_url, ACCOUNTING_MEDIA_TOKEN)


def upload_and_get_path(client, *arguments, **form):
    media_id = create_id()
    client.upload_media(*arguments, mediaId=media_id, **form).raise_for_status()
    return f"/media/{media_id}"


@pytest.mark.parametrize(
    ("kind", "content", "expected_type"),
    [("photo", create_jpeg(), "image/jpeg"), ("voice", M4A_BYTES, "audio/mp4")],
    ids=["photo", "voice"],
)
def test_the_author_gets_the_same_bytes(client, kind, content, expected_type):
    response = client.get(upload_and_get_path(client, content, kind=kind))

    assert (response.content, response.headers["Content-Type"]) == (content, expected_type)


def test_accounting_reads_a_file_with_its_own_token(client, accounting_client):
    assert accounting_client.get(upload_and_get_path(client)).content == create_jpeg()


def test_accountings_token_opens_nothing_else(accounting_client):
    assert accounting_client.get("/stations").status_code == 401
    assert accounting_client.upload_media().status_code == 401


def test_another_user_cannot_tell_that_a_file_exists(client, other_client):
    assert get_error(other_client.get(upload_and_get_path(client))) == (404, "not_found")


def test_the_file_name_is_cleaned_and_gets_the_real_extension(client):
    response = client.get(upload_and_get_path(client, create_jpeg(), "../../wheel 2;.html"))

    assert response.headers["Content-Disposition"] == "inline; filename=wheel_2.jpg"
