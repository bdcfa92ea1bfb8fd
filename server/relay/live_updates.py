"""Pushes entitlement changes over Socket.IO, to one room a subscription."""

import logging
from typing import cast
from uuid import UUID

from flask import Flask, current_app
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from socketio import RedisManager

from relay.api.schemas import EntitlementSchema
from relay.entitlements import Entitlement
from relay.settings import REDIS_TIMEOUT_OPTIONS, Settings
from relay.tokens import read_identity

MAX_MESSAGE_BYTES = 4096

_entitlement_schema = EntitlementSchema()


def init_live_updates(app: Flask, settings: Settings, allowed_origins: str | None) -> None:
    client_manager = None
    if settings.redis_url:
        client_manager = RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:socketio",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        )
    socketio = SocketIO(
        app,
        async_mode="gevent",
        client_manager=client_manager,
        cors_allowed_origins=allowed_origins,
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Long polling would need sticky sessions.
        transports=["websocket"],
    )
    socketio.on_event("connect", _accept_connection)


def publish_entitlement(subscription_id: UUID, entitlement: Entitlement) -> None:
    """Emit to every worker's clients. Without Redis, only this worker's clients receive it."""
    socketio = cast(SocketIO, current_app.extensions["socketio"])
    socketio.emit("entitlement", _entitlement_schema.dump(entitlement), to=str(subscription_id))


def _accept_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return False
    if claims["type"] != "access":
        return False
    join_room(str(read_identity(claims).subscription_id))
    return True
