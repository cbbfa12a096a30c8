import re

import pytest

from tests.support import EMAIL, advance_time, count_rows, get_error, get_wrong_code


async def test_mailed_code_signs_in_as_new_member(api):
    body = (await api.verify_code(await api.receive_code())).json()

    assert body["isNewAccount"] is True
    assert body["profile"]["role"] == "member"
    response = await api.get("/account", headers={"Authorization": f"Bearer {body['token']}"})
    assert response.json() == body["profile"]


async def test_second_sign_in_returns_existing_account(api, member):
    body = (await api.verify_code(await api.receive_code(member.email), member.email)).json()

    assert (body["isNewAccount"], body["profile"]["uid"]) == (False, member.uid)


async def test_code_request_creates_no_account(api, database):
    await api.receive_code()

    assert count_rows(database, "accounts") == 0


async def test_code_request_does_not_reveal_whether_account_exists(api, member):
    known = await api.request_code(member.email)
    unknown = await api.request_code()

    assert known.json() == unknown.json() == {"resendAfterSeconds": 60, "expiresInSeconds": 600}


async def test_display_name_is_not_taken_from_address(api):
    profile = await api.get_json("/account", await api.sign_in())

    assert "someone" not in profile["displayName"].lower()


async def test_address_is_trimmed_and_lowercased(api):
    code = await api.receive_code("  SomeOne@Example.COM\n")

    response = await api.verify_code(code, "SOMEONE@example.com ")

    assert response.json()["profile"]["email"] == api.mailbox[0].recipient == EMAIL


async def test_international_domain_is_mailed_in_ascii(api):
    await api.receive_code("someone@bücher.example.com")

    assert api.mailbox[0].recipient == "someone@xn--bcher-kva.example.com"


@pytest.mark.parametrize(
    "email",
    [
        "someone",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "Name <a@example.com>",
        "=?utf-8?q?b?=@example.com",
        "a\0@example.com",
        f"{'a' * 250}@example.com",
    ],
    ids=lambda email: email[:30].replace("\0", ""),
)
async def test_malformed_address_returns_422_and_sends_nothing(api, email):
    response = await api.request_code(email)

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["email"])
    assert api.mailbox == []


async def test_code_is_accepted_with_spaces(api):
    code = await api.receive_code()

    assert (await api.verify_code(f" {code[:3]} {code[3:]}\n")).status_code == 200


async def test_wrong_expired_and_unknown_codes_get_same_response(api, database):
    code = await api.receive_code()
    wrong = await api.verify_code(get_wrong_code(code))
    unknown = await api.verify_code(code, "other@example.com")
    advance_time(database, minutes=10)
    expired = await api.verify_code(code)

    assert get_error(wrong) == get_error(unknown) == get_error(expired) == (400, "invalid_code")
    assert wrong.json() == unknown.json() == expired.json()


async def test_code_is_valid_after_nine_minutes(api, database):
    code = await api.receive_code()
    advance_time(database, minutes=9)

    assert (await api.verify_code(code)).status_code == 200


async def test_new_code_replaces_previous_code(api, database):
    previous_code = await api.receive_code()
    advance_time(database, minutes=1)
    code = await api.receive_code()

    assert (await api.verify_code(previous_code)).status_code == 400
    assert (await api.verify_code(code)).status_code == 200


async def test_database_holds_neither_code_nor_pending_address(api, database):
    code = await api.receive_code()

    rows = database.execute("SELECT * FROM sign_in_codes, rate_limit_events").fetchall()

    assert code not in {str(value) for row in rows for value in row}
    assert "someone" not in repr(rows)


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "within 10 minutes"),
        ("es", "iniciar sesión"),
        ("fr", "demandé"),
        ("pt", "você não"),
        ("ht", "yon sèl fwa"),
        ("sw", "dakika 10"),
    ],
)
async def test_mail_is_written_in_requested_language(api, language, expected_text):
    await api.post("/auth/code", json={"email": EMAIL, "language": language})

    assert expected_text in api.mailbox[0].body
    assert (await api.verify_code(api.mailbox[0].code)).status_code == 200


async def test_logs_hold_no_code_token_or_address(api, log_paths):
    user = await api.sign_in()
    async with api.open_socket(user):
        await api.publish_post(user)

    log_text = "".join(path.read_text() for path in log_paths)

    assert "/auth/verify" in log_text
    for secret in (api.mailbox[0].code, user.token, user.email):
        assert not re.search(rf"\b{re.escape(secret)}\b", log_text)


async def test_logs_hold_no_client_ip_address(api, member, log_paths):
    async with api.open_socket(member):
        await api.post("/usage", json={"event": "open"})

    lines = [line for path in log_paths for line in path.read_text().splitlines()]

    request_lines = [line for line in lines if "/usage" in line or "/posts/live" in line]
    assert len(request_lines) >= 2
    assert [line for line in request_lines if "127.0.0.1" in line] == []
