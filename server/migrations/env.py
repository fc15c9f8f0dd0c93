import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel import SQLModel

import chalkline.tables  # noqa: F401
from chalkline.config import load_settings
from chalkline.database import get_async_url


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    # Unlike the application's engine, this one leaves SQLite's foreign keys off, which batch migrations need.
    engine = create_async_engine(get_async_url(database_url))
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("database_url") or load_settings().database_url))
