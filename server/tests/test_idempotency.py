from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from tests.support.install import Install, get_error
from tests.support.mock_openai import build_error
from tests.support.processes import wait_until


def test_two_retries_are_uncharged_and_the_third_is_charged(subscriber):
    usage = [subscriber.ask_question("key").json["questionsUsed"] for _ in range(4)]

    assert usage == [1, 1, 1, 2]


def test_a_retry_does_not_extend_the_ten_minute_window(clock, subscriber):
    subscriber.ask_question("key")
    clock.shift(timedelta(minutes=9))
    assert subscriber.ask_question("key").json["questionsUsed"] == 1

    clock.shift(timedelta(minutes=2))

    assert subscriber.ask_question("key").json["questionsUsed"] == 2


def test_rejects_the_same_key_with_another_body(subscriber):
    subscriber.ask_question("key")

    response = subscriber.ask_question("key", question="Another question?")

    assert get_error(response) == (422, "idempotency_mismatch")


def test_a_key_belongs_to_one_subscription(client, subscriber, google_play):
    other = Install(client, install_id=subscriber.id)
    other.verify_receipt(google_play.add_purchase())
    subscriber.ask_question("key")

    assert other.ask_question("key", question="Another question?").json["questionsUsed"] == 1


def test_the_first_success_after_failures_is_charged(subscriber, openai):
    openai.response = build_error(500, "server_error")
    subscriber.ask_question("key")
    openai.response = None

    assert subscriber.ask_question("key").json["questionsUsed"] == 1


def test_the_last_question_of_a_period_can_be_retried(subscriber):
    subscriber.use_questions(49)
    subscriber.ask_question("key")

    assert subscriber.ask_question("key").json["questionsUsed"] == 50


def test_a_retry_that_overlaps_the_first_attempt_is_uncharged(subscriber, openai):
    openai.pause_responses()
    with ThreadPoolExecutor() as executor:
        executor.map(subscriber.ask_question, ["key", "key"])
        wait_until(lambda: len(openai.requests) == 2)
        openai.resume_responses()

    assert subscriber.get_entitlement()["questionsUsed"] == 1
