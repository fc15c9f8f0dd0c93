"""Bearer tokens that are stored in the database, so that they can be revoked."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi_users import FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, BearerTransport
from fastapi_users.authentication.strategy import DatabaseStrategy
from fastapi_users_db_sqlalchemy.access_token import SQLAlchemyAccessTokenDatabase

from chalkline.accounts.manager import OperatorManager, open_operator_manager
from chalkline.accounts.models import AccessTokenRow, OperatorRow
from chalkline.config import SettingsDependency

TokenStrategy = DatabaseStrategy[OperatorRow, UUID, AccessTokenRow]


async def get_operator_manager(request: Request, settings: SettingsDependency) -> AsyncIterator[OperatorManager]:
    async with open_operator_manager(request.app.state.session_factory, settings) as manager:
        yield manager


OperatorManagerDependency = Annotated[OperatorManager, Depends(get_operator_manager)]


async def get_token_strategy(manager: OperatorManagerDependency, settings: SettingsDependency) -> TokenStrategy:
    tokens = SQLAlchemyAccessTokenDatabase(manager.session, AccessTokenRow)
    return DatabaseStrategy(tokens, settings.access_token_lifetime_seconds)


backend = AuthenticationBackend[OperatorRow, UUID]("bearer", BearerTransport("auth/login"), get_token_strategy)
operators = FastAPIUsers[OperatorRow, UUID](get_operator_manager, [backend])

require_operator = operators.current_user(active=True)
