from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from relay.tokens import Identity, issue_tokens
from tests.support.install import Install, get_error

UNAUTHORIZED = (401, "unauthorized")


def test_ask_requires_a_token(install):
    assert get_error(install.ask_question()) == UNAUTHORIZED


def test_entitlement_requires_a_token(client):
    assert get_error(client.get("/entitlement")) == UNAUTHORIZED


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_rejects_a_token_that_the_relay_did_not_sign(subscriber, key, algorithm):
    claims = jwt.decode(subscriber.token, options={"verify_signature": False})
    subscriber.token = jwt.encode(claims, key, algorithm)

    assert get_error(subscriber.ask_question()) == UNAUTHORIZED


def test_rejects_a_malformed_token(install):
    install.token = "malformed"

    assert get_error(install.ask_question()) == UNAUTHORIZED


def test_a_token_expires_after_an_hour(clock, subscriber):
    clock.shift(timedelta(minutes=61))

    assert get_error(subscriber.ask_question()) == UNAUTHORIZED


def test_a_refresh_token_renews_an_expired_session(clock, subscriber):
    clock.shift(timedelta(days=89))

    subscriber.refresh_session()

    assert subscriber.ask_question().status_code == 200


def test_a_refresh_token_expires_after_90_days(clock, subscriber):
    clock.shift(timedelta(days=91))

    assert get_error(subscriber.refresh_session()) == UNAUTHORIZED


def test_does_not_renew_a_session_whose_subscription_is_gone(app, install):
    with app.app_context():
        install.refresh_token = issue_tokens(Identity(install.id, uuid4())).refresh_token

    assert get_error(install.refresh_session()) == UNAUTHORIZED


def test_a_refresh_token_cannot_ask(subscriber):
    subscriber.token = subscriber.refresh_token

    assert get_error(subscriber.ask_question()) == UNAUTHORIZED


def test_an_access_token_cannot_refresh(subscriber):
    subscriber.refresh_token = subscriber.token

    assert get_error(subscriber.refresh_session()) == UNAUTHORIZED


def test_a_token_is_bound_to_its_install(subscriber, install):
    install.token = subscriber.token

    assert get_error(install.ask_question()) == (403, "install_mismatch")


def test_an_equal_install_id_does_not_share_another_subscription(client, subscriber, google_play):
    subscriber.use_questions(2)
    other = Install(client, install_id=subscriber.id)
    other.verify_receipt(google_play.add_purchase("pro"))

    assert other.ask_question().json["questionsUsed"] == 1
    assert subscriber.get_entitlement()["questionsUsed"] == 2
