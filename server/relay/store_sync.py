"""Keeps subscriptions in step with the stores.

A receipt or a notification only says which subscription to look up. Its state always comes from
the store's API, so the order and the repetition of notifications do not matter.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update

from relay.alerts import track_failures
from relay.deadline import enforce_deadline
from relay.entitlements import Entitlement
from relay.extensions import db
from relay.live_updates import publish_entitlement
from relay.models import Platform, Subscription
from relay.quota import get_entitlement
from relay.services import get_services
from relay.stores.base import (
    InvalidReceiptError,
    PaymentPendingError,
    Purchase,
    Store,
    StoreUnavailableError,
)
from relay.subscriptions import is_reference_known, save_purchase
from relay.task_queue import enqueue_task

STORE_DEADLINE_SECONDS = 20
RENEWAL_WINDOW = timedelta(hours=6)
RENEWAL_REFRESH_INTERVAL = timedelta(minutes=15)
REFRESH_INTERVAL = timedelta(days=1)
# Google Play answers for a purchase token until 60 days after its expiry.
REFRESH_LIMIT_AFTER_EXPIRY = timedelta(days=60)


def verify_receipt(platform: Platform, receipt: str) -> tuple[UUID, Entitlement]:
    """Return the id and the entitlement of the subscription that `receipt` proves."""
    checked_at = datetime.now(UTC)
    with _use_store(platform) as store:
        return _record_purchase(platform, store.verify_receipt(receipt), checked_at)


def handle_notification(platform: Platform, payload: str, bearer_token: str | None) -> None:
    # The store resends a notification until it succeeds, which cannot help with these errors.
    with suppress(InvalidReceiptError, PaymentPendingError), _use_store(platform) as store:
        reference = store.verify_notification(payload, bearer_token)
        if reference is not None:
            checked_at = datetime.now(UTC)
            _record_purchase(platform, store.fetch_purchase(reference), checked_at)


@shared_task
def refresh_due_subscriptions() -> None:
    """Catch up on lost notifications and on acknowledgements that were never queued."""
    now = datetime.now(UTC)
    is_renewing = Subscription.expires_at.between(now - RENEWAL_WINDOW, now + RENEWAL_WINDOW)
    is_urgent = (is_renewing | Subscription.needs_acknowledgement) & (
        Subscription.checked_at < now - RENEWAL_REFRESH_INTERVAL
    )
    subscription_ids = db.session.scalars(
        select(Subscription.id).where(
            Subscription.expires_at > now - REFRESH_LIMIT_AFTER_EXPIRY,
            is_urgent | (Subscription.checked_at < now - REFRESH_INTERVAL),
        )
    ).all()
    db.session.commit()
    for subscription_id in subscription_ids:
        enqueue_task(refresh_subscription.s(subscription_id))


@shared_task
def refresh_subscription(subscription_id: UUID) -> None:
    subscription = _load_subscription(subscription_id)
    checked_at = datetime.now(UTC)
    # After an error the subscription stays due, and its access still ends at expires_at.
    with (
        suppress(InvalidReceiptError, PaymentPendingError, StoreUnavailableError),
        _use_store(subscription.platform) as store,
    ):
        purchase = store.fetch_purchase(subscription.current_reference)
        _record_purchase(subscription.platform, purchase, checked_at)


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=10, max_retries=5)
def acknowledge_subscription(subscription_id: UUID) -> None:
    """Acknowledge a purchase. Google Play refunds it after three days otherwise."""
    subscription = _load_subscription(subscription_id)
    if not subscription.needs_acknowledgement:
        return
    with _use_store(subscription.platform) as store:
        store.acknowledge_purchase(subscription.current_reference, subscription.product_id)
    db.session.execute(
        update(Subscription)
        .filter_by(id=subscription_id, current_reference=subscription.current_reference)
        .values(needs_acknowledgement=False)
    )
    db.session.commit()


@contextmanager
def _use_store(platform: Platform) -> Iterator[Store]:
    """Yield the platform's store under one deadline, and count its outages toward an alert."""
    store = get_services().stores[platform]
    with track_failures(store.name, StoreUnavailableError):
        try:
            with enforce_deadline(STORE_DEADLINE_SECONDS):
                yield store
        except TimeoutError:
            message = f"{store.name} did not answer within {STORE_DEADLINE_SECONDS} s."
            raise StoreUnavailableError(message) from None


def _load_subscription(subscription_id: UUID) -> Subscription:
    subscription = db.session.get_one(Subscription, subscription_id)
    db.session.commit()
    return subscription


def _record_purchase(
    platform: Platform, purchase: Purchase, checked_at: datetime
) -> tuple[UUID, Entitlement]:
    replaced_references = _list_replaced_references(platform, purchase)
    subscription = save_purchase(platform, purchase, replaced_references, checked_at)
    entitlement = get_entitlement(subscription.id)
    publish_entitlement(subscription.id, entitlement)
    if subscription.needs_acknowledgement:
        enqueue_task(acknowledge_subscription.s(subscription.id))
    return subscription.id, entitlement


def _list_replaced_references(platform: Platform, purchase: Purchase) -> list[str]:
    """Follow plan changes back to a known purchase, or to the first one."""
    store = get_services().stores[platform]
    references: list[str] = []
    reference = purchase.replaced_reference
    while reference is not None and reference not in references:
        references.append(reference)
        if is_reference_known(platform, reference):
            break
        try:
            reference = store.fetch_purchase(reference).replaced_reference
        except InvalidReceiptError:
            break
    return references
