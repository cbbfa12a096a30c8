import asyncio
import itertools
import json
from collections import Counter
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import pytest
from psycopg import sql
from sqlmodel import Session
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from antinode.accounts.models import Account
from antinode.auth.models import AuthSession
from antinode.auth.tokens import encode_token
from antinode.clock import get_utc_now
from antinode.posts.models import Post

ALLOWED_ORIGIN = "http://localhost:8081"
EMAIL = "someone@example.com"


@dataclass
class User:
    uid: str
    email: str
    token: str


class Factory:
    """Inserts rows directly, so that a test's setup uses none of its rate limits."""

    def __init__(self, engine, settings):
        self.engine = engine
        self.settings = settings

    def insert_rows(self, *rows):
        with Session(self.engine, expire_on_commit=False) as session:
            for row in rows:
                session.add(row)
                session.flush()
            session.commit()

    def create_user(self, **fields):
        defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Tester"}
        account = Account(**defaults | fields)
        session = AuthSession(account_id=account.id, expires_at=get_utc_now() + timedelta(days=1))
        self.insert_rows(account, session)
        return User(str(account.id), account.email, encode_token(self.settings, session))

    def create_users(self, count):
        return [self.create_user() for _ in range(count)]

    def create_post(self, author, **fields):
        post = Post(author_id=author.uid, text="A calm session.", **fields)
        self.insert_rows(post)
        return str(post.id)


class Api:
    """Sends each request to the next worker, so every test also checks that they share state."""

    def __init__(self, client, worker_urls, mailbox):
        self.client = client
        self.worker_urls = itertools.cycle(worker_urls)
        self.mailbox = mailbox

    async def request(self, method, path, user=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {user.token}"} if user else {}
        url = next(self.worker_urls) + path
        headers = authorization | (headers or {})
        return await self.client.request(method, url, headers=headers, **options)

    async def get(self, path, user=None, **options):
        return await self.request("GET", path, user, **options)

    async def post(self, path, user=None, **options):
        return await self.request("POST", path, user, **options)

    async def put(self, path, user):
        return await self.request("PUT", path, user)

    async def delete(self, path, user):
        return await self.request("DELETE", path, user)

    async def get_json(self, path, user, **params):
        return (await self.get(path, user, params=params)).raise_for_status().json()

    async def list_posts(self, user, path="/posts"):
        """Return the posts of every page."""
        page = await self.get_json(path, user)
        posts = page["posts"]
        while page["nextCursor"]:
            page = await self.get_json(path, user, cursor=page["nextCursor"])
            posts += page["posts"]
        return posts

    async def list_post_ids(self, user, path="/posts"):
        return [post["id"] for post in await self.list_posts(user, path)]

    async def publish_post(self, user, **fields):
        return await self.post("/posts", user, json={"text": "A calm session."} | fields)

    async def report_post(self, post_id, reporters):
        return await send_all(self.post(f"/posts/{post_id}/report", user) for user in reporters)

    async def request_code(self, email=EMAIL, ip_address="127.0.0.1"):
        headers = {"X-Forwarded-For": ip_address}
        return await self.post("/auth/code", json={"email": email}, headers=headers)

    async def receive_code(self, email=EMAIL):
        (await self.request_code(email)).raise_for_status()
        return self.mailbox[-1].code

    async def verify_code(self, code, email=EMAIL):
        return await self.post("/auth/verify", json={"email": email, "code": code})

    async def sign_in(self, email=EMAIL):
        response = await self.verify_code(await self.receive_code(email), email)
        body = response.raise_for_status().json()
        return User(body["profile"]["uid"], email, body["token"])

    @asynccontextmanager
    async def open_socket(self, user=None):
        url = next(self.worker_urls).replace("http", "ws") + "/posts/live"
        async with connect(url, proxy=None) as socket:
            if user:
                await socket.send(json.dumps({"token": user.token}))
            yield socket


async def send_all(requests):
    """Send `requests` concurrently."""
    return await asyncio.gather(*requests)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def get_error(response):
    return response.status_code, response.json()["code"]


def count_rows(database, table):
    statement = sql.SQL("SELECT count(*) FROM {}").format(sql.Identifier(table))
    return database.execute(statement).fetchone()[0]


def advance_time(database, **duration):
    """Bring every stored expiry closer, as if `duration` had passed."""
    for table in ("sign_in_codes", "rate_limit_events", "auth_sessions"):
        statement = sql.SQL("UPDATE {} SET expires_at = expires_at - %s")
        database.execute(statement.format(sql.Identifier(table)), [timedelta(**duration)])


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), 20))


async def receive_close_code(socket):
    """Fail if the socket receives another event before it closes."""
    with pytest.raises(ConnectionClosed):
        await receive_event(socket)
    return socket.close_code
