"""Reserves, charges and releases questions.

Each public function commits, which returns the database connection to the pool.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from celery import shared_task
from sqlalchemy import bindparam, delete, func, select, update

from relay.entitlements import Entitlement, EntitlementState, build_entitlement, compute_period
from relay.errors import ApiError, ErrorCode
from relay.extensions import db
from relay.models import Reservation, ReservationState, Subscription
from relay.settings import REQUEST_DEADLINE_SECONDS

RESERVATION_LIFETIME = timedelta(seconds=REQUEST_DEADLINE_SECONDS + 5)
RETRY_WINDOW = timedelta(minutes=10)
MAX_UNCHARGED_RETRIES = 2
CHARGE_RETENTION = timedelta(days=35)

_is_charged = Reservation.state == ReservationState.CHARGED
_is_in_flight = (Reservation.state == ReservationState.RESERVED) & (
    Reservation.expires_at > bindparam("now")
)
_question_count = func.count(Reservation.question_id.distinct())

# Every ask runs these statements, so they are built once.
_SELECT_SUBSCRIPTION = select(Subscription).where(Subscription.id == bindparam("subscription_id"))
_LOCK_SUBSCRIPTION = _SELECT_SUBSCRIPTION.with_for_update()
_SELECT_USAGE = select(
    _question_count.filter(_is_charged), _question_count.filter(_is_charged | _is_in_flight)
).where(
    Reservation.subscription_id == bindparam("subscription_id"),
    Reservation.asked_at >= bindparam("period_start"),
)
_SELECT_ATTEMPTS = (
    select(
        Reservation.question_id,
        Reservation.asked_at,
        Reservation.body_hmac,
        func.count().filter(_is_charged | _is_in_flight).label("attempt_count"),
    )
    .where(
        Reservation.subscription_id == bindparam("subscription_id"),
        Reservation.asked_at > bindparam("window_start"),
        Reservation.idempotency_key == bindparam("idempotency_key"),
    )
    .group_by(Reservation.question_id, Reservation.asked_at, Reservation.body_hmac)
    .order_by(Reservation.asked_at.desc())
    .limit(1)
)


@dataclass(frozen=True)
class RequestFingerprint:
    idempotency_key: str
    body_hmac: bytes


def get_entitlement(subscription_id: UUID) -> Entitlement:
    now = datetime.now(UTC)
    subscription = _get_subscription(subscription_id)
    charged_count, _ = _count_questions(subscription, now)
    db.session.commit()
    return build_entitlement(subscription, charged_count, now)


def check_subscription_exists(subscription_id: UUID) -> None:
    _get_subscription(subscription_id)
    db.session.commit()


def reserve_question(subscription_id: UUID, fingerprint: RequestFingerprint | None) -> Reservation:
    """Reserve one question. The subscription's row lock makes this atomic across workers."""
    subscription = _get_subscription(subscription_id, lock=True)
    now = datetime.now(UTC)
    charged_count, reserved_count = _count_questions(subscription, now)
    entitlement = build_entitlement(subscription, charged_count, now)
    if entitlement.state is EntitlementState.EXPIRED:
        raise ApiError(ErrorCode.SUBSCRIPTION_EXPIRED, "The subscription has expired.", entitlement)

    retried_question = _find_retried_question(subscription_id, fingerprint, now)
    if retried_question is None and reserved_count >= entitlement.question_limit:
        message = f"All {entitlement.question_limit} questions of this period are used."
        raise ApiError(ErrorCode.QUOTA_USED, message, entitlement)
    question_id, asked_at = retried_question or (uuid4(), now)

    reservation = Reservation(
        subscription_id=subscription_id,
        question_id=question_id,
        asked_at=asked_at,
        state=ReservationState.RESERVED,
        expires_at=now + RESERVATION_LIFETIME,
        idempotency_key=fingerprint.idempotency_key if fingerprint else None,
        body_hmac=fingerprint.body_hmac if fingerprint else None,
    )
    db.session.add(reservation)
    db.session.commit()
    return reservation


def charge_question(reservation: Reservation) -> Entitlement:
    reservation.state = ReservationState.CHARGED
    db.session.flush()
    return get_entitlement(reservation.subscription_id)


def release_question(reservation: Reservation) -> None:
    reservation.state = ReservationState.RELEASED
    db.session.commit()


@shared_task
def clean_up_reservations() -> None:
    """Delete rows that can no longer count, and fingerprints that can no longer be retried."""
    now = datetime.now(UTC)
    is_settled = Reservation.expires_at < now - RETRY_WINDOW
    is_past_retention = Reservation.asked_at < now - CHARGE_RETENTION
    db.session.execute(delete(Reservation).where((is_settled & ~_is_charged) | is_past_retention))
    db.session.execute(
        update(Reservation)
        .where(is_settled, Reservation.body_hmac.is_not(None))
        .values(idempotency_key=None, body_hmac=None)
    )
    db.session.commit()


def _get_subscription(subscription_id: UUID, *, lock: bool = False) -> Subscription:
    statement = _LOCK_SUBSCRIPTION if lock else _SELECT_SUBSCRIPTION
    subscription = db.session.scalar(statement, {"subscription_id": subscription_id})
    if subscription is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token's subscription does not exist.")
    return subscription


def _count_questions(subscription: Subscription, now: datetime) -> tuple[int, int]:
    """Count the current period's charged questions, and those either charged or in flight."""
    period = compute_period(subscription.period_anchor, now)
    parameters = {"subscription_id": subscription.id, "period_start": period.start, "now": now}
    charged_count, reserved_count = db.session.execute(_SELECT_USAGE, parameters).one()
    return charged_count, reserved_count


def _find_retried_question(
    subscription_id: UUID, fingerprint: RequestFingerprint | None, now: datetime
) -> tuple[UUID, datetime] | None:
    """Return question_id and asked_at of the question that this request may repeat uncharged."""
    if fingerprint is None:
        return None
    parameters = {
        "subscription_id": subscription_id,
        "idempotency_key": fingerprint.idempotency_key,
        "window_start": now - RETRY_WINDOW,
        "now": now,
    }
    question = db.session.execute(_SELECT_ATTEMPTS, parameters).first()
    if question is None:
        return None
    if question.body_hmac != fingerprint.body_hmac:
        message = "Idempotency-Key was already used with another body."
        raise ApiError(ErrorCode.IDEMPOTENCY_MISMATCH, message)
    if 1 <= question.attempt_count <= MAX_UNCHARGED_RETRIES:
        return question.question_id, question.asked_at
    return None
