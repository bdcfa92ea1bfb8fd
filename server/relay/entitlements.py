"""What a subscription allows at a given time."""

import enum
from dataclasses import dataclass
from datetime import UTC, datetime

from dateutil.relativedelta import relativedelta

from relay.models import Plan, Subscription

QUESTION_LIMITS = {Plan.FREE: 0, Plan.PERSONAL: 50, Plan.PRO: 200}


class EntitlementState(enum.StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"


@dataclass(frozen=True)
class Period:
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Entitlement:
    plan: Plan
    state: EntitlementState
    questions_used: int
    question_limit: int
    period_start: datetime
    resets_at: datetime
    expires_at: datetime


def compute_period(anchor: datetime, now: datetime) -> Period:
    """Return the monthly period that contains `now`, in UTC.

    Months are always added to `anchor`, so an anchor on January 31 gives February 28 and then
    March 31.
    """
    anchor = anchor.astimezone(UTC)
    elapsed = relativedelta(max(now.astimezone(UTC), anchor), anchor)
    month_count = elapsed.years * 12 + elapsed.months
    return Period(
        start=anchor + relativedelta(months=month_count),
        end=anchor + relativedelta(months=month_count + 1),
    )


def build_entitlement(
    subscription: Subscription, questions_used: int, now: datetime
) -> Entitlement:
    is_active = now < subscription.expires_at
    plan = subscription.plan if is_active else Plan.FREE
    period = compute_period(subscription.period_anchor, now)
    return Entitlement(
        plan=plan,
        state=EntitlementState.ACTIVE if is_active else EntitlementState.EXPIRED,
        questions_used=questions_used,
        question_limit=QUESTION_LIMITS[plan],
        period_start=period.start,
        resets_at=period.end,
        expires_at=subscription.expires_at.astimezone(UTC),
    )
