from uuid import uuid4

import pytest

from tests.support import advance_time, count_rows, count_statuses, get_error, send_all


async def publish_posts(api, user, count, **fields):
    return await send_all(api.publish_post(user, **fields) for _ in range(count))


async def test_created_post_equals_its_feed_entry(api, member):
    response = await api.publish_post(member, toneId="solfeggio-528", toneHz=528)

    assert response.status_code == 201
    assert await api.list_posts(member) == [response.json()]
    assert response.json() | {"id": None, "createdAt": None} == {
        "id": None,
        "authorUid": member.uid,
        "authorName": "Tester",
        "text": "A calm session.",
        "toneId": "solfeggio-528",
        "toneHz": 528,
        "toneWaveform": None,
        "likeCount": 0,
        "likedByMe": False,
        "reportCount": 0,
        "reportedByMe": False,
        "status": "visible",
        "createdAt": None,
    }


async def test_custom_tone_keeps_frequency_and_waveform(api, member):
    post = (await api.publish_post(member, toneHz=19_999.9, toneWaveform="square")).json()

    assert (post["toneId"], post["toneHz"], post["toneWaveform"]) == (None, 19_999.9, "square")


@pytest.mark.parametrize(
    "text",
    ["a", "🎵" * 1000, "\U0001fae8", "one\n\n two", "'; DROP TABLE posts; -- <b>%s :x</b>"],
    ids=["one letter", "1000 emoji", "recent emoji", "line breaks", "markup"],
)
async def test_text_is_trimmed_and_otherwise_unchanged(api, member, text):
    response = await api.publish_post(member, text=f"\ufeff \n{text}\u00a0\t")

    assert response.json()["text"] == text


@pytest.mark.parametrize(
    "text",
    ["", " \n", "\u200b\u200d", "\u3164", "\u2800", "\ufe0f", "a" * 1001],
    ids=lambda text: ascii(text[:3]),
)
async def test_blank_or_long_text_returns_422(api, member, text):
    response = await api.publish_post(member, text=text)

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["text"])


@pytest.mark.parametrize(
    "tone",
    [
        {"toneId": "unknown"},
        {"toneHz": 19.9},
        {"toneHz": 20_000.1},
        {"toneHz": 440, "toneWaveform": "sawtooth"},
        {"toneWaveform": "sine"},
    ],
    ids=str,
)
async def test_invalid_tone_returns_422(api, member, tone):
    assert get_error(await api.publish_post(member, **tone)) == (422, "validation_failed")


async def test_concurrent_retries_create_one_post(api, database, member):
    responses = await publish_posts(api, member, 15, requestId="retry-1")

    assert count_statuses(responses) == {201: 15}
    assert len({response.json()["id"] for response in responses}) == 1
    assert count_rows(database, "posts") == 1


async def test_request_id_is_scoped_to_author(api, member, author):
    await api.publish_post(author, requestId="same")

    assert (await api.publish_post(member, requestId="same")).json()["authorUid"] == member.uid


async def test_retry_succeeds_when_limit_is_reached(api, member):
    first = await api.publish_post(member, requestId="retry-1")
    await publish_posts(api, member, 9)

    assert (await api.publish_post(member, requestId="retry-1")).json() == first.json()


async def test_concurrent_requests_create_ten_posts_per_hour(api, database, member):
    assert count_statuses(await publish_posts(api, member, 30)) == {201: 10, 429: 20}
    assert count_rows(database, "posts") == 10


async def test_post_is_accepted_after_retry_after(api, database, member):
    await publish_posts(api, member, 10)
    advance_time(database, minutes=45)
    refusal = await api.publish_post(member)
    retry_after_seconds = int(refusal.headers["Retry-After"])

    advance_time(database, seconds=retry_after_seconds)

    assert retry_after_seconds == refusal.json()["retryAfterSeconds"] <= 15 * 60
    assert (await api.publish_post(member)).status_code == 201


async def test_limit_survives_deleting_posts(api, member):
    for response in await publish_posts(api, member, 10):
        await api.delete(f"/posts/{response.json()['id']}", member)

    assert (await api.publish_post(member)).status_code == 429


async def test_limit_survives_deleting_account(api, member):
    await publish_posts(api, member, 10)
    await api.delete("/account", member)

    assert (await api.publish_post(await api.sign_in(member.email))).status_code == 429


async def test_author_deletes_post(api, author, post_id):
    assert (await api.delete(f"/posts/{post_id}", author)).status_code == 204
    assert await api.list_post_ids(author) == []


async def test_admin_deletes_post(api, admin, post_id):
    assert (await api.delete(f"/posts/{post_id}", admin)).status_code == 204


async def test_other_member_cannot_delete_post(api, member, post_id):
    assert get_error(await api.delete(f"/posts/{post_id}", member)) == (403, "access_denied")
    assert await api.list_post_ids(member) == [post_id]


async def test_deleting_unknown_post_returns_404(api, member):
    assert get_error(await api.delete(f"/posts/{uuid4()}", member)) == (404, "post_not_found")
