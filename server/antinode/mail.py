import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from antinode.config import Settings
from antinode.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

# For the whole SMTP exchange; below the app's 10 s request timeout.
SMTP_TIMEOUT_SECONDS = 8


async def send_mail(settings: Settings, recipients: list[str], subject: str, body: str) -> None:
    """Send a plain-text mail, or raise `mail_unavailable`."""
    sender_domain = parseaddr(settings.smtp_from)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = settings.smtp_from
    message["To"] = ", ".join(recipients)
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body, cte="quoted-printable")

    # True makes STARTTLS mandatory; None uses it when the server offers it.
    requires_start_tls = settings.smtp_username is not None and not settings.smtp_implicit_tls
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                recipients=recipients,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_implicit_tls,
                start_tls=True if requires_start_tls else None,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # Only the type is logged, because SMTP replies quote the recipient.
        logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from None
