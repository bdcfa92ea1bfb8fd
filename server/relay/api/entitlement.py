"""GET /entitlement and POST /entitlement/verify."""

from dataclasses import asdict
from http import HTTPStatus

from flask import jsonify
from flask.typing import ResponseReturnValue
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from relay import quota, store_sync
from relay.api.schemas import (
    EntitlementSchema,
    PendingPurchaseSchema,
    VerifiedPurchaseSchema,
    VerifyRequestSchema,
)
from relay.entitlements import Entitlement
from relay.extensions import limiter
from relay.models import Plan, Platform
from relay.services import get_settings
from relay.stores.base import PaymentPendingError, StoreUnavailableError
from relay.tokens import Identity, get_current_identity, issue_tokens

blueprint = Blueprint("entitlement", __name__, description="Plans and their quota")


@blueprint.get("/entitlement")
@jwt_required()
@blueprint.doc(operationId="getEntitlement", security=[{"sessionToken": []}])
@blueprint.response(200, EntitlementSchema)
def get_entitlement() -> Entitlement:
    """Return the plan and the usage of the token's subscription."""
    return quota.get_entitlement(get_current_identity().subscription_id)


@blueprint.post("/entitlement/verify")
@limiter.limit(lambda: get_settings().verify_rate_limit)
@blueprint.doc(operationId="verifyPurchase")
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, VerifiedPurchaseSchema)
@blueprint.alt_response(
    202,
    schema=PendingPurchaseSchema,
    description="The store is unavailable or still awaits payment. Send the receipt again later.",
    success=True,
)
def verify_purchase(install_id: str, platform: Platform, receipt: str) -> ResponseReturnValue:
    """Verify a receipt with its store, and start a session."""
    try:
        subscription_id, entitlement = store_sync.verify_receipt(platform, receipt)
    except (PaymentPendingError, StoreUnavailableError):
        return jsonify(plan=Plan.FREE, state="pending"), HTTPStatus.ACCEPTED
    tokens = issue_tokens(Identity(install_id, subscription_id))
    return {**asdict(entitlement), **asdict(tokens)}
