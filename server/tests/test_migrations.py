from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.database import build_alembic_config
from relay.models import Base
from tests.support.environment import create_database


def test_migrations_produce_the_schema_of_the_models(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_are_reversible():
    with create_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(database_url, poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
