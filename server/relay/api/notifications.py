"""The stores' server notifications. An error status makes the store send one again."""

from flask import request
from flask_smorest import Blueprint

from relay.api.schemas import AppleNotificationSchema, GoogleNotificationSchema
from relay.models import Platform
from relay.store_sync import handle_notification

blueprint = Blueprint("notifications", __name__, description="Called by the app stores")


@blueprint.post("/notifications/apple")
@blueprint.doc(operationId="receiveAppleNotification")
@blueprint.arguments(AppleNotificationSchema, as_kwargs=True)
@blueprint.response(204)
def receive_apple_notification(signed_payload: str) -> None:
    """Receive an App Store server notification, version 2."""
    handle_notification(Platform.IOS, signed_payload, bearer_token=None)


@blueprint.post("/notifications/google")
@blueprint.doc(operationId="receiveGoogleNotification", security=[{"pubSubToken": []}])
@blueprint.arguments(GoogleNotificationSchema, as_kwargs=True)
@blueprint.response(204)
def receive_google_notification(message: dict[str, str]) -> None:
    """Receive a Google Play real-time developer notification from a Pub/Sub push."""
    bearer_token = request.authorization.token if request.authorization else None
    handle_notification(Platform.ANDROID, message["data"], bearer_token)
