import asyncio
import importlib
from concurrent.futures import ThreadPoolExecutor

import pytest

from antinode.clock import get_utc_now
from antinode.errors import ApiError
from antinode_dev.processes import find_free_port
from tests.support import advance_time, count_rows


@pytest.fixture
def worker(setting_values, monkeypatch):
    for name, value in setting_values.items():
        monkeypatch.setenv(name.upper(), value)
    return importlib.import_module("antinode.worker")


@pytest.fixture
def hidden_post_id(factory, author):
    return factory.create_post(author, hidden_at=get_utc_now())


def test_both_tasks_are_scheduled(worker):
    scheduled_tasks = {entry["task"] for entry in worker.app.conf.beat_schedule.values()}

    assert scheduled_tasks == {name for name in worker.app.tasks if name.startswith("antinode")}
    assert len(scheduled_tasks) == 2


async def test_purge_deletes_only_expired_rows(worker, api, database, member):
    await api.receive_code()
    advance_time(database, minutes=10)

    await asyncio.to_thread(worker.purge_expired_rows)

    tables = ("sign_in_codes", "rate_limit_events", "auth_sessions")
    # The resend interval has expired; the two hourly limits and the session have not.
    assert [count_rows(database, table) for table in tables] == [0, 2, 1]


def test_second_purge_deletes_nothing(worker, database, member):
    advance_time(database, days=1)

    assert [worker.purge_expired_rows(), worker.purge_expired_rows()] == [1, 0]


def test_concurrent_runs_mail_each_admin_once(worker, factory, mailbox, admin, hidden_post_id):
    other_admin = factory.create_user(role="admin")

    with ThreadPoolExecutor() as executor:
        runs = [executor.submit(worker.mail_admins_about_hidden_posts) for _ in range(4)]

    assert sorted(run.result() for run in runs) == [0, 0, 0, 1]
    assert sorted(mail.recipient for mail in mailbox) == sorted([admin.email, other_admin.email])


def test_no_mail_is_sent_without_hidden_posts(worker, mailbox, admin, post_id):
    worker.mail_admins_about_hidden_posts()

    assert mailbox == []


def test_failed_mail_is_sent_by_next_run(worker, monkeypatch, mailbox, admin, hidden_post_id):
    with monkeypatch.context() as patch:
        patch.setattr(worker.settings, "smtp_port", find_free_port())
        with pytest.raises(ApiError):
            worker.mail_admins_about_hidden_posts()

    worker.mail_admins_about_hidden_posts()

    assert [mail.recipient for mail in mailbox] == [admin.email]


async def test_post_hidden_again_after_restore_is_mailed_again(
    worker, api, factory, admin, hidden_post_id
):
    await asyncio.to_thread(worker.mail_admins_about_hidden_posts)
    await api.post(f"/admin/posts/{hidden_post_id}/restore", admin)
    await api.report_post(hidden_post_id, factory.create_users(3))

    await asyncio.to_thread(worker.mail_admins_about_hidden_posts)

    assert len(api.mailbox) == 2
