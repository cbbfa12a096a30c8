from uuid import uuid4

import pytest

from tests.support import count_rows, count_statuses, get_error, send_all


async def update_account(api, user, **body):
    return await api.request("PATCH", "/account", user, json=body)


async def test_new_display_name_appears_on_existing_posts(api, author, post_id):
    await update_account(api, author, displayName="  Low \t B 🎸\n")

    assert (await api.list_posts(author))[0]["authorName"] == "Low B 🎸"


@pytest.mark.parametrize("name", ["", "  ", "\u200b", "\u3164", "a" * 41, "a\x07b", "a\u202eb"])
async def test_invalid_display_name_returns_422(api, member, name):
    response = await update_account(api, member, displayName=name)

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["displayName"])


async def test_account_update_cannot_change_role(api, member):
    response = await update_account(api, member, displayName="Tester", role="admin")

    assert response.json()["role"] == "member"


async def test_deletion_revokes_token(api, member):
    assert (await api.delete("/account", member)).status_code == 204

    assert (await api.get("/posts", member)).status_code == 401


async def test_deletion_removes_posts_likes_reports_and_blocks(
    api, database, member, author, post_id
):
    await api.publish_post(member)
    await api.post(f"/posts/{post_id}/like", member)
    await api.report_post(post_id, [member])
    await api.put(f"/account/blocks/{author.uid}", member)
    await api.put(f"/account/blocks/{member.uid}", author)
    tables = ("accounts", "auth_sessions", "posts", "likes", "reports", "blocks")
    assert [count_rows(database, table) for table in tables] == [2, 2, 2, 1, 1, 2]

    await api.delete("/account", member)

    assert [count_rows(database, table) for table in tables] == [1, 1, 1, 0, 0, 0]


async def test_deletions_racing_with_writes_leave_no_rows_and_no_5xx(api, database, factory):
    users = factory.create_users(6)
    post_ids = [factory.create_post(user) for user in users]
    requests = []
    for user in users:
        for other_user, other_post_id in zip(users, post_ids, strict=True):
            requests.append(api.post(f"/posts/{other_post_id}/like", user))
            requests.append(api.post(f"/posts/{other_post_id}/report", user))
            requests.append(api.put(f"/account/blocks/{other_user.uid}", user))
        requests += [api.publish_post(user), api.delete("/account", user)]

    responses = await send_all(requests)

    assert count_statuses(responses).keys() <= {200, 201, 204, 401, 403, 404}
    assert count_rows(database, "posts") == count_rows(database, "accounts") == 0


async def test_block_hides_author_from_blocker_only(api, factory, member, author, post_id):
    await api.put(f"/account/blocks/{author.uid}", member)

    assert await api.list_post_ids(member) == []
    assert await api.list_post_ids(factory.create_user()) == [post_id]


async def test_concurrent_blocks_list_member_once_with_name(api, member, author):
    path = f"/account/blocks/{author.uid}"

    responses = await send_all(api.put(path, member) for _ in range(10))

    assert count_statuses(responses) == {204: 10}
    expected = {"members": [{"uid": author.uid, "displayName": "Tester"}]}
    assert await api.get_json("/account/blocks", member) == expected


async def test_unblock_returns_author_to_feed(api, member, author, post_id):
    await api.put(f"/account/blocks/{author.uid}", member)

    await api.delete(f"/account/blocks/{author.uid}", member)

    assert await api.list_post_ids(member) == [post_id]


async def test_blocking_self_returns_403(api, member):
    response = await api.put(f"/account/blocks/{member.uid}", member)

    assert get_error(response) == (403, "cannot_block_self")


async def test_blocking_unknown_account_returns_404(api, member):
    response = await api.put(f"/account/blocks/{uuid4()}", member)

    assert get_error(response) == (404, "account_not_found")
