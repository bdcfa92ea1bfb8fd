"""Records what a store reports about a subscription."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from relay.extensions import db
from relay.models import Platform, PurchaseReference, Subscription
from relay.stores.base import Purchase


def is_reference_known(platform: Platform, reference: str) -> bool:
    is_known = db.session.get(PurchaseReference, (platform, reference)) is not None
    db.session.commit()
    return is_known


def save_purchase(
    platform: Platform, purchase: Purchase, replaced_references: list[str], checked_at: datetime
) -> Subscription:
    """Create or update the subscription that `purchase` or one of its predecessors belongs to.

    `replaced_references` runs from the newest predecessor to the oldest.
    """
    references = [purchase.reference, *replaced_references]
    subscription = _lock_subscription(platform, references)
    # The store's clock may be ahead, and a question asked before the anchor would not count.
    period_anchor = min(purchase.started_at, checked_at)

    if subscription is None:
        subscription = Subscription(platform=platform, period_anchor=period_anchor)
        _apply_purchase(subscription, purchase, checked_at)
        db.session.add(subscription)
        db.session.flush()
    elif _is_latest(subscription, purchase, checked_at):
        # Only a purchase after a lapse starts a new period. A plan change keeps the usage.
        if purchase.replaced_reference is None and purchase.started_at > subscription.expires_at:
            subscription.period_anchor = period_anchor
        _apply_purchase(subscription, purchase, checked_at)

    rows = [
        {"platform": platform, "reference": reference, "subscription_id": subscription.id}
        for reference in references
    ]
    db.session.execute(insert(PurchaseReference).values(rows).on_conflict_do_nothing())
    db.session.commit()
    return subscription


def _lock_subscription(platform: Platform, references: list[str]) -> Subscription | None:
    # The app and the store's notification report a new purchase at the same time, when there is
    # no row to lock yet.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(references[-1]))))
    return db.session.scalar(
        select(Subscription)
        .join(PurchaseReference)
        .where(PurchaseReference.platform == platform, PurchaseReference.reference.in_(references))
        .with_for_update(of=Subscription)
        .execution_options(populate_existing=True)
    )


def _is_latest(subscription: Subscription, purchase: Purchase, checked_at: datetime) -> bool:
    """Return False for a lookup that a later one overtook, and for a replaced purchase."""
    if purchase.reference == subscription.current_reference:
        return checked_at >= subscription.checked_at
    return db.session.get(PurchaseReference, (subscription.platform, purchase.reference)) is None


def _apply_purchase(subscription: Subscription, purchase: Purchase, checked_at: datetime) -> None:
    subscription.current_reference = purchase.reference
    subscription.product_id = purchase.product_id
    subscription.plan = purchase.plan
    subscription.expires_at = purchase.expires_at
    subscription.needs_acknowledgement = purchase.needs_acknowledgement
    subscription.checked_at = checked_at
