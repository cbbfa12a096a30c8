"""Sample accounts and posts for the development database."""

from datetime import timedelta
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Role
from antinode.accounts.service import find_account_by_email
from antinode.clock import get_utc_now
from antinode.config import DatabaseSettings
from antinode.database import open_standalone_session
from antinode.posts.models import Like, Post, Report
from antinode.posts.reports import REPORT_COUNT_TO_HIDE
from antinode.usage.models import UsageCounter

MEMBER_EMAIL = "member@example.com"
ADMIN_EMAIL = "admin@example.com"

# The local part of each address, with its nickname.
NICKNAMES = {
    "member": "Sample Member",
    "admin": "Sample Admin",
    "bowl": "singing_bowl",
    "bass": "low_b_string",
    "fork": "tuning_fork",
    "drone": "slow_drone",
}


class SamplePost(NamedTuple):
    author: str
    age_hours: float
    text: str
    like_count: int = 0
    report_count: int = 0
    tone_id: str | None = None
    tone_hz: float | None = None
    tone_waveform: str | None = None


SAMPLE_POSTS = (
    SamplePost(
        "bowl", 0.3, "Twenty quiet minutes under my largest bowl.", 4, 0, "solfeggio-528", 528
    ),
    SamplePost("bass", 2, "The hum in our rehearsal room was the fridge: 50 Hz, plain as day.", 3),
    SamplePost("drone", 5, "A soft drone to practise scales over.", 2, 0, None, 146.8, "triangle"),
    SamplePost("fork", 9, "Cheap followers for sale, message me.", 0, 3),
    SamplePost("member", 26, "Seven days of box breathing before bed. The streak helps.", 5),
    SamplePost("fork", 31, "Tuned the whole guitar to this one tonight.", 1, 0, "mood-432", 432),
    SamplePost("drone", 55, "Anyone who tunes by ear is wasting their time.", 0, 1),
    SamplePost("bowl", 80, "How I open every sound bath.", 3, 0, "solfeggio-396", 396),
    SamplePost("bass", 130, "Low B finally reads steady on the five-string.", 2),
    SamplePost("member", 200, "My favorite for slow mornings.", 1, 0, "solfeggio-528", 528),
)


async def add_sample_post(
    database: AsyncSession, accounts: dict[str, Account], sample: SamplePost
) -> None:
    created_at = get_utc_now() - timedelta(hours=sample.age_hours)
    post = Post(
        author_id=accounts[sample.author].id,
        text=sample.text,
        tone_id=sample.tone_id,
        tone_hz=sample.tone_hz,
        tone_waveform=sample.tone_waveform,
        created_at=created_at,
        hidden_at=created_at if sample.report_count >= REPORT_COUNT_TO_HIDE else None,
    )
    database.add(post)
    await database.flush()
    readers = [account for name, account in reversed(accounts.items()) if name != sample.author]
    for reader in readers[: sample.like_count]:
        database.add(Like(post_id=post.id, account_id=reader.id))
    for reader in readers[: sample.report_count]:
        database.add(Report(post_id=post.id, account_id=reader.id))


async def add_sample_usage(database: AsyncSession) -> None:
    for age_days in range(30):
        day = get_utc_now().date() - timedelta(days=age_days)
        open_count = 40 - age_days + age_days * 5 % 7
        await database.merge(
            UsageCounter(day=day, event="open", tone_id="", event_count=open_count)
        )


async def seed_database(settings: DatabaseSettings) -> None:
    """Add each sample account that is missing, with its posts. Existing rows stay as they are."""
    async with open_standalone_session(settings) as database:
        accounts: dict[str, Account] = {}
        new_names = set()
        for name, nickname in NICKNAMES.items():
            email = f"{name}@example.com"
            account = await find_account_by_email(database, email)
            if account is None:
                role = Role.ADMIN if email == ADMIN_EMAIL else Role.MEMBER
                account = Account(email=email, display_name=nickname, role=role.value)
                database.add(account)
                new_names.add(name)
            accounts[name] = account
        await database.flush()

        for sample in SAMPLE_POSTS:
            if sample.author in new_names:
                await add_sample_post(database, accounts, sample)
        if new_names == set(NICKNAMES):
            await add_sample_usage(database)
        await database.commit()
