import pytest

from antinode.clock import get_utc_now
from tests.support import count_statuses, get_error, send_all


async def test_pages_list_posts_newest_first(api, factory, author):
    post_ids = [factory.create_post(author) for _ in range(45)]

    assert await api.list_post_ids(author) == post_ids[::-1]


async def test_posts_with_equal_timestamps_appear_once(api, factory, author):
    created_at = get_utc_now()
    post_ids = [factory.create_post(author, created_at=created_at) for _ in range(25)]

    assert sorted(await api.list_post_ids(author)) == sorted(post_ids)


async def test_full_last_page_has_no_cursor(api, factory, author):
    for _ in range(20):
        factory.create_post(author)

    page = await api.get_json("/posts", author)

    assert (len(page["posts"]), page["nextCursor"]) == (20, None)


async def test_cursor_is_unaffected_by_new_and_deleted_posts(api, factory, author):
    post_ids = [factory.create_post(author) for _ in range(22)]
    first_page = await api.get_json("/posts", author)
    await api.delete(f"/posts/{first_page['posts'][-1]['id']}", author)
    await send_all(api.publish_post(author) for _ in range(3))

    next_page = await api.get_json("/posts", author, cursor=first_page["nextCursor"])

    assert [post["id"] for post in next_page["posts"]] == [post_ids[1], post_ids[0]]


@pytest.mark.parametrize("cursor", ["x", "null", "\0", "é", "f" * 34, "A" * 500], ids=len)
async def test_malformed_cursor_returns_422(api, member, cursor):
    response = await api.get("/posts", member, params={"cursor": cursor})

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["cursor"])


async def test_feed_does_not_contain_author_address(api, member, author, post_id):
    body = (await api.get("/posts", member)).text

    assert post_id in body
    assert author.email not in body


async def test_concurrent_likes_count_each_member_once(api, factory, author, post_id):
    users = factory.create_users(8)

    responses = await send_all(api.post(f"/posts/{post_id}/like", user) for user in users * 3)

    assert count_statuses(responses) == {200: 24}
    assert (await api.list_posts(author))[0]["likeCount"] == 8


async def test_liked_by_me_is_true_only_for_liker(api, member, author, post_id):
    await api.post(f"/posts/{post_id}/like", member)

    assert (await api.list_posts(member))[0]["likedByMe"] is True
    assert (await api.list_posts(author))[0]["likedByMe"] is False


async def test_unlike_removes_only_own_like(api, member, author, post_id):
    await send_all(api.post(f"/posts/{post_id}/like", user) for user in (member, author))

    response = await api.delete(f"/posts/{post_id}/like", member)

    assert response.json() == {"likeCount": 1, "likedByMe": False}


async def test_liking_hidden_post_returns_404(api, factory, member, author):
    post_id = factory.create_post(author, hidden_at=get_utc_now())

    assert get_error(await api.post(f"/posts/{post_id}/like", member)) == (404, "post_not_found")


async def test_likes_racing_with_post_deletion_return_200_or_404(api, factory, author, post_id):
    requests = [api.post(f"/posts/{post_id}/like", user) for user in factory.create_users(16)]
    requests.insert(8, api.delete(f"/posts/{post_id}", author))

    assert count_statuses(await send_all(requests)).keys() - {200, 404} == {204}
