"""The Google Play Developer API, Google's OAuth endpoints and Pub/Sub pushes."""

import base64
import json
import time
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding
from flask import abort, request

from tests.support.certificates import create_signer, encode_private_key
from tests.support.mock_server import MockServer

PACKAGE_NAME = "com.example.inkover"
PUSH_AUDIENCE = "https://relay.example.com/notifications/google"
PUSH_SERVICE_ACCOUNT = "push@example.com"
ACCESS_TOKEN = "test-google-access-token"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
RENEWED, PURCHASED, REVOKED = 2, 4, 12


def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def format_time(days=0):
    """Return the time `days` from now, in RFC 3339."""
    return (datetime.now(UTC) + timedelta(days=days)).strftime("%Y-%m-%dT%H:%M:%S.000Z")


class MockGooglePlay(MockServer):
    def __init__(self):
        super().__init__()
        self.app.post("/token")(self._issue_access_token)
        self.app.get("/certs")(self._get_certificates)
        self.app.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self._get_purchase)
        acknowledge_path = f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge"
        self.app.post(acknowledge_path)(self._acknowledge_purchase)
        self._service_account_key = generate_rsa_key()
        self._push_signer = create_signer("Test Push Signer", generate_rsa_key())
        self.reset()

    def reset(self):
        self.purchases = {}
        self.failure_status = None
        self.acknowledgement_failure_count = 0
        self.acknowledged_tokens = []

    def build_service_account(self):
        return {
            "type": "service_account",
            "client_email": "relay@example.com",
            "private_key": encode_private_key(self._service_account_key).decode(),
            "token_uri": f"{self.url}/token",
        }

    def add_purchase(self, plan="personal", state="ACTIVE", expiry_days=30, **fields):
        """Create a purchase, and return its token."""
        token = f"token.{uuid4().hex}"
        self.purchases[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "startTime": format_time(),
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": f"inkover.{plan}.monthly"}],
            **fields,
        }
        self.update_purchase(token, state, expiry_days)
        return token

    def update_purchase(self, token, state, expiry_days):
        self.purchases[token]["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        self.purchases[token]["lineItems"][0]["expiryTime"] = format_time(expiry_days)

    def change_plan(self, token, plan):
        self.update_purchase(token, "EXPIRED", expiry_days=0)
        return self.add_purchase(plan, linkedPurchaseToken=token)

    def build_push(self, token, notification_type=RENEWED, kind="subscriptionNotification"):
        notification = {
            "version": "1.0",
            "packageName": PACKAGE_NAME,
            "eventTimeMillis": str(int(time.time() * 1000)),
            kind: {"version": "1.0", "notificationType": notification_type, "purchaseToken": token},
        }
        data = base64.b64encode(json.dumps(notification).encode()).decode()
        return {
            "message": {"data": data, "messageId": uuid4().hex},
            "subscription": "projects/test/subscriptions/play",
        }

    def build_push_headers(self, key=None, **overrides):
        claims = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_SERVICE_ACCOUNT,
            "email_verified": True,
            "iat": int(time.time()),
            "exp": int(time.time()) + 3600,
            **overrides,
        }
        token = jwt.encode(claims, key or self._push_signer.key, "RS256", {"kid": "push"})
        return {"Authorization": f"Bearer {token}"}

    def _issue_access_token(self):
        claims = jwt.decode(
            request.form["assertion"],
            self._service_account_key.public_key(),
            ["RS256"],
            audience="https://oauth2.googleapis.com/token",
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return {"error": "invalid_scope"}, 400
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600, "token_type": "Bearer"}

    def _get_certificates(self):
        return {"push": self._push_signer.certificate.public_bytes(Encoding.PEM).decode()}

    def _get_purchase(self, token):
        if request.authorization.token != ACCESS_TOKEN:
            abort(401)
        if self.failure_status:
            abort(self.failure_status)
        return self.purchases.get(token) or abort(400)

    def _acknowledge_purchase(self, product_id, token):
        purchase = self._get_purchase(token)
        if product_id not in [item["productId"] for item in purchase["lineItems"]]:
            abort(400)
        if self.acknowledgement_failure_count > 0:
            self.acknowledgement_failure_count -= 1
            abort(503)
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        self.acknowledged_tokens.append(token)
        return "", 204
