import pytest
from alembic import command

from chalkline.main import create_app
from tests.conftest import create_alembic_config


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_applied_again(database_url):
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    command.check(config)


@pytest.fixture
def outdated_database(database_url):
    command.downgrade(create_alembic_config(database_url), "-1")


@pytest.mark.anyio
@pytest.mark.usefixtures("outdated_database")
async def test_server_names_the_command_that_an_outdated_database_needs(settings):
    app = create_app(settings)

    with pytest.raises(RuntimeError, match="alembic upgrade head"):
        await app.router.lifespan_context(app).__aenter__()
