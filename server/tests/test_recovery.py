"""The workers lose their connections to the temporary database."""

from contextlib import contextmanager

import pytest
from psycopg import sql

from antinode_dev.databases import connect_to_server
from tests.support import count_statuses, get_error, receive_close_code, receive_event, send_all


def drop_connections(database):
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND pid <> pg_backend_pid() "
        "AND backend_type = 'client backend'"
    )


@contextmanager
def refuse_connections(database, database_url):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = sql.Identifier(database.info.dbname)
    with connect_to_server(database_url) as server:
        server.execute(statement.format(name, False))
        try:
            drop_connections(database)
            yield
        finally:
            server.execute(statement.format(name, True))


async def test_no_request_fails_after_connections_are_dropped(api, database, member):
    await send_all(api.get("/posts", member) for _ in range(20))

    drop_connections(database)

    responses = await send_all(api.get("/posts", member) for _ in range(20))
    assert count_statuses(responses) == {200: 20}


@pytest.mark.parametrize("path", ["/health", "/posts"])
async def test_route_returns_503_only_during_outage(api, database, database_url, member, path):
    with refuse_connections(database, database_url):
        assert get_error(await api.get(path, member)) == (503, "database_unavailable")

    assert (await api.get(path, member)).status_code == 200


async def test_live_updates_resume_after_connections_are_dropped(api, database, member):
    async with api.open_socket(member) as socket:
        drop_connections(database)
        assert await receive_close_code(socket) == 1013

    async with api.open_socket(member) as first, api.open_socket(member) as second:
        await api.publish_post(member)
        assert await receive_event(first) == await receive_event(second)


async def test_128_concurrent_feed_requests_succeed(api, member, post_id):
    responses = await send_all(api.get("/posts", member) for _ in range(128))

    assert count_statuses(responses) == {200: 128}
