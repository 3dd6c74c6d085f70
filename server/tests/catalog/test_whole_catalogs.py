import pytest

from harness.records import build_fault_code, build_station
from tests.helpers import get_error

each_catalog = pytest.mark.parametrize(
    ("path", "listing_name", "build_record"),
    [
        ("/stations", "stations", build_station),
        ("/fault-catalog", "fault-codes", build_fault_code),
    ],
)


def revalidate_catalog(client, path, first_response):
    return client.get(path, headers={"If-None-Match": first_response.headers["ETag"]})


@each_catalog
def test_a_catalog_is_sent_whole_and_compressed(
    client, company, run_command, path, listing_name, build_record
):
    company.listings[listing_name] = [build_record(code=f"0{index}") for index in range(10)]
    run_command("sync")

    response = client.get(path)

    assert response.json() == {"items": company.listings[listing_name]}
    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/stations", "/fault-catalog"])
def test_a_catalog_that_a_sync_left_unchanged_is_a_304(client, run_command, path):
    first_response = client.get(path)
    run_command("sync")

    response = revalidate_catalog(client, path, first_response)

    assert (response.status_code, response.content) == (304, b"")


@each_catalog
def test_a_changed_catalog_is_sent_again(
    client, company, run_command, path, listing_name, build_record
):
    first_response = client.get(path)
    company.listings[listing_name] = [build_record(code="999")]
    run_command("sync")

    assert revalidate_catalog(client, path, first_response).json() == {
        "items": [build_record(code="999")]
    }


def test_a_catalog_that_was_never_mirrored_is_a_503_and_not_an_empty_list(client, database):
    database.execute("DELETE FROM stations")

    assert get_error(client.get("/stations")) == (503, "accounting_unavailable")
