"""Sends a marker down every path of /ask, then searches everything that the relay can write to."""

import base64
import re
import socket
from types import SimpleNamespace
from unittest import mock
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from relay.errors import ErrorCode
from relay.models import Base
from tests.support.install import HttpClient, Install
from tests.support.mock_openai import build_answer, build_error, build_refusal
from tests.support.processes import wait_until

MARKER = f"marker{uuid4().hex}"
UPSTREAM_RESPONSES = [
    build_answer(MARKER),
    build_refusal(MARKER),
    build_answer(MARKER, status="incomplete", incomplete_reason="max_output_tokens"),
    build_answer(MARKER, status="failed"),
    build_error(400, "context_length_exceeded", MARKER),
    build_error(400, MARKER, MARKER),
    build_error(429, "rate_limit_exceeded", MARKER),
    build_error(500, "server_error", MARKER),
    f"<html>{MARKER}</html>",
    (f'{{"{MARKER}', {"Content-Type": "application/json"}),
    {"status": "completed", "output": [MARKER]},
]


class MarkerInstall(Install):
    """Puts the marker in every ask, and records the error codes that come back."""

    def __init__(self, client):
        super().__init__(client)
        self.error_codes = set()

    def send_marker(self, idempotency_key=None, **fields):
        fields = {"text": MARKER, "question": MARKER, **fields}
        code = self.ask_question(idempotency_key or uuid4().hex, **fields).json.get("code")
        self.error_codes.add(code)
        return code


def send_invalid_requests(install):
    install.send_marker("key")
    install.send_marker("key", question=f"Another {MARKER}")
    install.send_marker(installId="another-install")
    install.send_marker(question=MARKER * 200)
    install.send_marker(text=[MARKER])
    json_headers = {**install.headers, "Content-Type": "application/json"}
    install.client.post("/ask", data=f'{{"text": "{MARKER}', headers=json_headers)
    with mock.patch.object(install, "token", "malformed"):
        install.send_marker()


def send_body_past_content_length(relay):
    """Gunicorn parses such a body as the next request on the connection."""
    url = urlsplit(relay.url)
    head = f"POST /ask HTTP/1.1\r\nHost: {url.netloc}\r\nContent-Length: 0\r\n\r\n"
    with socket.create_connection((url.hostname, url.port), timeout=60) as connection:
        connection.sendall(f'{head}{{"text": "{MARKER}"}}\r\n\r\n'.encode())
        assert b"400 Bad Request" in connection.makefile("rb").read()


def send_until_error(install, error_code):
    assert any(install.send_marker() == error_code for _ in range(2000))


@pytest.fixture(scope="module")
def scenario(relay, second_relay, openai, google_play, mail_server, database_proxy, redis_proxy):
    install = MarkerInstall(HttpClient(relay.url))
    receipt = google_play.add_purchase()
    with mock.patch.object(google_play, "failure_status", 503):
        install.verify_receipt(receipt)
    install.verify_receipt(receipt)

    for response in UPSTREAM_RESPONSES:
        with mock.patch.object(openai, "response", response):
            install.send_marker()
    wait_until(lambda: mail_server.messages)

    openai.pause_responses()
    with mock.patch.object(install, "client", HttpClient(second_relay.url)):
        install.send_marker()
    openai.resume_responses()

    for proxy in (database_proxy, redis_proxy):
        proxy.refuse_connections()
        install.send_marker()
        proxy.forward_traffic()

    send_invalid_requests(install)
    send_body_past_content_length(relay)
    send_until_error(install, "quota_used")
    google_play.update_purchase(receipt, "EXPIRED", expiry_days=0)
    install.verify_receipt(receipt)
    send_until_error(install, "rate_limited")

    return SimpleNamespace(
        error_codes=install.error_codes,
        credentials=[receipt, install.token, install.refresh_token],
        mail="".join(mail["Subject"] + mail.get_content() for mail in mail_server.messages),
    )


@pytest.fixture
def logs(scenario, log_directory):
    return "".join(path.read_text() for path in log_directory.iterdir())


def test_the_scenario_reaches_success_and_every_error_of_ask(scenario):
    ask_codes = set(ErrorCode) - {ErrorCode.NOT_FOUND, ErrorCode.INVALID_RECEIPT}

    assert scenario.error_codes == {None, *ask_codes}


def test_no_table_holds_the_marker(scenario, engine):
    with engine.connect() as connection:
        rows = [connection.execute(table.select()).all() for table in Base.metadata.sorted_tables]

    assert all(rows)
    assert MARKER not in str([[tuple(row) for row in table_rows] for table_rows in rows])


def test_the_marker_never_travels_to_postgresql(scenario, database_proxy):
    assert b"INSERT INTO reservations" in database_proxy.traffic
    assert MARKER.encode() not in database_proxy.traffic


def test_the_marker_never_travels_to_redis(scenario, redis_proxy):
    traffic = bytes(redis_proxy.traffic)
    # Celery encodes a task's arguments in base64.
    task_bodies = b"".join(map(base64.b64decode, re.findall(rb'"body": ?"([\w+/=]+)"', traffic)))

    assert b"AI provider" in task_bodies
    assert MARKER.encode() not in traffic + task_bodies


def test_no_log_line_holds_the_marker(logs):
    assert '"error_code": "internal_error"' in logs
    assert MARKER not in logs


def test_no_log_line_holds_a_receipt_or_a_token(scenario, logs):
    assert [credential for credential in scenario.credentials if credential in logs] == []


def test_no_mail_holds_the_marker(scenario):
    assert "AI provider" in scenario.mail
    assert MARKER not in scenario.mail
