import os
from urllib.parse import urlsplit

import pytest
from sqlalchemy import NullPool, create_engine, make_url

from tests.support.environment import create_database, create_redis_prefix
from tests.support.install import HttpClient
from tests.support.processes import run_gunicorn, run_module
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="package")
def redis_url():
    return os.environ.get("REDIS_URL") or pytest.skip("REDIS_URL is not set.")


@pytest.fixture(scope="package")
def redis_prefix(redis_url):
    with create_redis_prefix(redis_url) as prefix:
        yield prefix


@pytest.fixture(scope="package")
def redis_proxy(redis_url):
    url = urlsplit(redis_url)
    with TcpProxy((url.hostname, url.port or 6379)) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def engine():
    with create_database() as database_url:
        yield create_engine(database_url, poolclass=NullPool)


@pytest.fixture(scope="package")
def database_proxy(engine):
    with engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    with TcpProxy(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)) as proxy:
        yield proxy


def route_through_proxy(url, proxy):
    return url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)


@pytest.fixture(scope="package")
def proxied_environment(environment, redis_url, redis_prefix, redis_proxy, engine, database_proxy):
    """The relay reaches PostgreSQL and Redis only through the proxies, unencrypted."""
    database_url = engine.url.set(query={"sslmode": "disable"})
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        **environment,
        "DATABASE_URL": route_through_proxy(database_url, database_proxy),
        "REDIS_URL": route_through_proxy(make_url(redis_url), redis_proxy),
        "REDIS_KEY_PREFIX": redis_prefix,
        "LOG_LEVEL": "DEBUG",
    }


@pytest.fixture(scope="package")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("logs")


@pytest.fixture(scope="package", autouse=True)
def celery_worker(proxied_environment, log_directory):
    arguments = ["celery", "-A", "relay.worker", "worker", "--concurrency", "1"]
    with run_module(arguments, proxied_environment, log_directory / "celery.log"):
        yield


@pytest.fixture(scope="package")
def relay(proxied_environment, log_directory):
    with run_gunicorn(proxied_environment, log_directory / "relay.log", worker_count=2) as relay:
        yield relay


@pytest.fixture(scope="package")
def second_relay(proxied_environment, log_directory):
    """One more worker on the same database and Redis, with a short upstream timeout."""
    environment = {**proxied_environment, "OPENAI_TIMEOUT_SECONDS": "1"}
    with run_gunicorn(environment, log_directory / "second-relay.log", worker_count=1) as relay:
        yield relay


@pytest.fixture(autouse=True)
def reset_proxies(database_proxy, redis_proxy):
    yield
    database_proxy.forward_traffic()
    redis_proxy.forward_traffic()


@pytest.fixture
def client(relay):
    return HttpClient(relay.url)
