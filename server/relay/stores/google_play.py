"""The Google Play Developer API, and real-time developer notifications pushed by Pub/Sub.

A receipt and a reference are both the purchase token.
"""

import base64
import json
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import AuthorizedSession, Request
from google.oauth2 import id_token
from google.oauth2.service_account import Credentials

from relay.models import Plan
from relay.stores.base import (
    InvalidNotificationError,
    InvalidReceiptError,
    PaymentPendingError,
    Purchase,
    StoreUnavailableError,
    get_plan,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_ISSUERS = {"accounts.google.com", "https://accounts.google.com"}
TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 60
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    # Renewal is off, and access lasts until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED",
}


@dataclass(frozen=True)
class PushIdentity:
    """What the OpenID Connect token of a Pub/Sub push must prove."""

    audience: str
    service_account: str
    certificates_url: str


class GooglePlay:
    name = "Google Play"

    def __init__(
        self,
        *,
        credentials: Credentials,
        api_url: str,
        package_name: str,
        push_identity: PushIdentity,
        plans_by_product: Mapping[str, Plan],
    ):
        self._session = AuthorizedSession(credentials.with_scopes([SCOPE]))
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._package_name = package_name
        self._push_identity = push_identity
        self._plans_by_product = plans_by_product

    def verify_receipt(self, receipt: str) -> Purchase:
        return self.fetch_purchase(receipt)

    def fetch_purchase(self, reference: str) -> Purchase:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{quote(reference, safe='')}")
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError("Google Play does not know the purchase token for this app.")
        _check_status(response)
        try:
            return self._read_purchase(reference, response.json())
        except (KeyError, ValueError):
            raise StoreUnavailableError("Google Play returned a malformed purchase.") from None

    def acknowledge_purchase(self, reference: str, product_id: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{quote(reference, safe='')}:acknowledge"
        _check_status(self._send_request("POST", path, body={}))

    def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        self._verify_push_token(bearer_token)
        try:
            notification = json.loads(base64.b64decode(payload))
        except ValueError:
            raise InvalidNotificationError("message.data is not base64-encoded JSON.") from None
        if notification.get("packageName") != self._package_name:
            return None
        for kind in ("subscriptionNotification", "voidedPurchaseNotification"):
            if kind in notification:
                return str(notification[kind]["purchaseToken"])
        return None

    def _verify_push_token(self, bearer_token: str | None) -> None:
        if not bearer_token:
            raise InvalidNotificationError("The push has no bearer token.")
        try:
            claims = id_token.verify_token(
                bearer_token,
                Request(),
                audience=self._push_identity.audience,
                certs_url=self._push_identity.certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError:
            raise StoreUnavailableError("Google's signing certificates are unavailable.") from None
        except (GoogleAuthError, ValueError):
            raise InvalidNotificationError("The push's bearer token is invalid.") from None
        if not (
            claims.get("iss") in TOKEN_ISSUERS
            and claims.get("email") == self._push_identity.service_account
            and claims.get("email_verified")
        ):
            raise InvalidNotificationError("The push comes from another service account.")

    def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> requests.Response:
        try:
            response: requests.Response = self._session.request(
                method, f"{self._purchases_url}/{path}", json=body, timeout=TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            # The cause quotes the URL, which contains the purchase token.
            message = f"The Google Play request failed with {type(error).__name__}."
            raise StoreUnavailableError(message) from None
        return response

    def _read_purchase(self, reference: str, resource: dict[str, Any]) -> Purchase:
        state = resource["subscriptionState"]
        if state == "SUBSCRIPTION_STATE_PENDING":
            raise PaymentPendingError("Google Play has not collected the payment yet.")
        if state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
            raise InvalidReceiptError("The purchase was canceled before it was paid.")

        # A deferred downgrade lists the next product too, without expiryTime until it starts.
        line_item = max(
            (item for item in resource["lineItems"] if "expiryTime" in item), key=_parse_expiry
        )
        expires_at = _parse_expiry(line_item)
        is_entitled = state in ENTITLED_STATES
        is_unacknowledged = resource["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING"
        return Purchase(
            reference=reference,
            product_id=line_item["productId"],
            plan=get_plan(self._plans_by_product, line_item["productId"]),
            started_at=datetime.fromisoformat(resource["startTime"]),
            expires_at=expires_at if is_entitled else min(expires_at, datetime.now(UTC)),
            needs_acknowledgement=is_entitled and is_unacknowledged,
            replaced_reference=resource.get("linkedPurchaseToken"),
        )


def _parse_expiry(line_item: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(line_item["expiryTime"])


def _check_status(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google Play returned status {response.status_code}.")
