import io
import os
import time

import pytest
from PIL import Image

from harness.environment import PUBLIC_URL
from harness.records import M4A_BYTES, create_id, create_jpeg
from tests.helpers import get_error, run_in_parallel
from wheeltap.media.service import MAX_MEDIA_BYTES
from wheeltap.media.storage import write_file


@pytest.fixture
def ids():
    return {"mediaId": create_id(), "inspectionId": create_id(), "findingId": create_id()}


def read_stored_files(media_directory):
    return [path.read_bytes() for path in media_directory.rglob("*") if path.is_file()]


def create_png():
    buffer = io.BytesIO()
    Image.new("RGB", (4, 4)).save(buffer, "PNG")
    return buffer.getvalue()


def test_parallel_repeats_get_one_url_and_store_one_file(client, ids, media_directory):
    responses = run_in_parallel(lambda _: client.upload_media(**ids), 8)

    expected_url = f"{PUBLIC_URL}/media/{ids['mediaId']}"
    assert [response.json() for response in responses] == [{"remoteUrl": expected_url}] * 8
    assert read_stored_files(media_directory) == [create_jpeg()]


def test_equal_bytes_under_a_second_id_are_a_second_file(client):
    first_url = client.upload_media().json()["remoteUrl"]

    assert client.upload_media().json()["remoteUrl"] != first_url


def test_other_bytes_under_one_id_conflict_and_change_nothing(client, ids, media_directory):
    client.upload_media(create_jpeg("red"), **ids)

    assert get_error(client.upload_media(create_jpeg("blue"), **ids)) == (409, "media_conflict")
    assert read_stored_files(media_directory) == [create_jpeg("red")]


def test_another_user_cannot_take_over_an_id(client, other_client, ids):
    client.upload_media(**ids)

    assert get_error(other_client.upload_media(**ids)) == (409, "media_conflict")
    assert client.get(f"/media/{ids['mediaId']}").content == create_jpeg()


def test_an_id_cannot_move_to_another_inspection(client, ids):
    client.upload_media(**ids)

    assert get_error(client.upload_media(mediaId=ids["mediaId"])) == (409, "media_conflict")


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        ("photo", b""),
        ("photo", b"<html></html>"),
        ("photo", b"\xff\xd8\xff"),
        ("photo", create_png()),
        ("photo", M4A_BYTES),
        ("voice", create_jpeg()),
    ],
    ids=["empty", "HTML", "JPEG signature only", "PNG", "M4A as photo", "JPEG as voice"],
)
def test_the_type_is_checked_by_content(client, media_directory, kind, content):
    assert get_error(client.upload_media(content, kind=kind)) == (415, "unsupported_media")
    assert read_stored_files(media_directory) == []


def test_a_file_of_exactly_10_mb_is_accepted(client):
    assert client.upload_media(create_jpeg(size_bytes=MAX_MEDIA_BYTES)).status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_a_larger_file_is_refused(client, excess_bytes):
    response = client.upload_media(create_jpeg(size_bytes=MAX_MEDIA_BYTES + excess_bytes))

    assert get_error(response) == (413, "payload_too_large")


def test_text_in_place_of_the_file_is_refused(client, ids):
    response = client.post("/media", data=ids | {"kind": "photo", "file": "text"})

    assert get_error(response) == (422, "invalid_request")


def test_a_write_that_fails_leaves_no_file(app, media_directory):
    class FailingStream(io.BytesIO):
        def read(self, size=-1):
            if self.tell():
                raise OSError("No space left on device")
            return super().read(1)

    with app.app_context(), pytest.raises(OSError, match="No space"):
        write_file("ab/photo.jpg", FailingStream(b"content"))

    assert read_stored_files(media_directory) == []


@pytest.mark.parametrize(("age_hours", "is_kept"), [(0, True), (2, False)])
def test_an_upload_deletes_the_old_temporary_files_of_a_killed_process(
    client, media_directory, age_hours, is_kept
):
    path = media_directory / "tmp" / "upload.tmp"
    path.parent.mkdir(parents=True)
    path.touch()
    modified_at = time.time() - age_hours * 3600
    os.utime(path, (modified_at, modified_at))

    client.upload_media()

    assert path.exists() == is_kept
