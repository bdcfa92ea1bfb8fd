"""JSON logs that hold no text, receipt or token."""

import json
import logging
import traceback
from datetime import UTC, datetime
from typing import Any


class JsonFormatter(logging.Formatter):
    """Logs an exception's type and stack, but never its message, which can quote a request."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "message": _get_safe_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[0]:
            entry["exception"] = record.exc_info[0].__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(record.exc_info[2])
            ]
        return json.dumps(entry)


def _get_safe_message(record: logging.LogRecord) -> str:
    message = record.getMessage()
    # Gunicorn quotes the line that it cannot parse, which is the body if Content-Length is wrong.
    if record.name == "gunicorn.error" and message.startswith("Invalid request"):
        return "Invalid HTTP request."
    return message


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
            # The access log quotes paths and queries.
            "gunicorn.access": {"level": "WARNING"},
            "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        },
    }
