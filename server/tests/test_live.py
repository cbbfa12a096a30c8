import asyncio
import json
from types import SimpleNamespace

import pytest

from antinode.live import routes
from antinode.live.schemas import CloseCode
from antinode.live.subscription import MAX_PENDING_MESSAGES, Subscription
from tests.support import receive_close_code, receive_event


@pytest.fixture
async def socket(api, member, admin):
    """A socket of `member` that has already received an event, and so is authenticated."""
    async with api.open_socket(member) as connection:
        await api.publish_post(admin)
        await receive_event(connection)
        yield connection


async def test_sockets_on_both_workers_receive_created_post(api, member, author):
    async with api.open_socket(member) as first, api.open_socket(member) as second:
        post_id = (await api.publish_post(author)).json()["id"]

        expected = {"type": "created", "postId": post_id}
        assert await receive_event(first) == await receive_event(second) == expected


async def test_event_between_connection_and_authentication_is_delivered(api, member, author):
    async with api.open_socket() as socket:
        post_id = (await api.publish_post(author)).json()["id"]
        await socket.send(json.dumps({"token": member.token}))

        assert (await receive_event(socket))["postId"] == post_id


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "not JSON", b"binary"])
async def test_invalid_first_message_closes_socket_without_events(api, author, message):
    async with api.open_socket() as socket:
        await api.publish_post(author)
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_deleted_post_is_announced(api, author, post_id, socket):
    await api.delete(f"/posts/{post_id}", author)

    assert await receive_event(socket) == {"type": "removed", "postId": post_id}


async def test_hidden_post_is_announced(api, factory, post_id, socket):
    await api.report_post(post_id, factory.create_users(3))

    assert await receive_event(socket) == {"type": "removed", "postId": post_id}


async def test_posts_of_deleted_account_are_announced(api, factory, author, post_id, socket):
    newer_post_id = factory.create_post(author)

    await api.delete("/account", author)

    assert await receive_event(socket) == {"type": "removed", "postId": newer_post_id}
    assert await receive_event(socket) == {"type": "removed", "postId": post_id}


async def test_posts_of_suspended_account_are_announced(api, admin, author, post_id, socket):
    await api.put(f"/admin/suspensions/{author.uid}", admin)

    assert await receive_event(socket) == {"type": "removed", "postId": post_id}


async def test_post_of_blocked_author_is_not_announced(api, member, admin, author, socket):
    await api.put(f"/account/blocks/{author.uid}", member)
    await api.publish_post(author)

    next_post_id = (await api.publish_post(admin)).json()["id"]

    assert (await receive_event(socket))["postId"] == next_post_id


async def test_retried_post_is_announced_once(api, author, socket):
    first, _, second = [await api.publish_post(author, requestId=key) for key in "aab"]

    assert (await receive_event(socket))["postId"] == first.json()["id"]
    assert (await receive_event(socket))["postId"] == second.json()["id"]


async def test_signed_out_socket_is_closed_in_place_of_next_event(api, member, author, socket):
    await api.post("/auth/sign-out", member)

    await api.publish_post(author)

    assert await receive_close_code(socket) == 4401


async def test_silent_client_times_out_with_4408(monkeypatch):
    monkeypatch.setattr(routes, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    silent_socket = SimpleNamespace(app=SimpleNamespace(state=None), receive=asyncio.Event().wait)

    assert await routes.authenticate_socket(silent_socket, Subscription()) == 4408


def test_outbox_of_slow_client_ends_at_its_limit():
    subscription = Subscription()

    for _ in range(MAX_PENDING_MESSAGES * 2):
        subscription.enqueue_message("{}")

    items = [subscription.outbox.get_nowait() for _ in range(subscription.outbox.qsize())]
    assert items == ["{}"] * MAX_PENDING_MESSAGES + [CloseCode.TRY_AGAIN]
