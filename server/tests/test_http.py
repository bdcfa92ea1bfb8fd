import pytest

from tests.support.install import get_error


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probes_report_ok(client, path):
    assert client.get(path).json == {"status": "ok"}


@pytest.mark.settings(default_rate_limit="1/hour")
def test_probes_are_not_rate_limited(client):
    assert [client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_an_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_an_unsupported_method_has_the_error_shape(client):
    assert get_error(client.get("/ask")) == (405, "invalid_request")


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"null", b"\xff\xfe"])
def test_rejects_a_body_that_is_not_a_json_object(client, body):
    response = client.post("/entitlement/verify", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_rejects_an_unknown_platform(install, receipt):
    assert get_error(install.verify_receipt(receipt, "windows")) == (400, "invalid_request")


def test_an_answer_must_not_be_cached(subscriber):
    assert subscriber.ask_question().headers["Cache-Control"] == "no-store"


@pytest.mark.settings(ask_rate_limit="1/hour")
def test_the_rate_limit_is_a_503_not_a_429(subscriber):
    subscriber.ask_question()

    assert get_error(subscriber.ask_question()) == (503, "rate_limited")


@pytest.mark.settings(ask_rate_limit="1/hour", default_rate_limit="1/hour")
def test_subscriptions_at_one_address_have_separate_rate_limits(subscriber, install, google_play):
    install.verify_receipt(google_play.add_purchase())
    subscriber.ask_question()

    assert install.ask_question().status_code == 200


@pytest.mark.settings(verify_rate_limit="1/hour")
def test_verification_is_rate_limited(install):
    install.verify_receipt("unknown")

    assert get_error(install.verify_receipt("unknown")) == (503, "rate_limited")


def list_statuses_by_forwarded_address(client):
    return [
        client.get("/specialists", headers={"X-Forwarded-For": address}).status_code
        for address in ("192.0.2.1", "192.0.2.2")
    ]


@pytest.mark.settings(default_rate_limit="1/hour", trusted_proxy_count=1)
def test_limits_by_forwarded_address_behind_a_trusted_proxy(client):
    assert list_statuses_by_forwarded_address(client) == [200, 200]


@pytest.mark.settings(default_rate_limit="1/hour")
def test_ignores_the_forwarded_address_by_default(client):
    assert list_statuses_by_forwarded_address(client) == [200, 503]
