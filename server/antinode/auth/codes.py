"""Issues and redeems one-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.auth.mail_templates import SIGN_IN_TEMPLATES
from antinode.auth.models import SignInCode
from antinode.auth.schemas import Language, SignInCodeReceipt
from antinode.clock import get_utc_now
from antinode.config import Settings
from antinode.digests import compute_digest
from antinode.errors import ApiError, ErrorCode
from antinode.mail import send_mail
from antinode.rate_limits import service as rate_limits
from antinode.rate_limits.models import RateLimitEvent
from antinode.rate_limits.service import DAY, HOUR, Quota, build_quota

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5
MAX_FAILURES_PER_DAY = 20
MAX_MAILS_PER_HOUR = 5


def compute_email_digest(settings: Settings, email: str) -> str:
    return compute_digest(settings, "sign-in-address", email)


def compute_code_digest(settings: Settings, email: str, code: str) -> str:
    return compute_digest(settings, "sign-in-code", f"{email} {code}")


def build_address_quotas(settings: Settings, email: str) -> list[Quota]:
    resend_interval = timedelta(seconds=settings.sign_in_resend_seconds)
    return [
        build_quota(settings, "resend", email, 1, resend_interval),
        build_quota(settings, "mails-per-address", email, MAX_MAILS_PER_HOUR, HOUR),
    ]


async def send_sign_in_code(
    database: AsyncSession, settings: Settings, email: str, language: Language, client_network: str
) -> SignInCodeReceipt:
    address_quotas = build_address_quotas(settings, email)
    network_quota = build_quota(
        settings, "mails-per-ip", client_network, settings.sign_in_mails_per_ip_per_hour, HOUR
    )
    await rate_limits.lock_quotas(database, network_quota, *address_quotas)
    await rate_limits.check_quotas(database, network_quota, *address_quotas)
    rate_limits.record_event(database, network_quota)
    event_ids = [rate_limits.record_event(database, quota).id for quota in address_quotas]
    wait_seconds = await rate_limits.get_wait_seconds(database, network_quota, *address_quotas)

    code = f"{secrets.randbelow(1_000_000):06d}"
    stored_code = SignInCode(
        email_digest=compute_email_digest(settings, email),
        code_digest=compute_code_digest(settings, email, code),
        expires_at=get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    database.add(stored_code)
    # Committing first keeps a slow SMTP server from holding locks and a pooled connection.
    await database.commit()

    template = SIGN_IN_TEMPLATES[language]
    body = template.render_body(code, CODE_LIFETIME_MINUTES)
    try:
        await send_mail(settings, [email], template.subject, body)
    except ApiError:
        # The address can retry at once, and its previous code is the newest again.
        await database.exec(delete(SignInCode).where(col(SignInCode.id) == stored_code.id))
        await database.exec(delete(RateLimitEvent).where(col(RateLimitEvent.id).in_(event_ids)))
        await database.commit()
        raise
    return SignInCodeReceipt(
        resend_after_seconds=wait_seconds, expires_in_seconds=CODE_LIFETIME_MINUTES * 60
    )


async def redeem_sign_in_code(
    database: AsyncSession, settings: Settings, email: str, code: str
) -> None:
    """Delete the address's codes if `code` is valid, or raise `invalid_code`.

    On success the caller commits, and holds the address's lock until then.
    """
    failure_quota = build_quota(settings, "sign-in-failures", email, MAX_FAILURES_PER_DAY, DAY)
    await rate_limits.lock_quotas(database, failure_quota)
    await rate_limits.check_quotas(database, failure_quota)

    is_for_address = col(SignInCode.email_digest) == compute_email_digest(settings, email)
    result = await database.exec(
        select(SignInCode)
        .where(is_for_address, SignInCode.expires_at > get_utc_now())
        .order_by(col(SignInCode.expires_at).desc())
        .limit(1)
        .with_for_update()
    )
    stored_code = result.first()
    # A guess that cannot succeed is not counted, so locking an address out requires mailing it.
    if stored_code is None or stored_code.failure_count >= MAX_FAILURES_PER_CODE:
        raise ApiError(ErrorCode.INVALID_CODE)

    if not hmac.compare_digest(stored_code.code_digest, compute_code_digest(settings, email, code)):
        stored_code.failure_count += 1
        rate_limits.record_event(database, failure_quota)
        await database.commit()
        raise ApiError(ErrorCode.INVALID_CODE)

    await database.exec(delete(SignInCode).where(is_for_address))
