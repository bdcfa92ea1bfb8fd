"""JSON logs that hold no text, receipt or token."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


class JsonFormatter(logging.Formatter):
    """Logs an exception's type and stack, but never its message, which can quote a request."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[0]:
            entry["exception"] = record.exc_info[0].__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(record.exc_info[2])
            ]
        return json.dumps(entry)


def build_logging_config(level: str) -> dict[str, Any]:
    """`level` applies to the relay alone: below WARNING, libraries log URLs and headers."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": JsonFormatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "relay": {"level": level.upper()},
            "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        },
    }


def init_request_logs(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _start_request() -> None:
    g.started_at = time.perf_counter()


def _log_request(response: Response) -> Response:
    request_id = uuid4().hex
    response.headers["X-Request-Id"] = request_id
    fields = {
        "request_id": request_id,
        "method": request.method,
        # The route's pattern, since the client chooses the path and the query.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "error_code": g.get("error_code"),
        "duration_ms": round((time.perf_counter() - g.started_at) * 1000, 1),
    }
    logger.info("Request finished.", extra={"fields": fields})
    return response
