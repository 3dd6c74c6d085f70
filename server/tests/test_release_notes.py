from tests.helpers import get_error


def test_the_servers_version_has_notes_in_both_languages(app, client):
    path = f"/release-notes?version={app.version}"

    english = client.get(path).json()["items"]
    russian = client.get(path, headers={"Accept-Language": "ru"}).json()["items"]

    assert len(english) == len(russian) > 0
    assert not any(item.isascii() for item in russian)


def test_an_unknown_version_has_no_notes(client):
    assert get_error(client.get("/release-notes?version=0.0.1")) == (404, "release_notes_not_found")
