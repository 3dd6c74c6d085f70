import pytest

from harness.records import build_conclusion


@pytest.fixture
def inspection_id(client):
    """The id of an accepted conclusion whose delivery is pending."""
    conclusion = build_conclusion()
    client.send_inspection(conclusion).raise_for_status()
    return conclusion["id"]
