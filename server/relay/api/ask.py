"""POST /ask."""

import hmac
import json
from dataclasses import asdict

import gevent
from flask import copy_current_request_context
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from relay.alerts import track_failures
from relay.api.schemas import AnswerSchema, AskHeadersSchema, AskRequestSchema
from relay.deadline import enforce_deadline
from relay.errors import ApiError, ErrorCode
from relay.extensions import limiter
from relay.live_updates import publish_entitlement
from relay.providers.base import ProviderUnavailableError
from relay.quota import RequestFingerprint, charge_question, release_question, reserve_question
from relay.services import get_services, get_settings
from relay.settings import REQUEST_DEADLINE_SECONDS
from relay.tokens import get_current_identity

blueprint = Blueprint("ask", __name__, description="Questions about protected text")


@blueprint.post("/ask")
@jwt_required()
@limiter.limit(
    lambda: get_settings().ask_rate_limit,
    key_func=lambda: str(get_current_identity().subscription_id),
)
@blueprint.doc(operationId="askQuestion", security=[{"sessionToken": []}])
@blueprint.arguments(AskRequestSchema)
@blueprint.arguments(AskHeadersSchema, location="headers")
@blueprint.response(200, AnswerSchema)
def ask_question(body: dict[str, str], headers: dict[str, str]) -> dict[str, object]:
    """Answer a question. Only a complete answer is charged."""
    identity = get_current_identity()
    if body["install_id"] != identity.install_id:
        raise ApiError(ErrorCode.INSTALL_MISMATCH, "installId differs from the token's install.")
    fingerprint = _compute_fingerprint(headers.get("idempotency_key"), body)

    with enforce_deadline(REQUEST_DEADLINE_SECONDS):
        reservation = reserve_question(identity.subscription_id, fingerprint)
        try:
            with track_failures("AI provider", ProviderUnavailableError):
                answer = get_services().provider.answer_question(body["text"], body["question"])
        except Exception:
            release_question(reservation)
            raise
        entitlement = charge_question(reservation)

    # In its own greenlet, so that an unresponsive Redis cannot delay the answer.
    gevent.spawn(
        copy_current_request_context(publish_entitlement), identity.subscription_id, entitlement
    )
    return {"answer": answer, **asdict(entitlement)}


def _compute_fingerprint(
    idempotency_key: str | None, body: dict[str, str]
) -> RequestFingerprint | None:
    """Use an HMAC, since a plain hash would let a reader of the database confirm a guessed text."""
    if idempotency_key is None:
        return None
    key = get_settings().secret_key.get_secret_value().encode()
    message = json.dumps([idempotency_key, body], sort_keys=True).encode()
    return RequestFingerprint(idempotency_key, hmac.digest(key, message, "sha256"))
