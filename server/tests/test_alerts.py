from datetime import timedelta
from unittest import mock

import pytest

from tests.support.mock_openai import build_error


@pytest.fixture
def fail_questions(clock, subscriber, openai):
    openai.response = build_error(500, "server_error")

    def fail(question_count):
        for _ in range(question_count):
            assert subscriber.ask_question().status_code == 503

    return fail


def test_four_failures_send_no_alert(fail_questions, mail_server):
    fail_questions(4)

    assert mail_server.messages == []


def test_five_failures_alert_the_operator(fail_questions, mail_server):
    fail_questions(5)

    [message] = mail_server.messages
    assert message["To"] == "operator@example.com"
    assert "OpenAI returned status 500." in message.get_content()


def test_old_failures_do_not_count(clock, fail_questions, mail_server):
    fail_questions(4)
    clock.shift(timedelta(minutes=31))

    fail_questions(4)

    assert mail_server.messages == []


def test_sends_one_alert_an_hour(clock, subscriber, fail_questions, mail_server):
    message_counts = []
    for _ in range(3):
        fail_questions(6)
        message_counts.append(len(mail_server.messages))
        clock.shift(timedelta(minutes=40))
        subscriber.refresh_session()

    assert message_counts == [1, 1, 2]


def test_an_alert_that_was_not_queued_does_not_throttle_the_next(fail_questions, mail_server):
    with mock.patch("relay.alerts.enqueue_task", return_value=False):
        fail_questions(5)

    fail_questions(1)

    assert len(mail_server.messages) == 1


def test_a_store_outage_alerts_the_operator(install, receipt, google_play, mail_server):
    google_play.failure_status = 503

    for _ in range(5):
        install.verify_receipt(receipt)

    [message] = mail_server.messages
    assert message["Subject"] == "Inkover relay: Google Play keeps failing"


def test_invalid_receipts_send_no_alert(install, mail_server):
    for _ in range(5):
        install.verify_receipt("unknown")

    assert mail_server.messages == []
