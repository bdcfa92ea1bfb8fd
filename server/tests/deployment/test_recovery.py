from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.install import get_error
from tests.support.processes import wait_until


@pytest.fixture(params=["refuse_connections", "discard_traffic"])
def start_redis_outage(request, redis_proxy):
    return getattr(redis_proxy, request.param)


def test_asks_succeed_after_postgresql_drops_its_connections(subscriber, database_proxy):
    subscriber.use_questions(4)

    database_proxy.drop_connections()

    assert [subscriber.ask_question().status_code for _ in range(4)] == [200] * 4


def test_an_ask_in_flight_survives_dropped_connections(subscriber, openai, database_proxy):
    openai.pause_responses()
    with ThreadPoolExecutor() as executor:
        future = executor.submit(subscriber.ask_question)
        wait_until(lambda: openai.requests)
        database_proxy.drop_connections()
        openai.resume_responses()

    assert future.result().json["questionsUsed"] == 1


def test_asks_fail_only_while_postgresql_is_down(subscriber, database_proxy):
    database_proxy.refuse_connections()
    assert get_error(subscriber.ask_question()) == (503, "unavailable")

    database_proxy.forward_traffic()

    assert subscriber.ask_question().json["questionsUsed"] == 1


def test_is_healthy_but_not_ready_without_postgresql(client, database_proxy):
    database_proxy.refuse_connections()

    assert (client.get("/health").status_code, client.get("/ready").status_code) == (200, 503)


def test_is_degraded_without_redis(client, start_redis_outage):
    start_redis_outage()

    assert client.get("/ready").json == {"status": "degraded"}


def test_asks_succeed_without_redis(subscriber, start_redis_outage):
    start_redis_outage()

    assert [subscriber.ask_question().status_code for _ in range(3)] == [200] * 3


def test_purchases_are_verified_without_redis(install, receipt, start_redis_outage):
    start_redis_outage()

    assert install.verify_receipt(receipt).json["state"] == "active"


def test_tasks_run_again_after_a_redis_outage(install, google_play, redis_proxy):
    first_receipt = google_play.add_purchase()
    install.verify_receipt(first_receipt)
    wait_until(lambda: first_receipt in google_play.acknowledged_tokens)
    redis_proxy.refuse_connections()
    second_receipt = google_play.add_purchase()
    install.verify_receipt(second_receipt)

    redis_proxy.forward_traffic()
    install.verify_receipt(second_receipt)

    wait_until(lambda: second_receipt in google_play.acknowledged_tokens)
    assert google_play.acknowledged_tokens == [first_receipt, second_receipt]
