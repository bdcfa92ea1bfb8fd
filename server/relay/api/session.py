"""POST /session/refresh."""

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from relay.api.schemas import SessionSchema
from relay.quota import check_subscription_exists
from relay.tokens import Tokens, get_current_identity, issue_tokens

blueprint = Blueprint("session", __name__, description="Session tokens")


@blueprint.post("/session/refresh")
@jwt_required(refresh=True)
@blueprint.doc(operationId="refreshSession", security=[{"refreshToken": []}])
@blueprint.response(200, SessionSchema)
def refresh_session() -> Tokens:
    """Exchange a refresh token for a new pair of tokens."""
    identity = get_current_identity()
    check_subscription_exists(identity.subscription_id)
    return issue_tokens(identity)
