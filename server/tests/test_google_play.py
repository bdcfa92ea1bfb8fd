from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.install import Install, get_error

INVALID_RECEIPT = (422, "invalid_receipt")
PENDING = {"plan": "free", "state": "pending"}


def test_a_purchase_token_activates_its_plan(clock, install, google_play):
    install.verify_receipt(google_play.add_purchase("pro", expiry_days=28))

    assert install.get_entitlement() == {
        "plan": "pro",
        "state": "active",
        "questionsUsed": 0,
        "questionLimit": 200,
        "periodStart": "2030-01-31T12:00:00+00:00",
        "resetsAt": "2030-02-28T12:00:00+00:00",
        "expiresAt": "2030-02-28T12:00:00+00:00",
    }


@pytest.mark.parametrize("unknown_token", ["token-of-another-app", "fake:pro:1"])
def test_rejects_an_unknown_token(install, unknown_token):
    assert get_error(install.verify_receipt(unknown_token)) == INVALID_RECEIPT


def test_url_syntax_in_a_token_stays_part_of_the_token(install, receipt):
    assert get_error(install.verify_receipt(f"{receipt}?copy=2")) == INVALID_RECEIPT


def test_rejects_a_purchase_of_another_product(install, google_play):
    assert get_error(install.verify_receipt(google_play.add_purchase("other"))) == INVALID_RECEIPT


def test_rejects_a_purchase_that_was_canceled_before_payment(install, google_play):
    receipt = google_play.add_purchase(state="PENDING_PURCHASE_CANCELED")

    assert get_error(install.verify_receipt(receipt)) == INVALID_RECEIPT


def test_an_unpaid_purchase_stays_pending(install, google_play):
    assert install.verify_receipt(google_play.add_purchase(state="PENDING")).json == PENDING


def test_an_unpaid_upgrade_keeps_the_current_plan(subscriber, receipt, google_play):
    upgrade = google_play.add_purchase("pro", state="PENDING", linkedPurchaseToken=receipt)

    subscriber.verify_receipt(upgrade)

    assert subscriber.get_entitlement()["plan"] == "personal"


@pytest.mark.parametrize("status", [403, 429, 503])
def test_an_api_failure_leaves_the_purchase_pending(install, receipt, google_play, status):
    google_play.failure_status = status

    assert install.verify_receipt(receipt).json == PENDING


@pytest.mark.parametrize(
    ("store_state", "expected_state"),
    [
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "active"),
        ("ON_HOLD", "expired"),
        ("PAUSED", "expired"),
        ("EXPIRED", "expired"),
    ],
)
def test_maps_the_subscription_state(install, google_play, store_state, expected_state):
    receipt = google_play.add_purchase(state=store_state)

    assert install.verify_receipt(receipt).json["state"] == expected_state


def test_a_deferred_downgrade_keeps_the_plan_that_is_paid_for(install, google_play):
    receipt = google_play.add_purchase("pro")
    google_play.purchases[receipt]["lineItems"].insert(0, {"productId": "inkover.personal.monthly"})

    assert install.verify_receipt(receipt).json["plan"] == "pro"


def test_access_ends_at_the_expiry_time_without_a_notification(clock, install, google_play):
    install.verify_receipt(google_play.add_purchase(expiry_days=30))
    clock.shift(timedelta(days=30))
    install.refresh_session()

    assert get_error(install.ask_question()) == (402, "subscription_expired")


def test_concurrent_verifications_create_one_subscription(client, receipt):
    installs = [Install(client) for _ in range(6)]
    with ThreadPoolExecutor(len(installs)) as executor:
        executor.map(lambda install: install.verify_receipt(receipt), installs)

    usage = [install.ask_question().json["questionsUsed"] for install in installs]

    assert usage == [1, 2, 3, 4, 5, 6]


def test_acknowledges_a_purchase_once(install, receipt, google_play):
    install.verify_receipt(receipt)
    install.verify_receipt(receipt)

    assert google_play.acknowledged_tokens == [receipt]


def test_retries_a_failed_acknowledgement(install, receipt, google_play):
    google_play.acknowledgement_failure_count = 2

    install.verify_receipt(receipt)

    assert google_play.acknowledged_tokens == [receipt]


def test_a_failed_acknowledgement_does_not_withhold_the_plan(install, receipt, google_play):
    google_play.acknowledgement_failure_count = 100

    assert install.verify_receipt(receipt).json["state"] == "active"
