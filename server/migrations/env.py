"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a caller sets."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from relay.models import Base
from relay.settings import parse_database_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
