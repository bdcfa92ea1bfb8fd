from itertools import permutations

import pytest

from tests.support.install import get_error
from tests.support.mock_google_play import PURCHASED, RENEWED, REVOKED, generate_rsa_key

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture
def send_push(client, google_play):
    def send(*arguments, headers=None, **options):
        return client.post(
            "/notifications/google",
            json=google_play.build_push(*arguments, **options),
            headers=google_play.build_push_headers() if headers is None else headers,
        )

    return send


def test_a_renewal_extends_access(clock, subscriber, receipt, google_play, send_push):
    google_play.update_purchase(receipt, "ACTIVE", expiry_days=393)

    send_push(receipt, RENEWED)

    assert subscriber.get_entitlement()["expiresAt"] == "2031-02-28T12:00:00+00:00"


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_a_refund_ends_access(subscriber, receipt, google_play, send_push, kind):
    google_play.update_purchase(receipt, "EXPIRED", expiry_days=0)

    send_push(receipt, REVOKED, kind=kind)

    assert get_error(subscriber.ask_question()) == (402, "subscription_expired")


def test_a_late_or_repeated_renewal_does_not_undo_a_refund(
    subscriber, receipt, google_play, send_push
):
    google_play.update_purchase(receipt, "EXPIRED", expiry_days=0)

    for notification_type in (REVOKED, RENEWED, RENEWED):
        assert send_push(receipt, notification_type).status_code == 204

    assert subscriber.get_entitlement()["state"] == "expired"


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_plan_changes_converge_in_any_order(subscriber, receipt, google_play, send_push, order):
    subscriber.use_questions(2)
    second_receipt = google_play.change_plan(receipt, "personal")
    receipts = [receipt, second_receipt, google_play.change_plan(second_receipt, "pro")]

    for index in order:
        send_push(receipts[index])

    entitlement = subscriber.get_entitlement()
    assert (entitlement["plan"], entitlement["questionsUsed"]) == ("pro", 2)


def test_acknowledges_a_purchase_that_the_app_never_reports(receipt, google_play, send_push):
    send_push(receipt, PURCHASED)

    assert google_play.acknowledged_tokens == [receipt]


def test_accepts_a_test_notification(send_push):
    assert send_push(None, kind="testNotification").status_code == 204


def test_does_not_request_redelivery_for_an_unknown_token(send_push):
    assert send_push("unknown").status_code == 204


def test_requests_redelivery_during_an_outage(receipt, google_play, send_push):
    google_play.failure_status = 503

    assert get_error(send_push(receipt)) == (503, "unavailable")


def test_rejects_a_push_without_a_token(receipt, send_push):
    assert get_error(send_push(receipt, headers={})) == UNAUTHORIZED


def test_rejects_a_push_that_google_did_not_sign(receipt, google_play, send_push):
    headers = google_play.build_push_headers(key=generate_rsa_key())

    assert get_error(send_push(receipt, headers=headers)) == UNAUTHORIZED


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "https://other.example.com"},
        {"iss": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1_600_000_000},
    ],
)
def test_rejects_a_push_with_an_unexpected_claim(receipt, google_play, send_push, claims):
    headers = google_play.build_push_headers(**claims)

    assert get_error(send_push(receipt, headers=headers)) == UNAUTHORIZED
