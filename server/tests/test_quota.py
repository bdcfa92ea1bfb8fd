from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from relay.extensions import db
from relay.models import Reservation, Subscription
from relay.quota import clean_up_reservations, reserve_question
from tests.support.install import Install, get_error
from tests.support.mock_google_play import format_time
from tests.support.mock_openai import build_error


def abandon_reservation(app):
    """Leave a reservation unsettled, as a killed worker does."""
    with app.app_context():
        reserve_question(db.session.scalar(select(Subscription.id)), fingerprint=None)


def list_reservations(app):
    with app.app_context():
        return db.session.scalars(select(Reservation)).all()


@pytest.mark.parametrize(("plan", "limit"), [("personal", 50), ("pro", 200)])
def test_refuses_the_question_after_the_limit(install, google_play, openai, plan, limit):
    install.verify_receipt(google_play.add_purchase(plan))
    install.use_questions(limit)

    assert get_error(install.ask_question()) == (429, "quota_used")
    assert len(openai.requests) == limit


def test_a_quota_error_carries_the_reset_date(clock, subscriber):
    subscriber.use_questions(50)

    assert subscriber.ask_question().json["entitlement"]["resetsAt"] == "2030-02-28T12:00:00+00:00"


def test_usage_resets_exactly_at_the_end_of_the_period(clock, subscriber):
    subscriber.use_questions(2)
    clock.move_to(datetime(2030, 2, 28, 11, 59, 59, tzinfo=UTC))
    subscriber.refresh_session()
    assert subscriber.get_entitlement()["questionsUsed"] == 2

    clock.shift(timedelta(seconds=1))

    assert subscriber.get_entitlement()["questionsUsed"] == 0


def test_a_reinstall_or_a_second_phone_shares_the_usage(client, subscriber, receipt):
    subscriber.use_questions(3)

    assert Install(client).verify_receipt(receipt).json["questionsUsed"] == 3


def test_an_upgrade_raises_the_limit_and_keeps_the_usage(clock, subscriber, receipt, google_play):
    subscriber.use_questions(3)
    clock.shift(timedelta(days=10))

    entitlement = subscriber.verify_receipt(google_play.change_plan(receipt, "pro")).json

    assert (entitlement["questionsUsed"], entitlement["questionLimit"]) == (3, 200)


def test_a_downgrade_below_the_usage_leaves_no_questions(install, google_play):
    receipt = google_play.add_purchase("pro")
    install.verify_receipt(receipt)
    install.use_questions(51)

    install.verify_receipt(google_play.change_plan(receipt, "personal"))

    assert get_error(install.ask_question()) == (429, "quota_used")


def test_questions_count_when_the_store_clock_is_ahead(install, google_play):
    install.verify_receipt(google_play.add_purchase(startTime=format_time(days=1)))

    assert install.ask_question().json["questionsUsed"] == 1


def test_a_failed_question_is_available_again_at_once(subscriber, openai):
    subscriber.use_questions(49)
    openai.response = build_error(500, "server_error")
    subscriber.ask_question()
    openai.response = None

    assert subscriber.ask_question().status_code == 200


def test_an_abandoned_reservation_expires_without_the_cleanup_task(clock, app, subscriber):
    subscriber.use_questions(49)
    abandon_reservation(app)
    assert subscriber.ask_question().status_code == 429

    clock.shift(timedelta(seconds=35))

    assert subscriber.ask_question().json["questionsUsed"] == 50


def test_cleanup_deletes_only_stale_reservations(clock, app, subscriber):
    abandon_reservation(app)
    clock.shift(timedelta(minutes=11))
    abandon_reservation(app)

    clean_up_reservations()

    assert [row.asked_at for row in list_reservations(app)] == [datetime.now(UTC)]


def test_cleanup_keeps_the_charges_of_the_current_period(clock, subscriber):
    subscriber.ask_question("key")
    clock.shift(timedelta(days=27))
    subscriber.refresh_session()

    clean_up_reservations()

    assert subscriber.get_entitlement()["questionsUsed"] == 1


def test_cleanup_erases_fingerprints_after_the_retry_window(clock, app, subscriber):
    subscriber.ask_question("key")
    clock.shift(timedelta(minutes=11))

    clean_up_reservations()

    [reservation] = list_reservations(app)
    assert (reservation.idempotency_key, reservation.body_hmac) == (None, None)
