"""The application factory."""

from flask import Flask, Response
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from relay.api.error_handlers import register_error_handlers
from relay.api.openapi import register_routes
from relay.extensions import db, limiter, mail
from relay.live_updates import init_live_updates
from relay.request_logs import init_request_logs
from relay.services import Services
from relay.settings import REDIS_TIMEOUT_OPTIONS, Settings, parse_database_url
from relay.task_queue import init_task_queue

# The longest text and question fit even when JSON escapes each character as a surrogate pair.
MAX_REQUEST_BYTES = 5_000_000
DATABASE_CONNECT_TIMEOUT_SECONDS = 5
DATABASE_POOL_TIMEOUT_SECONDS = 20


def create_app(
    settings: Settings, services: Services, *, socket_origins: str | None = None
) -> Flask:
    """`socket_origins` lets browsers on other origins open a Socket.IO connection."""
    app = Flask("relay", static_folder=None)
    app.config.update(_build_config(settings))
    app.extensions["relay.settings"] = settings
    app.extensions["relay.services"] = services

    init_request_logs(app)
    db.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_task_queue(app, settings)
    init_live_updates(app, settings, socket_origins)
    register_routes(app)
    register_error_handlers(app, JWTManager(app))
    app.after_request(_forbid_caching)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _build_config(settings: Settings) -> dict[str, object]:
    return {
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "JWT_SECRET_KEY": settings.secret_key.get_secret_value(),
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
            "hide_parameters": True,
            "max_overflow": 0,
            "pool_pre_ping": True,
            "pool_size": settings.database_pool_size,
            "pool_timeout": DATABASE_POOL_TIMEOUT_SECONDS,
        },
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_STORAGE_OPTIONS": {
            **REDIS_TIMEOUT_OPTIONS,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password.get_secret_value(),
    }


def _forbid_caching(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    return response
