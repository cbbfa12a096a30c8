import pytest

from tests.support import ALLOWED_ORIGIN, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "body",
    [
        rb'{"text": "a\u0000b"}',
        rb'{"text": "a\ud800b"}',
        rb'{"text": "a", "toneHz": NaN}',
        rb'{"text": "a", "toneHz": 1e999}',
        rb'{"text": "a", "toneId": "\ud800"}',
        rb'{"text": NaN}',
        b'{"text": "\xff"}',
        b'{"text": ',
        b"[" * 5000,
        b"",
    ],
    ids=lambda body: ascii(body[:32]),
)
async def test_malformed_body_returns_422(api, member, body):
    response = await api.post("/posts", member, content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "body",
    [
        rb'{"email": "\ud800@example.com", "code": "123456"}',
        rb'{"email": "a@example.com", "code": "\ud800"}',
    ],
)
async def test_lone_surrogate_in_sign_in_returns_422(api, body):
    response = await api.post("/auth/verify", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_body_of_16_kib_is_accepted(api, member):
    body = b'{"text": "a"}'.ljust(16_384)

    assert (await api.post("/posts", member, content=body, headers=JSON_HEADERS)).status_code == 201


async def test_body_over_16_kib_returns_413(api, member):
    response = await api.post("/posts", member, content=b" " * 16_385, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_chunked_body_over_16_kib_returns_413(api, member):
    async def generate_chunks():
        for _ in range(17):
            yield b" " * 1024

    response = await api.post("/posts", member, content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_unknown_route_returns_error_code(api):
    assert get_error(await api.get("/unknown")) == (404, "route_not_found")


async def test_failed_commit_is_not_reported_as_success(api, database, member):
    database.execute(
        "ALTER TABLE posts ADD CONSTRAINT unique_text UNIQUE (text) DEFERRABLE INITIALLY DEFERRED"
    )
    try:
        await api.publish_post(member)
        response = await api.publish_post(member)
    finally:
        database.execute("ALTER TABLE posts DROP CONSTRAINT unique_text")

    assert get_error(response) == (500, "internal_error")


async def test_allowed_origin_can_read_retry_after(api):
    await api.request_code()

    response = await api.post(
        "/auth/code", json={"email": api.mailbox[0].recipient}, headers={"Origin": ALLOWED_ORIGIN}
    )

    assert "Retry-After" in response.headers
    assert response.headers["Access-Control-Allow-Origin"] == ALLOWED_ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(
    ("origin", "expected_status"), [(ALLOWED_ORIGIN, 200), ("https://example.com", 400)]
)
async def test_preflight_succeeds_only_for_allowed_origin(api, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PATCH",
        "Access-Control-Request-Headers": "authorization, content-type",
    }

    response = await api.request("OPTIONS", "/account", headers=headers)

    assert response.status_code == expected_status


async def test_response_forbids_caching(api, member):
    response = await api.get("/account", member)

    assert response.headers["Cache-Control"] == "no-store"
