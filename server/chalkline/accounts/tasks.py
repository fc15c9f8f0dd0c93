from contextlib import suppress

from fastapi_users.exceptions import UserInactive, UserNotExists

from chalkline.accounts.manager import open_operator_manager
from chalkline.config import Settings
from chalkline.database import SessionFactory


async def send_password_reset(session_factory: SessionFactory, settings: Settings, email: str) -> None:
    """The lookup runs here so that no response time reveals an account, and no token passes through the broker."""
    async with open_operator_manager(session_factory, settings) as manager:
        with suppress(UserNotExists, UserInactive):
            await manager.forgot_password(await manager.get_by_email(email))
