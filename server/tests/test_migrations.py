from alembic import command

from tests.conftest import create_alembic_config


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_applied_again(database_url):
    config = create_alembic_config(database_url)

    command.downgrade(config, "base")
    command.upgrade(config, "head")

    command.check(config)
