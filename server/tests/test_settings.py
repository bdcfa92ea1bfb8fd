import os
from unittest import mock

import pytest

from relay.production import ConfigurationError, load_settings
from relay.settings import parse_database_url


@pytest.fixture(autouse=True)
def set_environment(environment):
    with mock.patch.dict(os.environ, environment, REDIS_URL="redis://unused", clear=True):
        yield


@pytest.mark.parametrize(
    "name",
    [
        "SECRET_KEY",
        "DATABASE_URL",
        "REDIS_URL",
        "OPENAI_API_KEY",
        "APPLE_PRIVATE_KEY_FILE",
        "GOOGLE_SERVICE_ACCOUNT_FILE",
        "ALERT_RECIPIENT",
    ],
)
def test_refuses_to_start_without_a_required_variable(name):
    os.environ[name] = ""

    with pytest.raises(ConfigurationError, match=f"{name}: Field required"):
        load_settings()


def test_refuses_a_short_secret_key_without_printing_it():
    os.environ["SECRET_KEY"] = "short-secret"

    with pytest.raises(ConfigurationError, match="SECRET_KEY") as error_info:
        load_settings()

    assert "short-secret" not in str(error_info.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_accepts_each_postgresql_scheme(scheme):
    assert str(parse_database_url(f"{scheme}://host/name")) == "postgresql+psycopg://host/name"
