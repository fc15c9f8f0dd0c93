from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from fastapi import Request, Response
from fastapi_users import BaseUserManager, InvalidPasswordException, UUIDIDMixin
from fastapi_users.db import SQLAlchemyUserDatabase
from fastapi_users.schemas import BaseUserCreate
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from sqlmodel import col, delete

from chalkline.accounts.models import AccessTokenRow, OperatorRow
from chalkline.clock import get_current_time
from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.mail import send_mail

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128

RESET_MAIL_BODY = """\
Someone asked to reset the password of your Chalkline operator account.

To choose a new one, send this token to POST /auth/reset-password within one hour:

{token}

If that was not you, ignore this mail. Your password stays as it is.
"""


class OperatorManager(UUIDIDMixin, BaseUserManager[OperatorRow, UUID]):
    reset_password_token_lifetime_seconds = 3600

    def __init__(self, session: AsyncSession, settings: Settings) -> None:
        super().__init__(SQLAlchemyUserDatabase(session, OperatorRow))
        self.session = session
        self.settings = settings
        if settings.secret_key:
            self.reset_password_token_secret = settings.secret_key

    async def validate_password(self, password: str, user: BaseUserCreate | OperatorRow) -> None:
        if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
            raise InvalidPasswordException(
                f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
            )

    async def on_after_login(
        self, user: OperatorRow, request: Request | None = None, response: Response | None = None
    ) -> None:
        oldest_valid_time = get_current_time() - timedelta(seconds=self.settings.access_token_lifetime_seconds)
        await self.session.execute(delete(AccessTokenRow).where(col(AccessTokenRow.created_at) < oldest_valid_time))
        await self.session.commit()

    async def on_after_forgot_password(self, user: OperatorRow, token: str, request: Request | None = None) -> None:
        await send_mail(self.settings, user.email, "Reset your Chalkline password", RESET_MAIL_BODY.format(token=token))

    async def on_after_reset_password(self, user: OperatorRow, request: Request | None = None) -> None:
        await self.session.execute(delete(AccessTokenRow).where(col(AccessTokenRow.user_id) == user.id))
        await self.session.commit()


@asynccontextmanager
async def open_operator_manager(session_factory: SessionFactory, settings: Settings) -> AsyncIterator[OperatorManager]:
    # fastapi-users calls `execute`, which SQLModel's session deprecates, so it gets SQLAlchemy's session.
    async with async_sessionmaker(**session_factory.kw)() as session:
        yield OperatorManager(session, settings)
