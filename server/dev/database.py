"""Creates, migrates and drops local databases, for development and tests."""

import os

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text

from relay.settings import SERVER_DIRECTORY, parse_database_url

# The local socket with the operating system's user name, as psql connects by default.
DEFAULT_DATABASE_URL = "postgresql:///inkover_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def describe_database_problem(database_url: str) -> str:
    url = parse_database_url(database_url).set(drivername="postgresql")
    return (
        f"Cannot use PostgreSQL at {url}: start it and give your user a role "
        "(sudo -u postgres createuser --createdb $USER), or set DATABASE_URL."
    )


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    name = parse_database_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = parse_database_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def _connect_to_server(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    return create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    ).connect()
