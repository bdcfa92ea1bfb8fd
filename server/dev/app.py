"""The real relay with stand-ins for the AI and the stores, open to the browser preview."""

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from dev.echo_provider import EchoProvider
from dev.fake_store import FakeStore
from relay.app import create_app
from relay.models import Platform
from relay.services import Services
from relay.settings import Settings

SECRET_KEY = SecretStr("development-only-key-that-protects-nothing")


def create_dev_app(database_url: str) -> Flask:
    settings = Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        # Every end-to-end test buys a plan from the same address.
        verify_rate_limit="1200/minute",
    )
    services = Services(provider=EchoProvider(), stores=dict.fromkeys(Platform, FakeStore()))
    app = create_app(settings, services, socket_origins="*")
    CORS(
        app,
        allow_headers=["Authorization", "Content-Type", "Idempotency-Key", "If-Range", "Range"],
        expose_headers=["Accept-Ranges", "Content-Range", "ETag"],
    )
    return app
