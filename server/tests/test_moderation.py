from uuid import uuid4

import pytest

from antinode.clock import get_utc_now
from antinode.posts.models import Report
from tests.support import count_statuses, get_error, send_all

QUEUE_PATH = "/admin/reported-posts"


@pytest.fixture
async def reporters(api, factory, post_id):
    """The three members whose reports hid `post_id`."""
    users = factory.create_users(3)
    await api.report_post(post_id, users)
    return users


async def test_two_reports_leave_post_visible(api, factory, member, post_id):
    await api.report_post(post_id, [member, factory.create_user()])

    [post] = await api.list_posts(member)

    assert (post["reportCount"], post["reportedByMe"]) == (2, True)


async def test_three_simultaneous_reports_hide_post(api, factory, author):
    users = factory.create_users(3)

    for _ in range(10):
        await api.report_post(factory.create_post(author), users)

    assert await api.list_post_ids(author) == []


async def test_hidden_post_is_listed_for_review(api, admin, post_id, reporters):
    [post] = await api.list_posts(admin, QUEUE_PATH)

    assert (post["id"], post["status"], post["reportCount"]) == (post_id, "hidden", 3)


async def test_concurrent_reports_of_one_member_count_once(api, member, post_id):
    responses = await api.report_post(post_id, [member] * 10)

    expected = {"postId": post_id, "reportCount": 1, "status": "visible"}
    assert [response.json() for response in responses] == [expected] * 10


async def test_reporting_own_post_returns_403(api, author, post_id):
    [response] = await api.report_post(post_id, [author])

    assert get_error(response) == (403, "cannot_report_own_post")


async def test_concurrent_requests_file_twenty_reports_per_day(api, factory, member, author):
    paths = [f"/posts/{factory.create_post(author)}/report" for _ in range(35)]
    await send_all(api.post(path, member) for path in paths[:19])

    responses = await send_all(api.post(path, member) for path in paths[19:])

    assert count_statuses(responses) == {200: 1, 429: 15}


async def test_hidden_post_awaits_review_after_reporters_leave(api, admin, post_id, reporters):
    await send_all(api.delete("/account", user) for user in reporters)

    assert await api.list_post_ids(admin) == []
    assert await api.list_post_ids(admin, QUEUE_PATH) == [post_id]


async def test_queue_pages_hidden_posts_before_reported_posts(api, factory, admin, author):
    hidden_ids = [factory.create_post(author, hidden_at=get_utc_now()) for _ in range(22)]
    reported_ids = [factory.create_post(author) for _ in range(22)]
    factory.insert_rows(*(Report(post_id=id_, account_id=admin.uid) for id_ in reported_ids))
    factory.create_post(author)

    assert await api.list_post_ids(admin, QUEUE_PATH) == hidden_ids[::-1] + reported_ids[::-1]


async def test_remove_takes_post_out_of_feed_and_queue(api, admin, post_id, reporters):
    assert (await api.post(f"/admin/posts/{post_id}/remove", admin)).status_code == 204

    assert await api.list_post_ids(admin) == await api.list_post_ids(admin, QUEUE_PATH) == []


async def test_restore_moves_post_from_queue_to_feed(api, admin, post_id, reporters):
    await api.post(f"/admin/posts/{post_id}/restore", admin)

    assert await api.list_post_ids(admin) == [post_id]
    assert await api.list_post_ids(admin, QUEUE_PATH) == []


async def test_earlier_reporters_do_not_count_after_restore(api, admin, member, post_id, reporters):
    await api.post(f"/admin/posts/{post_id}/restore", admin)

    await api.report_post(post_id, [*reporters, member])

    assert (await api.list_posts(admin))[0]["reportCount"] == 1


async def test_three_new_reports_hide_restored_post(api, factory, admin, post_id, reporters):
    await api.post(f"/admin/posts/{post_id}/restore", admin)

    await api.report_post(post_id, factory.create_users(3))

    assert await api.list_post_ids(admin) == []


@pytest.mark.parametrize("action", ["remove", "restore"])
async def test_reviewing_unknown_post_returns_404(api, admin, action):
    response = await api.post(f"/admin/posts/{uuid4()}/{action}", admin)

    assert get_error(response) == (404, "post_not_found")


@pytest.mark.parametrize("path", ["/posts", "/posts/{}/like", "/posts/{}/report"])
async def test_suspended_member_cannot_write(api, admin, member, post_id, path):
    await api.put(f"/admin/suspensions/{member.uid}", admin)

    response = await api.post(path.format(post_id), member, json={"text": "Hello"})

    assert get_error(response) == (403, "account_suspended")


async def test_posts_leave_feed_for_duration_of_suspension(api, admin, author, post_id):
    await api.put(f"/admin/suspensions/{author.uid}", admin)
    assert await api.list_post_ids(admin) == []

    await api.delete(f"/admin/suspensions/{author.uid}", admin)
    assert await api.list_post_ids(admin) == [post_id]


async def test_suspension_is_shown_to_admins(api, admin, author, reporters):
    await api.put(f"/admin/suspensions/{author.uid}", admin)

    members = (await api.get_json("/admin/suspensions", admin))["members"]
    assert [member["uid"] for member in members] == [author.uid]
    assert (await api.list_posts(admin, QUEUE_PATH))[0]["isAuthorSuspended"] is True


async def test_suspension_survives_deleting_account(api, admin, member):
    await api.put(f"/admin/suspensions/{member.uid}", admin)
    await api.delete("/account", member)

    profile = await api.get_json("/account", await api.sign_in(member.email))

    assert profile["isSuspended"] is True


async def test_suspending_admin_returns_403(api, admin):
    response = await api.put(f"/admin/suspensions/{admin.uid}", admin)

    assert get_error(response) == (403, "cannot_suspend_admin")
