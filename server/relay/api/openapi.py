"""Registers the routes. `python -m relay.api.openapi` prints their OpenAPI document."""

import json
from typing import Any

from flask import Flask
from flask_smorest import Api

from relay.api import ask, entitlement, health, notifications, session, specialists
from relay.api.schemas import ErrorSchema

BEARER_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class RelayApi(Api):
    ERROR_SCHEMA = ErrorSchema


def register_routes(app: Flask) -> RelayApi:
    api = RelayApi(
        app, spec_kwargs={"title": "Inkover relay", "version": "1.0.0", "openapi_version": "3.1.0"}
    )
    for name in ("sessionToken", "refreshToken", "pubSubToken"):
        api.spec.components.security_scheme(name, BEARER_SCHEME)
    for module in (ask, entitlement, session, notifications, specialists, health):
        api.register_blueprint(module.blueprint)
    return api


def build_document() -> dict[str, Any]:
    return dict(register_routes(Flask(__name__)).spec.to_dict())


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))
