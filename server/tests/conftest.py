"""Each test gets an empty, migrated database: SQLite, or PostgreSQL when TEST_DATABASE_URL is set."""

import os
import shutil
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import httpx2
import psycopg
import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from chalkline.config import Settings
from chalkline.main import create_app

pytest_plugins = ["tests.harness.fixtures", "tests.harness.jobs"]

SERVER_DIRECTORY = Path(__file__).parent.parent
TEST_DATABASE_URL = os.environ.get("TEST_DATABASE_URL")
TEST_BROKER_URL = os.environ.get("TEST_BROKER_URL")


def create_alembic_config(database_url):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_postgresql_database(template_name="template0"):
    name = f"chalkline_test_{uuid4().hex}"
    with psycopg.connect(TEST_DATABASE_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE {template_name} ENCODING 'UTF8'")
        try:
            yield make_url(TEST_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def template_database_url(tmp_path_factory):
    if TEST_DATABASE_URL:
        with create_postgresql_database() as url:
            command.upgrade(create_alembic_config(url), "head")
            yield url
    else:
        url = f"sqlite:///{tmp_path_factory.mktemp('template') / 'chalkline.db'}"
        command.upgrade(create_alembic_config(url), "head")
        yield url


@contextmanager
def copy_database(template_database_url, directory):
    template_name = make_url(template_database_url).database
    if TEST_DATABASE_URL:
        with create_postgresql_database(template_name) as url:
            yield url
    else:
        yield f"sqlite:///{shutil.copy(template_name, directory)}"


@pytest.fixture
def database_url(template_database_url, tmp_path):
    with copy_database(template_database_url, tmp_path) as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    broker_url = TEST_BROKER_URL or f"sqla+sqlite:///{tmp_path / 'broker.db'}"
    return Settings(
        database_url=database_url, feed_url=None, smtp_host=None, broker_url=broker_url, broker_namespace=uuid4().hex
    )


@pytest.fixture
async def app(settings, anyio_backend):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def client(app):
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver") as client:
        yield client
