import json
import logging
from unittest import mock

import pytest

from relay.logs import JsonFormatter
from relay.providers.openai_provider import OpenAIProvider
from tests.support.install import get_error

MARKER = "private-marker"


@pytest.fixture(autouse=True)
def format_logs(caplog):
    caplog.set_level(logging.INFO, logger="relay")
    with mock.patch.object(caplog.handler, "formatter", JsonFormatter()):
        yield


@pytest.fixture
def break_provider():
    with mock.patch.object(OpenAIProvider, "answer_question", side_effect=ValueError(MARKER)):
        yield


def test_logs_one_json_line_a_request(client, caplog):
    response = client.get("/entitlement")

    entry = json.loads(caplog.text)
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["route"], entry["status"], entry["error_code"]) == (
        "/entitlement",
        401,
        "unauthorized",
    )


def test_logs_neither_the_path_nor_the_query(client, caplog):
    client.get(f"/{MARKER}?text={MARKER}")

    assert json.loads(caplog.text)["status"] == 404
    assert MARKER not in caplog.text


@pytest.mark.usefixtures("break_provider")
def test_logs_an_unexpected_exception_without_its_message(subscriber, caplog):
    subscriber.ask_question()

    assert '"exception": "ValueError"' in caplog.text
    assert MARKER not in caplog.text


@pytest.mark.usefixtures("break_provider")
def test_returns_an_unexpected_exception_without_its_message(subscriber):
    response = subscriber.ask_question()

    assert get_error(response) == (500, "internal_error")
    assert MARKER not in response.text
