from datetime import timedelta

import gevent
import pytest


@pytest.fixture
def connect_socket(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


def list_entitlements(socket):
    # Runs the greenlets that the requests spawned.
    gevent.idle()
    return [event["args"][0] for event in socket.get_received() if event["name"] == "entitlement"]


def test_pushes_a_plan_change(connect_socket, subscriber, install, receipt, google_play):
    socket = connect_socket({"token": subscriber.token})

    install.verify_receipt(google_play.change_plan(receipt, "pro"))

    assert list_entitlements(socket) == [subscriber.get_entitlement()]


def test_pushes_the_usage_of_a_second_phone(connect_socket, subscriber, install, receipt):
    install.verify_receipt(receipt)
    socket = connect_socket({"token": subscriber.token})

    install.ask_question()

    assert [entitlement["questionsUsed"] for entitlement in list_entitlements(socket)] == [1]


def test_pushes_nothing_about_another_subscription(
    connect_socket, subscriber, install, google_play
):
    socket = connect_socket({"token": subscriber.token})

    install.verify_receipt(google_play.add_purchase())
    install.ask_question()

    assert list_entitlements(socket) == []


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "malformed"}])
def test_refuses_a_connection_without_a_valid_token(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_refuses_an_expired_token(clock, connect_socket, subscriber):
    clock.shift(timedelta(minutes=61))

    assert not connect_socket({"token": subscriber.token}).is_connected()


def test_refuses_a_refresh_token(connect_socket, subscriber):
    assert not connect_socket({"token": subscriber.refresh_token}).is_connected()
