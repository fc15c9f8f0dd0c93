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
    try:
        async with asyncio.timeout(timeout_seconds):
            await FastMail(config).send_message(message)
    except TimeoutError as error:
        raise MailError(f"The SMTP server did not answer within {timeout_seconds:g} seconds") from error
    except (ConnectionErrors, SMTPException) as error:
        raise MailError(str(error)) from error
