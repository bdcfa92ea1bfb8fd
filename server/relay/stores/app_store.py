"""Apple's App Store Server API and version 2 server notifications.

A reference has the form ENVIRONMENT:ORIGINAL_TRANSACTION_ID.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar

import requests
from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from relay.models import Plan
from relay.stores.base import (
    InvalidNotificationError,
    InvalidReceiptError,
    Purchase,
    StoreUnavailableError,
    get_plan,
)

Payload = TypeVar("Payload")


@dataclass(frozen=True)
class AppleEndpoint:
    """Apple's library binds both a client and a verifier to one environment."""

    client: AppStoreServerAPIClient
    verifier: SignedDataVerifier


class AppStore:
    name = "App Store"

    def __init__(
        self, endpoints: Mapping[Environment, AppleEndpoint], plans_by_product: Mapping[str, Plan]
    ):
        self._endpoints = endpoints
        self._plans_by_product = plans_by_product

    def verify_receipt(self, receipt: str) -> Purchase:
        # A signed transaction stays valid after a refund, so it only identifies the subscription.
        return self.fetch_purchase(self._read_reference(receipt))

    def fetch_purchase(self, reference: str) -> Purchase:
        environment, transaction_id = reference.split(":")
        endpoint = self._endpoints.get(Environment(environment))
        if endpoint is None:
            raise InvalidReceiptError(f"The {environment} environment is not accepted.")
        try:
            response = endpoint.client.get_all_subscription_statuses(transaction_id)
            for group in response.data or []:
                for item in group.lastTransactions or []:
                    if item.originalTransactionId == transaction_id:
                        return self._read_purchase(reference, item, endpoint.verifier)
        except APIException as error:
            message = f"The App Store returned status {error.http_status_code}."
            raise StoreUnavailableError(message) from None
        except (requests.RequestException, VerificationException) as error:
            message = f"The App Store request failed with {type(error).__name__}."
            raise StoreUnavailableError(message) from None
        raise StoreUnavailableError("The App Store does not list the subscription yet.")

    def acknowledge_purchase(self, reference: str, product_id: str) -> None:
        """Do nothing: StoreKit finishes a transaction on the device."""

    def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        try:
            notification = self._decode(SignedDataVerifier.verify_and_decode_notification, payload)
        except InvalidReceiptError as error:
            raise InvalidNotificationError(str(error)) from None
        if notification.data is None or notification.data.signedTransactionInfo is None:
            return None
        return self._read_reference(notification.data.signedTransactionInfo)

    def _read_reference(self, signed_transaction: str) -> str:
        transaction = self._decode(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )
        get_plan(self._plans_by_product, transaction.productId or "")
        return f"{transaction.rawEnvironment}:{transaction.originalTransactionId}"

    def _decode(
        self, verify_and_decode: Callable[[SignedDataVerifier, str], Payload], signed_data: str
    ) -> Payload:
        """Return the payload from the first environment whose verifier accepts `signed_data`."""
        for endpoint in self._endpoints.values():
            try:
                return verify_and_decode(endpoint.verifier, signed_data)
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unavailable.") from None
        raise InvalidReceiptError("The data is not signed by the App Store for this app.")

    def _read_purchase(
        self, reference: str, item: LastTransactionsItem, verifier: SignedDataVerifier
    ) -> Purchase:
        transaction = verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        expires_at = _parse_timestamp(transaction.revocationDate or transaction.expiresDate)
        if item.status is Status.BILLING_GRACE_PERIOD:
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            expires_at = _parse_timestamp(renewal.gracePeriodExpiresDate)
        elif item.status is not Status.ACTIVE:
            expires_at = min(expires_at, datetime.now(UTC))
        product_id = transaction.productId or ""
        return Purchase(
            reference=reference,
            product_id=product_id,
            plan=get_plan(self._plans_by_product, product_id),
            started_at=_parse_timestamp(transaction.purchaseDate),
            expires_at=expires_at,
        )


def _parse_timestamp(milliseconds: int | None) -> datetime:
    if milliseconds is None:
        raise StoreUnavailableError("The App Store omitted a required date.")
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
