from tests.support import advance_time, count_statuses, get_error, get_wrong_code, send_all


async def guess_wrong_codes(api, code, count):
    return await send_all(api.verify_code(get_wrong_code(code)) for _ in range(count))


async def test_concurrent_verifications_accept_code_once(api, factory):
    # One round can miss the race, for example while the workers open their connections.
    for user in factory.create_users(5):
        code = await api.receive_code(user.email)

        responses = await send_all(api.verify_code(code, user.email) for _ in range(20))

        assert count_statuses(responses) == {200: 1, 400: 19}


async def test_code_is_accepted_on_fifth_attempt(api):
    code = await api.receive_code()
    await guess_wrong_codes(api, code, 4)

    assert (await api.verify_code(code)).status_code == 200


async def test_code_is_rejected_after_five_concurrent_failures(api):
    code = await api.receive_code()
    await guess_wrong_codes(api, code, 5)

    assert get_error(await api.verify_code(code)) == (400, "invalid_code")


async def test_only_five_concurrent_guesses_are_compared(api, database):
    await guess_wrong_codes(api, await api.receive_code(), 30)

    assert database.execute("SELECT failure_count FROM sign_in_codes").fetchall() == [(5,)]


async def test_twenty_failures_lock_address_for_one_day(api, database):
    for _ in range(4):
        await guess_wrong_codes(api, await api.receive_code(), 5)
        advance_time(database, hours=1)

    assert get_error(await api.verify_code(await api.receive_code())) == (429, "rate_limited")
    advance_time(database, hours=20)
    assert (await api.verify_code(await api.receive_code())).status_code == 200


async def test_guesses_without_pending_code_do_not_lock_address(api):
    await guess_wrong_codes(api, "000000", 25)

    assert (await api.verify_code(await api.receive_code())).status_code == 200


async def test_concurrent_requests_send_one_mail_per_minute(api):
    responses = await send_all(api.request_code(ip_address=f"192.0.2.{n}") for n in range(20))

    assert count_statuses(responses) == {200: 1, 429: 19}
    assert len(api.mailbox) == 1


async def test_address_receives_five_mails_per_hour(api, database):
    for _ in range(8):
        await send_all(api.request_code() for _ in range(4))
        advance_time(database, minutes=1)

    assert len(api.mailbox) == 5


async def test_fifth_mail_announces_wait_for_hourly_limit(api, database):
    for _ in range(5):
        response = await api.request_code()
        advance_time(database, minutes=1)

    assert 60 < response.json()["resendAfterSeconds"] <= 56 * 60


async def test_ip_address_requests_sixty_mails_per_hour(api):
    responses = await send_all(api.request_code(f"user{n}@example.com") for n in range(66))

    assert count_statuses(responses) == {200: 60, 429: 6}
    assert (await api.request_code(ip_address="192.0.2.1")).status_code == 200


async def test_ipv6_addresses_share_limit_of_their_network(api):
    responses = await send_all(
        api.request_code(f"user{n}@example.com", f"2001:db8::{n}") for n in range(61)
    )

    assert count_statuses(responses) == {200: 60, 429: 1}
