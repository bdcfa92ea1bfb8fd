import os
from datetime import UTC, datetime
from unittest import mock

import pytest
import time_machine
from sqlalchemy.exc import OperationalError

from dev.database import describe_database_problem, get_database_url
from relay.app import create_app
from relay.extensions import db
from relay.models import Base
from relay.production import create_services
from relay.settings import ProductionSettings
from tests.support.contract import ContractClient
from tests.support.environment import build_environment, create_database
from tests.support.install import Install
from tests.support.mock_app_store import MockAppStore
from tests.support.mock_google_play import MockGooglePlay
from tests.support.mock_mail import MockMailServer
from tests.support.mock_openai import MockOpenAI


class SettingsWithoutRedis(ProductionSettings):
    redis_url: None = None


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_database() as url:
            yield url
    except OperationalError:
        pytest.exit(describe_database_problem(get_database_url()), returncode=1)


@pytest.fixture(scope="session")
def openai():
    with MockOpenAI() as server:
        yield server


@pytest.fixture(scope="session")
def app_store():
    with MockAppStore() as server:
        yield server


@pytest.fixture(scope="session")
def google_play():
    with MockGooglePlay() as server:
        yield server


@pytest.fixture(scope="session")
def mail_server():
    with MockMailServer() as server:
        yield server


@pytest.fixture(autouse=True)
def reset_mocks(openai, app_store, google_play, mail_server):
    yield
    for server in (openai, app_store, google_play, mail_server):
        server.reset()


@pytest.fixture(scope="session")
def environment(tmp_path_factory, database_url, openai, app_store, google_play, mail_server):
    directory = tmp_path_factory.mktemp("credentials")
    return build_environment(
        directory, database_url, openai.url, app_store, google_play, mail_server
    )


@pytest.fixture
def app(request, environment, app_store, tmp_path):
    """The production services on mocks, with inline tasks. The `settings` mark overrides fields."""
    mark = request.node.get_closest_marker("settings")
    with mock.patch.dict(os.environ, environment, clear=True):
        settings = SettingsWithoutRedis(
            specialists_directory=tmp_path, **(mark.kwargs if mark else {})
        )
    with mock.patch("relay.production.AppStoreServerAPIClient", app_store.create_client_class()):
        app = create_app(settings, create_services(settings))
    app.test_client_class = ContractClient
    yield app
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock():
    """A stopped clock. List it before the fixtures that must see it."""
    with time_machine.travel(datetime(2030, 1, 31, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def install(client):
    return Install(client)


@pytest.fixture
def receipt(google_play):
    return google_play.add_purchase("personal", expiry_days=365)


@pytest.fixture
def subscriber(client, receipt):
    """An install with a verified Personal plan."""
    install = Install(client)
    assert install.verify_receipt(receipt).status_code == 200
    return install
