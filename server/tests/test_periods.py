from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from relay.entitlements import Period, compute_period

seeded = settings(
    derandomize=True, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
durations = st.timedeltas(timedelta(0), timedelta(days=3000))
anchors = durations.map(lambda offset: datetime(2024, 1, 31, tzinfo=UTC) + offset)


@pytest.mark.parametrize(
    "times",
    [
        # anchor, now, expected start, expected end
        ("2030-01-15T08Z", "2030-01-15T08Z", "2030-01-15T08Z", "2030-02-15T08Z"),
        ("2030-01-15T08Z", "2030-01-15T07Z", "2030-01-15T08Z", "2030-02-15T08Z"),
        ("2030-01-31T08Z", "2030-02-28T07Z", "2030-01-31T08Z", "2030-02-28T08Z"),
        ("2030-01-31T08Z", "2030-02-28T08Z", "2030-02-28T08Z", "2030-03-31T08Z"),
        ("2030-01-31T08Z", "2030-03-30T08Z", "2030-02-28T08Z", "2030-03-31T08Z"),
        ("2031-12-31T08Z", "2032-02-28T09Z", "2032-01-31T08Z", "2032-02-29T08Z"),
        ("2032-02-29T08Z", "2033-03-01T08Z", "2033-02-28T08Z", "2033-03-29T08Z"),
        ("2030-02-28T20-08", "2030-03-30T08Z", "2030-03-01T04Z", "2030-04-01T04Z"),
    ],
)
def test_computes_the_period_at_month_ends(times):
    anchor, now, start, end = map(datetime.fromisoformat, times)

    assert compute_period(anchor, now) == Period(start, end)


@seeded
@given(anchors, durations)
def test_the_period_contains_now(anchor, elapsed):
    period = compute_period(anchor, anchor + elapsed)

    assert period.start <= anchor + elapsed < period.end


@seeded
@given(anchors, durations)
def test_each_period_starts_where_the_previous_one_ends(anchor, elapsed):
    period = compute_period(anchor, anchor + elapsed)

    assert compute_period(anchor, period.end).start == period.end
