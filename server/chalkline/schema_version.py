from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from chalkline.database import SessionFactory

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class SchemaVersionError(RuntimeError):
    pass


async def check_schema_version(session_factory: SessionFactory) -> None:
    """Refuse to serve from a database whose schema is not the one of this release."""
    async with session_factory() as session:
        connection = await session.connection()
        revision = await connection.run_sync(lambda sync: MigrationContext.configure(sync).get_current_revision())
    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != expected_revision:
        raise SchemaVersionError(
            f"DATABASE_URL is at schema revision {revision}, and this release needs {expected_revision}."
            " Run `alembic upgrade head`."
        )
