"""The API's error codes, and the exception that carries one."""

import enum
from http import HTTPStatus

from relay.entitlements import Entitlement


class ErrorCode(enum.StrEnum):
    INVALID_REQUEST = enum.auto()
    UNAUTHORIZED = enum.auto()
    SUBSCRIPTION_EXPIRED = enum.auto()
    INSTALL_MISMATCH = enum.auto()
    NOT_FOUND = enum.auto()
    TOO_LARGE = enum.auto()
    INVALID_RECEIPT = enum.auto()
    IDEMPOTENCY_MISMATCH = enum.auto()
    ANSWER_REFUSED = enum.auto()
    ANSWER_TRUNCATED = enum.auto()
    QUOTA_USED = enum.auto()
    INTERNAL_ERROR = enum.auto()
    RATE_LIMITED = enum.auto()
    UNAVAILABLE = enum.auto()
    TIMEOUT = enum.auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SUBSCRIPTION_EXPIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.INSTALL_MISMATCH: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IDEMPOTENCY_MISMATCH: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.ANSWER_REFUSED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.ANSWER_TRUNCATED: HTTPStatus.UNPROCESSABLE_ENTITY,
    # The app reads 429 as "quota used", so no other error may have that status.
    ErrorCode.QUOTA_USED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.RATE_LIMITED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.TIMEOUT: HTTPStatus.GATEWAY_TIMEOUT,
}


class ApiError(Exception):
    """Ends a request with an error response. The message must not quote the request."""

    def __init__(self, code: ErrorCode, message: str, entitlement: Entitlement | None = None):
        super().__init__(message)
        self.code = code
        self.message = message
        self.entitlement = entitlement
