"""These tests run gunicorn with 2 workers, Celery and Redis as separate processes."""

import pytest

from harness.company import run_company
from harness.deployment import run_deployment
from harness.records import build_employee

PREVIEW_ORIGIN = "http://preview.example"


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    with run_company() as company:
        company.listings["employees"] = [build_employee(index) for index in range(4)]
        with run_deployment(company, directory, CORS_ORIGINS=PREVIEW_ORIGIN) as deployment:
            yield deployment


@pytest.fixture
def company(deployment):
    yield deployment.company
    deployment.company.intercept_request = lambda: None


@pytest.fixture
def api_url(deployment):
    return deployment.api_url
