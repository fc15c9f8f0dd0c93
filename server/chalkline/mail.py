import asyncio

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from chalkline.config import Settings


class MailError(Exception):
    """The SMTP server did not accept the mail."""


async def send_mail(settings: Settings, recipient: str | None, subject: str, body: str) -> None:
    """Send a plain-text mail. Users' text belongs only in `body`."""
    if not (settings.smtp_host and settings.mail_from and recipient):
        raise MailError("SMTP_HOST is not set")
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Chalkline",
    )
    message = MessageSchema(
        recipients=[NameEmail("", recipient)], subject=subject, body=body, subtype=MessageType.plain
    )
    # An attempt has to end within its lease, or a second task would send the same mail.
    timeout_seconds = settings.job_lease_seconds / 2
    timeout = asyncio.timeout(timeout_seconds)
    try:
        async with timeout:
            await FastMail(config).send_message(message)
    except (ConnectionErrors, SMTPException, TimeoutError) as error:
        # fastapi-mail can replace a cancellation with the error of its QUIT command.
        timeout_message = f"The SMTP server did not answer within {timeout_seconds:g} seconds"
        raise MailError(timeout_message if timeout.expired() else str(error)) from error
