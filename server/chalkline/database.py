"""The database engine and sessions, for SQLite and PostgreSQL."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import StrEnum
from typing import Annotated, Any

from fastapi import Depends, Request
from sqlalchemy import URL, Enum, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

ASYNC_DRIVERS = {"sqlite": "sqlite+aiosqlite", "postgresql": "postgresql+psycopg", "postgres": "postgresql+psycopg"}
SQLITE_PRAGMAS = ("busy_timeout = 15000", "journal_mode = WAL", "synchronous = NORMAL", "foreign_keys = ON")
MAX_INTEGER = 2**31 - 1

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
    "pk": "pk_%(table_name)s",
}

SessionFactory = async_sessionmaker[AsyncSession]


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return an `sa_type` that stores an enum's values as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda members: list(map(str, members)))


def get_async_url(database_url: str) -> URL:
    url = make_url(database_url)
    backend_name = url.get_backend_name()
    if backend_name not in ASYNC_DRIVERS:
        raise ValueError(f"DATABASE_URL must start with sqlite:/// or postgresql://, got scheme {backend_name!r}")
    return url.set(drivername=ASYNC_DRIVERS[backend_name])


def configure_sqlite_connection(connection: DBAPIConnection, _record: object) -> None:
    cursor = connection.cursor()
    for pragma in SQLITE_PRAGMAS:
        cursor.execute(f"PRAGMA {pragma}")
    cursor.close()


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory whose connections belong to the running event loop."""
    url = get_async_url(database_url)
    is_sqlite = url.get_backend_name() == "sqlite"
    engine = create_async_engine(url, pool_size=10, pool_pre_ping=not is_sqlite)
    if is_sqlite:
        event.listen(engine.sync_engine, "connect", configure_sqlite_connection)
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session


SessionDependency = Annotated[AsyncSession, Depends(get_session)]
