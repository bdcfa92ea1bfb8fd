"""Turns every exception into the API's one error shape."""

import logging
from http import HTTPStatus

import sqlalchemy.exc
from flask import Flask, Response, g, jsonify
from flask_jwt_extended import JWTManager
from werkzeug.exceptions import HTTPException

from relay.api.schemas import ErrorSchema
from relay.errors import STATUS_BY_CODE, ApiError, ErrorCode
from relay.providers.base import (
    AnswerRefusedError,
    AnswerTruncatedError,
    ContextTooLongError,
    ProviderTimeoutError,
    ProviderUnavailableError,
)
from relay.stores.base import InvalidNotificationError, InvalidReceiptError, StoreUnavailableError

logger = logging.getLogger(__name__)

# The relay writes these exceptions' messages itself, so they are safe to return.
CODE_BY_EXCEPTION: dict[type[Exception], ErrorCode] = {
    AnswerRefusedError: ErrorCode.ANSWER_REFUSED,
    AnswerTruncatedError: ErrorCode.ANSWER_TRUNCATED,
    ContextTooLongError: ErrorCode.TOO_LARGE,
    InvalidNotificationError: ErrorCode.UNAUTHORIZED,
    InvalidReceiptError: ErrorCode.INVALID_RECEIPT,
    ProviderTimeoutError: ErrorCode.TIMEOUT,
    ProviderUnavailableError: ErrorCode.UNAVAILABLE,
    StoreUnavailableError: ErrorCode.UNAVAILABLE,
    TimeoutError: ErrorCode.TIMEOUT,
}
CODE_BY_STATUS: dict[int | None, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
}


def register_error_handlers(app: Flask, jwt_manager: JWTManager) -> None:
    app.register_error_handler(ApiError, _build_response)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_outage)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_outage)
    app.register_error_handler(Exception, _handle_exception)
    jwt_manager.unauthorized_loader(_reject_token)
    jwt_manager.invalid_token_loader(_reject_token)
    jwt_manager.expired_token_loader(_reject_token)


def _build_response(error: ApiError) -> Response:
    g.error_code = error.code
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = STATUS_BY_CODE[error.code]
    return response


def _reject_token(*_details: object) -> Response:
    message = "The bearer token is missing, invalid or expired."
    return _build_response(ApiError(ErrorCode.UNAUTHORIZED, message))


def _handle_http_error(error: HTTPException) -> Response:
    # webargs attaches its validation messages, by location and field, as `data`.
    if validation_messages := getattr(error, "data", {}).get("messages"):
        message = f"The request is invalid: {validation_messages}"
        return _build_response(ApiError(ErrorCode.INVALID_REQUEST, message))
    message = f"{error.name}: {error.description}"
    if error.code in CODE_BY_STATUS:
        return _build_response(ApiError(CODE_BY_STATUS[error.code], message))

    response = _build_response(ApiError(ErrorCode.INVALID_REQUEST, message))
    response.status_code = error.code or response.status_code
    # Keeps Allow for a 405 and Content-Range for a 416.
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable.", exc_info=error)
    return _build_response(ApiError(ErrorCode.UNAVAILABLE, "The database is unavailable."))


def _handle_exception(error: Exception) -> Response:
    if code := CODE_BY_EXCEPTION.get(type(error)):
        return _build_response(ApiError(code, str(error)))
    logger.error("The request failed unexpectedly.", exc_info=error)
    return _build_response(ApiError(ErrorCode.INTERNAL_ERROR, "The request failed unexpectedly."))
