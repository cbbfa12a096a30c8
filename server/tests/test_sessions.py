import json
import re
from dataclasses import replace
from uuid import uuid4

import jwt
import pytest

from antinode.api import render_openapi
from tests.support import advance_time, get_error

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/usage", "/health"}
PROTECTED_ROUTES = [
    (method.upper(), path)
    for path, operations in json.loads(render_openapi())["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
ADMIN_ROUTES = [(method, path) for method, path in PROTECTED_ROUTES if path.startswith("/admin")]


def fill_path_parameters(path):
    return re.sub(r"{\w+}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_returns_401_without_token(api, method, path):
    response = await api.request(method, fill_path_parameters(path))

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), ADMIN_ROUTES)
async def test_admin_route_returns_403_for_member(api, member, method, path):
    response = await api.request(method, fill_path_parameters(path), member)

    assert get_error(response) == (403, "access_denied")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_not_signed_with_secret_returns_401(api, member, key, algorithm):
    claims = jwt.decode(member.token, options={"verify_signature": False})

    response = await api.get("/account", replace(member, token=jwt.encode(claims, key, algorithm)))

    assert response.status_code == 401


async def test_expired_session_returns_401(api, database):
    user = await api.sign_in()
    advance_time(database, days=180)

    assert (await api.get("/account", user)).status_code == 401


async def test_sign_out_revokes_only_its_own_token(api, member):
    other_device = await api.sign_in(member.email)

    assert (await api.post("/auth/sign-out", member)).status_code == 204

    assert (await api.get("/account", member)).status_code == 401
    assert (await api.get("/account", other_device)).status_code == 200
