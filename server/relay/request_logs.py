"""One log line a request."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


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
