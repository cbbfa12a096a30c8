from datetime import date, timedelta

import pytest

from antinode.clock import get_utc_now
from tests.support import count_statuses, get_error, send_all


async def send_usage(api, count, **body):
    return await send_all(api.post("/usage", json=body) for _ in range(count))


def sum_counts(series):
    return sum(entry["count"] for entry in series)


async def test_concurrent_open_events_are_counted_as_active_users(api, admin):
    await send_usage(api, 25, event="open")
    await send_usage(api, 2, event="postCreated")

    assert sum_counts((await api.get_json("/admin/kpis", admin))["dailyActiveUsers"]) == 25


async def test_usage_is_totalled_by_event_and_tone(api, admin):
    await send_usage(api, 2, event="toneShared", toneId="mood-432")
    await send_usage(api, 1, event="postCreated")

    assert (await api.get_json("/admin/kpis", admin))["usageTotals"] == [
        {"event": "postCreated", "toneId": None, "count": 1},
        {"event": "toneShared", "toneId": "mood-432", "count": 2},
    ]


async def test_usage_stores_no_identifier(api, database, member):
    await api.post("/usage", member, json={"event": "open", "deviceId": "device-1"})

    [counter] = database.execute("SELECT * FROM usage_counters").fetchall()

    assert counter[1:] == ("open", "", 1)
    assert "127.0.0.1" not in repr(database.execute("SELECT * FROM rate_limit_events").fetchall())


@pytest.mark.parametrize("body", [{"event": "close"}, {"event": "toneShared", "toneId": "mine"}])
async def test_unknown_event_or_tone_returns_422(api, body):
    assert get_error(await api.post("/usage", json=body)) == (422, "validation_failed")


async def test_ip_address_sends_120_events_per_hour(api):
    assert count_statuses(await send_usage(api, 125, event="open")) == {204: 120, 429: 5}


async def test_series_list_thirty_consecutive_days(api, admin):
    kpis = await api.get_json("/admin/kpis", admin)

    for series in (kpis["dailyActiveUsers"], kpis["postsPerDay"]):
        days = [date.fromisoformat(entry["day"]) for entry in series]
        assert [(day - days[0]).days for day in days] == list(range(30))


async def test_posts_are_counted_by_utc_day_within_thirty_days(api, factory, admin):
    midnight = (get_utc_now() - timedelta(days=5)).replace(hour=0, minute=0, second=0)
    previous_day = midnight - timedelta(seconds=1)
    for created_at in (midnight, midnight, previous_day, get_utc_now() - timedelta(days=30)):
        factory.create_post(admin, created_at=created_at)

    series = (await api.get_json("/admin/kpis", admin))["postsPerDay"]

    assert [entry for entry in series if entry["count"]] == [
        {"day": str(previous_day.date()), "count": 1},
        {"day": str(midnight.date()), "count": 2},
    ]


async def test_tones_are_ranked_by_post_count(api, factory, admin):
    for tone_id in ("chakra-root", "mood-432", "mood-432", None):
        factory.create_post(admin, tone_id=tone_id)

    assert (await api.get_json("/admin/kpis", admin))["mostSharedTones"] == [
        {"toneId": "mood-432", "count": 2},
        {"toneId": "chakra-root", "count": 1},
    ]


async def test_reported_posts_appear_as_counts_only(api, factory, admin, author, post_id):
    hidden_post_id = factory.create_post(author)
    await api.report_post(hidden_post_id, factory.create_users(3))
    await api.report_post(post_id, [admin])

    kpis = await api.get_json("/admin/kpis", admin)

    assert (kpis["reportedPostCount"], kpis["hiddenPostCount"]) == (2, 1)
    assert kpis["reportedPosts"] == [
        {"postId": hidden_post_id, "reportCount": 3, "status": "hidden"},
        {"postId": post_id, "reportCount": 1, "status": "visible"},
    ]
