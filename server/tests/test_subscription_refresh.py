from dataclasses import replace
from datetime import UTC, datetime, timedelta

from relay.models import Plan, Platform
from relay.store_sync import refresh_due_subscriptions
from relay.stores.base import Purchase
from relay.subscriptions import save_purchase


def test_finds_a_renewal_whose_notification_was_lost(clock, install, google_play):
    receipt = google_play.add_purchase(expiry_days=30)
    clock.shift(timedelta(days=30, minutes=-10))
    install.verify_receipt(receipt)
    clock.shift(timedelta(minutes=16))
    google_play.update_purchase(receipt, "ACTIVE", expiry_days=30)

    refresh_due_subscriptions()

    assert install.get_entitlement()["state"] == "active"


def test_finds_a_refund_whose_notification_was_lost(clock, subscriber, receipt, google_play):
    google_play.update_purchase(receipt, "EXPIRED", expiry_days=0)
    clock.shift(timedelta(hours=25))

    refresh_due_subscriptions()

    subscriber.refresh_session()
    assert subscriber.get_entitlement()["state"] == "expired"


def test_skips_a_subscription_that_is_not_due(clock, subscriber, receipt, google_play):
    google_play.update_purchase(receipt, "EXPIRED", expiry_days=0)
    clock.shift(timedelta(minutes=30))

    refresh_due_subscriptions()

    assert subscriber.get_entitlement()["state"] == "active"


def test_a_store_outage_does_not_end_access(clock, subscriber, google_play):
    google_play.failure_status = 503
    clock.shift(timedelta(hours=25))

    refresh_due_subscriptions()

    subscriber.refresh_session()
    assert subscriber.get_entitlement()["state"] == "active"


def test_acknowledges_a_purchase_whose_retries_all_failed(clock, install, receipt, google_play):
    google_play.acknowledgement_failure_count = 100
    install.verify_receipt(receipt)
    google_play.acknowledgement_failure_count = 0
    clock.shift(timedelta(minutes=16))

    refresh_due_subscriptions()

    assert google_play.acknowledged_tokens == [receipt]


def test_a_slow_lookup_does_not_overwrite_a_later_one(app):
    now = datetime.now(UTC)
    refunded = Purchase("reference", "product", Plan.PRO, started_at=now, expires_at=now)
    active = replace(refunded, expires_at=now + timedelta(days=30))

    with app.app_context():
        save_purchase(Platform.IOS, refunded, [], checked_at=now)
        subscription = save_purchase(Platform.IOS, active, [], now - timedelta(seconds=1))

    assert subscription.expires_at == now


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]
    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert len(scheduled_names & set(celery.tasks)) == 2
