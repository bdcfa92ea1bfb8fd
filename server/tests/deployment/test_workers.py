import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import requests
import socketio
from flask import Response

from tests.support.install import HttpClient, get_error
from tests.support.processes import find_free_port, run_module, wait_until


def test_200_concurrent_asks_on_two_workers_get_exactly_50_answers(relay, subscriber, openai):
    openai.pause_responses()
    with ThreadPoolExecutor(200) as executor:
        futures = [executor.submit(subscriber.ask_question, f"key-{i}") for i in range(200)]
        wait_until(lambda: len(openai.requests) + sum(f.done() for f in futures) >= 200)
        openai.resume_responses()

    assert Counter(future.result().status_code for future in futures) == {200: 50, 429: 150}
    assert subscriber.get_entitlement()["questionsUsed"] == 50
    assert len(relay.list_serving_pids("/ask")) >= 2


def test_a_worker_that_is_killed_during_an_ask_charges_nothing(relay, subscriber, openai):
    openai.pause_responses()
    with ThreadPoolExecutor() as executor:
        future = executor.submit(subscriber.ask_question)
        wait_until(lambda: openai.requests)
        for worker in relay.list_workers():
            worker.kill()
    openai.resume_responses()

    assert isinstance(future.exception(), requests.ConnectionError)
    assert subscriber.get_entitlement()["questionsUsed"] == 0


def test_the_deadline_ends_a_response_that_never_stops_arriving(second_relay, subscriber, openai):
    def stream_whitespace():
        while True:
            yield " "
            time.sleep(0.1)

    openai.response = Response(stream_whitespace(), mimetype="application/json")
    subscriber.client = HttpClient(second_relay.url)

    response = subscriber.ask_question()

    assert get_error(response) == (504, "timeout")
    assert response.json["message"] == "OpenAI did not answer within 1 s."


def test_a_refund_reaches_a_socket_on_another_worker(
    client, second_relay, subscriber, receipt, google_play
):
    socket = socketio.Client(handle_sigint=False)
    entitlements = []
    socket.on("entitlement", entitlements.append)
    socket.connect(
        second_relay.url,
        auth={"token": subscriber.token},
        transports=["websocket"],
        wait_timeout=30,
    )
    google_play.update_purchase(receipt, "EXPIRED", expiry_days=0)

    # The worker subscribes to Redis in the background after its first connection.
    def is_push_delivered():
        headers = google_play.build_push_headers()
        client.post("/notifications/google", json=google_play.build_push(receipt), headers=headers)
        return entitlements

    wait_until(is_push_delivered)
    socket.disconnect()

    assert entitlements[0]["state"] == "expired"


def test_production_allows_no_cross_origin_request(relay):
    headers = {"Origin": "http://localhost:8081"}

    response = requests.get(f"{relay.url}/health", headers=headers, timeout=60)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_gunicorn_exits_without_its_secrets(tmp_path):
    log_path = tmp_path / "relay.log"
    arguments = ["gunicorn", "--bind", f"127.0.0.1:{find_free_port()}"]

    with run_module(arguments, {}, log_path) as process:
        assert process.wait(timeout=90) != 0

    assert "SECRET_KEY: Field required" in log_path.read_text()
