from datetime import timedelta

import pytest

from tests.support.certificates import create_apple_chain
from tests.support.install import get_error
from tests.support.mock_app_store import (
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    REVOKED,
    compute_timestamp,
)

INVALID_RECEIPT = (422, "invalid_receipt")
PENDING = {"plan": "free", "state": "pending"}


@pytest.fixture
def subscriber(clock, install, app_store):
    assert install.verify_receipt(app_store.set_subscription(), "ios").status_code == 200
    return install


@pytest.fixture
def untrusted_chain(app_store):
    return create_apple_chain(f"{app_store.url}/ocsp")


@pytest.fixture
def send_notification(client, app_store, subscriber):
    """Return a function that notifies the relay and returns the subscriber's entitlement."""

    def send(notification_type):
        body = app_store.build_notification(notification_type)
        assert client.post("/notifications/apple", json=body).status_code == 204
        subscriber.refresh_session()
        return subscriber.get_entitlement()

    return send


@pytest.mark.parametrize("plan", ["personal", "pro"])
def test_a_signed_transaction_activates_its_plan(install, app_store, plan):
    entitlement = install.verify_receipt(app_store.set_subscription(plan=plan), "ios").json

    assert (entitlement["plan"], entitlement["state"]) == (plan, "active")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
    ],
)
def test_rejects_a_transaction_for_another_app_product_or_environment(install, app_store, fields):
    receipt = app_store.set_subscription(**fields)

    assert get_error(install.verify_receipt(receipt, "ios")) == INVALID_RECEIPT


@pytest.mark.settings(apple_accept_sandbox=True)
def test_accepts_a_sandbox_transaction_when_configured(install, app_store):
    receipt = app_store.set_subscription(environment="Sandbox")

    assert install.verify_receipt(receipt, "ios").json["state"] == "active"


def test_rejects_a_transaction_from_an_untrusted_root(install, app_store, untrusted_chain):
    app_store.set_subscription()
    receipt = app_store.sign_transaction(chain=untrusted_chain)

    assert get_error(install.verify_receipt(receipt, "ios")) == INVALID_RECEIPT


def test_rejects_a_transaction_whose_payload_was_changed(install, app_store):
    header, _, signature = app_store.set_subscription().split(".")
    _, payload, _ = app_store.sign_transaction(plan="pro").split(".")

    response = install.verify_receipt(f"{header}.{payload}.{signature}", "ios")

    assert get_error(response) == INVALID_RECEIPT


def test_rejects_a_development_receipt(install):
    assert get_error(install.verify_receipt("fake:pro:1", "ios")) == INVALID_RECEIPT


def test_a_transaction_from_before_a_refund_gives_no_access(install, app_store):
    receipt = app_store.set_subscription()
    app_store.set_subscription(REVOKED, revocationDate=compute_timestamp())

    install.verify_receipt(receipt, "ios")

    assert get_error(install.ask_question()) == (402, "subscription_expired")


@pytest.mark.parametrize("status", [401, 404, 429, 500])
def test_an_api_failure_leaves_the_purchase_pending(install, app_store, status):
    app_store.failure_status = status

    assert install.verify_receipt(app_store.set_subscription(), "ios").json == PENDING


def test_an_ocsp_outage_leaves_the_purchase_pending(install, app_store):
    app_store.ocsp_failure_status = 503

    assert install.verify_receipt(app_store.set_subscription(), "ios").json == PENDING


def test_a_renewal_extends_access(clock, app_store, send_notification):
    clock.shift(timedelta(days=30))
    app_store.set_subscription()

    assert send_notification("DID_RENEW")["expiresAt"] == "2030-04-01T12:00:00+00:00"


def test_a_grace_period_extends_access(clock, app_store, send_notification):
    clock.shift(timedelta(days=31))
    app_store.set_subscription(
        GRACE_PERIOD,
        grace_days=15,
        purchaseDate=compute_timestamp(days=-31),
        expiresDate=compute_timestamp(days=-1),
    )

    assert send_notification("DID_FAIL_TO_RENEW")["expiresAt"] == "2030-03-18T12:00:00+00:00"


@pytest.mark.parametrize(
    ("status", "notification_type"),
    [(EXPIRED, "EXPIRED"), (BILLING_RETRY, "GRACE_PERIOD_EXPIRED"), (REVOKED, "REFUND")],
)
def test_an_inactive_status_ends_access(app_store, send_notification, status, notification_type):
    app_store.set_subscription(status)

    assert send_notification(notification_type)["state"] == "expired"


def test_an_upgrade_keeps_the_usage(clock, subscriber, app_store, send_notification):
    subscriber.use_questions(2)
    clock.shift(timedelta(days=5))
    app_store.set_subscription(plan="pro")

    entitlement = send_notification("DID_CHANGE_RENEWAL_PREF")

    assert (entitlement["questionsUsed"], entitlement["questionLimit"]) == (2, 200)


def test_a_purchase_after_a_lapse_starts_a_new_period(clock, app_store, send_notification):
    clock.shift(timedelta(days=45))
    app_store.set_subscription()

    assert send_notification("SUBSCRIBED")["periodStart"] == "2030-03-17T12:00:00+00:00"


def test_a_late_or_repeated_renewal_does_not_undo_a_refund(client, subscriber, app_store):
    renewal = app_store.build_notification("DID_RENEW")
    app_store.set_subscription(REVOKED, revocationDate=compute_timestamp())
    refund = app_store.build_notification("REFUND")

    for body in (refund, renewal, renewal):
        assert client.post("/notifications/apple", json=body).status_code == 204

    assert subscriber.get_entitlement()["state"] == "expired"


def test_accepts_a_test_notification(client, app_store):
    body = app_store.build_notification("TEST")

    assert client.post("/notifications/apple", json=body).status_code == 204


def test_rejects_a_notification_from_an_untrusted_root(client, app_store, untrusted_chain):
    body = app_store.build_notification("DID_RENEW", chain=untrusted_chain)

    assert get_error(client.post("/notifications/apple", json=body)) == (401, "unauthorized")


def test_rejects_a_notification_for_another_app(client, app_store):
    body = app_store.build_notification("DID_RENEW", bundleId="com.example.other")

    assert get_error(client.post("/notifications/apple", json=body)) == (401, "unauthorized")


def test_requests_redelivery_during_an_outage(client, subscriber, app_store):
    app_store.failure_status = 500
    body = app_store.build_notification("DID_RENEW")

    assert get_error(client.post("/notifications/apple", json=body)) == (503, "unavailable")
