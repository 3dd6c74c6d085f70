"""The app runs in this process, on real PostgreSQL, and calls the stand-in over HTTP and SMTP."""

from datetime import UTC, datetime

import flask_migrate
import psycopg
import pytest
import time_machine

from harness.client import ApiClient, sign_in
from harness.company import COMPANY_TOKEN, run_company
from harness.environment import build_environment, create_database
from harness.loopback import find_free_port, serve_in_thread
from tests.fakes import FakeLiveUpdateGateway, FakeTaskQueueGateway
from wheeltap import create_app
from wheeltap.database import Model, db
from wheeltap.gateways import Gateways
from wheeltap.gateways.accounting import AccountingGateway
from wheeltap.gateways.mail import MailGateway
from wheeltap.gateways.sms import SmsGateway


@pytest.fixture(scope="session")
def running_company():
    with run_company() as company:
        yield company


@pytest.fixture(scope="session")
def database_url(running_company, tmp_path_factory):
    with create_database() as url:
        media_directory = tmp_path_factory.mktemp("media")
        app = create_app(build_environment(running_company, url, find_free_port(), media_directory))
        with app.app_context():
            flask_migrate.upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture
def company(running_company):
    running_company.reset()
    return running_company


@pytest.fixture
def database(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
        yield connection


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def environment(company, database_url, media_directory):
    return build_environment(company, database_url, find_free_port(), media_directory)


@pytest.fixture
def gateways(company):
    return Gateways(
        accounting=AccountingGateway(company.url, COMPANY_TOKEN),
        live_updates=FakeLiveUpdateGateway(),
        mail=MailGateway(),
        sms=SmsGateway(f"{company.url}/sms", COMPANY_TOKEN),
        task_queue=FakeTaskQueueGateway(),
    )


@pytest.fixture
def app(request, environment, gateways, database):
    """The app with a filled mirror. `@pytest.mark.environment(NAME=value)` sets its variables."""
    for marker in request.node.iter_markers("environment"):
        environment |= marker.kwargs
    app = create_app(environment, gateways)
    app.test_cli_runner().invoke(args="sync", catch_exceptions=False)
    gateways.live_updates.updates.clear()
    yield app
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture
def run_task(app):
    def run_in_app_context(task):
        with app.app_context():
            task()

    return run_in_app_context


@pytest.fixture
def run_command(app):
    return lambda arguments: app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)


@pytest.fixture
def api_url(app):
    with serve_in_thread(app) as url:
        yield url


@pytest.fixture
def anonymous_client(api_url):
    return ApiClient(api_url)


@pytest.fixture
def client(api_url, company):
    return sign_in(api_url, company, 0)


@pytest.fixture
def other_client(api_url, company):
    return sign_in(api_url, company, 1)


@pytest.fixture
def clock():
    """Freezes time. `clock.shift(delta)` moves it."""
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller
