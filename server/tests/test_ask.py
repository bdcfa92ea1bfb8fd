from concurrent.futures import ThreadPoolExecutor

import pytest

from relay.extensions import db
from tests.support.install import QUESTION, TEXT, get_error
from tests.support.mock_openai import build_answer, build_error, build_refusal
from tests.support.processes import wait_until

UPSTREAM_FAILURES = {
    "server error": (build_error(500, "server_error"), (503, "unavailable")),
    "rate limit": (build_error(429, "rate_limit_exceeded"), (503, "unavailable")),
    "invalid key": (build_error(401, "invalid_api_key"), (503, "unavailable")),
    "context length": (build_error(400, "context_length_exceeded"), (413, "too_large")),
    "HTML body": ("<html>Bad gateway</html>", (503, "unavailable")),
    "broken JSON": (("{", {"Content-Type": "application/json"}), (503, "unavailable")),
    "empty object": (("{}", {"Content-Type": "application/json"}), (503, "unavailable")),
    "empty answer": (build_answer(" "), (503, "unavailable")),
    "failed response": (build_answer("Part", status="failed"), (503, "unavailable")),
    "refusal": (build_refusal("No."), (422, "answer_refused")),
    "content filter": (
        build_answer("Part", status="incomplete", incomplete_reason="content_filter"),
        (422, "answer_refused"),
    ),
    "truncation": (
        build_answer("Part", status="incomplete", incomplete_reason="max_output_tokens"),
        (422, "answer_truncated"),
    ),
}


def test_returns_the_upstream_answer(subscriber, openai):
    openai.response = build_answer("[NAME_1] earned **$52,000**.")

    assert subscriber.ask_question().json["answer"] == "[NAME_1] earned **$52,000**."


def test_charges_one_question_for_an_answer(subscriber):
    assert subscriber.ask_question().json["questionsUsed"] == 1


@pytest.mark.parametrize("text", [TEXT, "", "  Zoë\r\n\t東京 🐕 \x00 '; -- {x} %s  "])
def test_forwards_text_and_question_unchanged(subscriber, openai, text):
    subscriber.ask_question(text=text)

    assert [message["content"] for message in openai.requests[0]["input"]] == [text, QUESTION]


def test_uses_the_configured_model(subscriber, openai):
    subscriber.ask_question()

    assert openai.requests[0]["model"] == "test-model"


def test_turns_provider_storage_off(subscriber, openai):
    subscriber.ask_question()

    assert openai.requests[0]["store"] is False
    assert openai.requests[0]["prompt_cache_options"] == {"mode": "explicit"}


def test_instructs_the_model_to_keep_placeholders(subscriber, openai):
    subscriber.ask_question()

    assert "placeholder verbatim" in openai.requests[0]["instructions"]


def test_does_not_forward_the_install_id(subscriber, openai):
    subscriber.ask_question()

    assert subscriber.id not in str(openai.requests[0])


@pytest.mark.parametrize(
    ("upstream_response", "expected_error"), UPSTREAM_FAILURES.values(), ids=UPSTREAM_FAILURES
)
def test_reports_an_upstream_failure_without_charging(
    subscriber, openai, upstream_response, expected_error
):
    openai.response = upstream_response

    assert get_error(subscriber.ask_question()) == expected_error
    assert subscriber.get_entitlement()["questionsUsed"] == 0


def test_does_not_retry_the_upstream(subscriber, openai):
    openai.response = build_error(500, "server_error")

    subscriber.ask_question()

    assert len(openai.requests) == 1


@pytest.mark.settings(openai_timeout_seconds=0.2)
def test_times_out_without_charging(subscriber, openai):
    openai.pause_responses()

    assert get_error(subscriber.ask_question()) == (504, "timeout")
    assert subscriber.get_entitlement()["questionsUsed"] == 0


def test_holds_no_database_connection_during_the_upstream_call(app, subscriber, openai):
    openai.pause_responses()
    with ThreadPoolExecutor() as executor, app.app_context():
        executor.submit(subscriber.ask_question)
        wait_until(lambda: openai.requests)
        connection_count = db.engine.pool.checkedout()
        openai.resume_responses()

    assert connection_count == 0


def test_accepts_text_and_question_at_their_limits(subscriber):
    response = subscriber.ask_question(text="🐕" * 400_000, question="🐕" * 4_000)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "length"), [("text", 400_001), ("question", 4_001), ("padding", 5_000_000)]
)
def test_rejects_an_oversized_request(subscriber, field, length):
    assert get_error(subscriber.ask_question(**{field: "a" * length})) == (413, "too_large")


@pytest.mark.parametrize(
    ("field", "value"),
    [("question", " \n"), ("question", None), ("text", 5), ("text", "\ud83d"), ("installId", "")],
)
def test_names_the_invalid_field(subscriber, field, value):
    response = subscriber.ask_question(**{field: value})

    assert get_error(response) == (400, "invalid_request")
    assert field in response.json["message"]
