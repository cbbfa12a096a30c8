"""Periodic tasks: `celery -A antinode.worker worker --beat`. Both are safe to repeat."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.config import Settings
from antinode.database import open_standalone_session
from antinode.moderation.review_mail import send_review_mail
from antinode.retention import delete_expired_rows

settings = Settings()
app = Celery("antinode", broker=settings.celery_broker_url)


async def run_with_database(operation: Callable[[AsyncSession], Awaitable[int]]) -> int:
    async with open_standalone_session(settings) as database:
        return await operation(database)


@app.task
def purge_expired_rows() -> int:
    return asyncio.run(run_with_database(delete_expired_rows))


@app.task
def mail_admins_about_hidden_posts() -> int:
    return asyncio.run(run_with_database(lambda database: send_review_mail(database, settings)))


app.conf.beat_schedule = {
    "purge-expired-rows": {"task": purge_expired_rows.name, "schedule": timedelta(hours=1)},
    "mail-admins-about-hidden-posts": {
        "task": mail_admins_about_hidden_posts.name,
        "schedule": timedelta(minutes=15),
    },
}
