"""Manages operator accounts: `python -m chalkline.accounts {create,delete} EMAIL`."""

import argparse
import asyncio
import sys
from getpass import getpass

from fastapi_users.exceptions import InvalidPasswordException, UserAlreadyExists, UserNotExists
from fastapi_users.schemas import BaseUserCreate
from pydantic import ValidationError

from chalkline.accounts.manager import open_operator_manager
from chalkline.config import load_settings
from chalkline.database import open_database
from chalkline.schema_version import SchemaVersionError, check_schema_version


def read_password() -> str:
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass("Password: ")
    if getpass("Repeat the password: ") != password:
        sys.exit("error: the passwords differ")
    return password


async def run_command(command: str, email: str) -> None:
    settings = load_settings()
    async with (
        open_database(settings.database_url) as session_factory,
        open_operator_manager(session_factory, settings) as manager,
    ):
        await check_schema_version(session_factory)
        if command == "create":
            await manager.create(BaseUserCreate(email=email, password=read_password()))
            print(f"Created operator {email}")
        else:
            await manager.delete(await manager.get_by_email(email))
            print(f"Deleted operator {email}")


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m chalkline.accounts",
        description="Create or delete an operator. The password is read from a prompt or from standard input.",
    )
    parser.add_argument("command", choices=["create", "delete"])
    parser.add_argument("email")
    arguments = parser.parse_args()
    try:
        asyncio.run(run_command(arguments.command, arguments.email))
    except SchemaVersionError as error:
        sys.exit(f"error: {error}")
    except UserAlreadyExists:
        sys.exit(f"error: operator {arguments.email} already exists")
    except UserNotExists:
        sys.exit(f"error: operator {arguments.email} does not exist")
    except InvalidPasswordException as error:
        sys.exit(f"error: {error.reason}")
    except ValidationError as error:
        first_error = error.errors()[0]
        sys.exit(f"error: {'.'.join(map(str, first_error['loc']))}: {first_error['msg']}")


if __name__ == "__main__":
    main()
