"""The App Store Server API, its signed data and its OCSP responder."""

import base64
from datetime import UTC, datetime, timedelta
from itertools import pairwise
from uuid import uuid4

import jwt
from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp
from flask import request

from tests.support.certificates import create_apple_chain, generate_ec_key
from tests.support.mock_server import MockServer

BUNDLE_ID = "com.example.inkover"
APP_ID = 1234567890
TRANSACTION_ID = "2000000000000001"
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)


def compute_timestamp(days=0):
    """Return the time `days` from now, in milliseconds."""
    return int((datetime.now(UTC) + timedelta(days=days)).timestamp()) * 1000


class MockAppStore(MockServer):
    def __init__(self):
        super().__init__()
        self.app.get("/inApps/v1/subscriptions/<transaction_id>")(self._get_statuses)
        self.app.post("/ocsp")(self._answer_ocsp)
        self.api_key = generate_ec_key()
        self.chain = create_apple_chain(f"{self.url}/ocsp")
        self.reset()

    def reset(self):
        self.last_transactions = {}
        self.failure_status = None
        self.ocsp_failure_status = None

    def create_client_class(self):
        """Apple's client has no option for its address, so a subclass redirects it."""
        base_url = self.url

        class LoopbackClient(AppStoreServerAPIClient):
            def _get_full_url(self, path):
                return base_url + path

        assert hasattr(AppStoreServerAPIClient, "_get_full_url")
        return LoopbackClient

    def sign_payload(self, payload, chain=None):
        chain = chain or self.chain
        certificates = [signer.certificate.public_bytes(Encoding.DER) for signer in chain]
        headers = {"x5c": [base64.b64encode(der).decode() for der in certificates]}
        payload = {**payload, "signedDate": compute_timestamp()}
        return jwt.encode(payload, chain[0].key, "ES256", headers)

    def sign_transaction(self, plan="personal", chain=None, **fields):
        transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "transactionId": TRANSACTION_ID,
            "bundleId": BUNDLE_ID,
            "productId": f"inkover.{plan}.monthly",
            "type": "Auto-Renewable Subscription",
            "environment": "Production",
            "purchaseDate": compute_timestamp(),
            "expiresDate": compute_timestamp(days=30),
        }
        return self.sign_payload({**transaction, **fields}, chain)

    def set_subscription(self, status=ACTIVE, grace_days=None, environment="Production", **fields):
        """Set what the API reports, and return the signed transaction."""
        signed_transaction = self.sign_transaction(environment=environment, **fields)
        renewal = {"originalTransactionId": TRANSACTION_ID, "environment": environment}
        if grace_days:
            renewal["gracePeriodExpiresDate"] = compute_timestamp(days=grace_days)
        self.last_transactions[TRANSACTION_ID] = {
            "status": status,
            "originalTransactionId": TRANSACTION_ID,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self.sign_payload(renewal),
        }
        return signed_transaction

    def build_notification(self, notification_type, chain=None, **data_fields):
        data = {"bundleId": BUNDLE_ID, "appAppleId": APP_ID, "environment": "Production"}
        if last_transaction := self.last_transactions.get(TRANSACTION_ID):
            for key in ("status", "signedTransactionInfo", "signedRenewalInfo"):
                data[key] = last_transaction[key]
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "data": {**data, **data_fields},
        }
        return {"signedPayload": self.sign_payload(payload, chain)}

    def _get_statuses(self, transaction_id):
        public_key = self.api_key.public_key()
        jwt.decode(
            request.authorization.token, public_key, ["ES256"], audience="appstoreconnect-v1"
        )
        if self.failure_status:
            return "", self.failure_status
        if transaction_id not in self.last_transactions:
            return {"errorCode": 4040010, "errorMessage": "Transaction id not found."}, 404
        group = {
            "subscriptionGroupIdentifier": "1",
            "lastTransactions": [self.last_transactions[transaction_id]],
        }
        return {"bundleId": BUNDLE_ID, "appAppleId": APP_ID, "data": [group]}

    def _answer_ocsp(self):
        if self.ocsp_failure_status:
            return "", self.ocsp_failure_status
        serial_number = ocsp.load_der_ocsp_request(request.data).serial_number
        subject, issuer = next(
            pair
            for pair in pairwise(self.chain)
            if pair[0].certificate.serial_number == serial_number
        )
        now = datetime.now(UTC)
        builder = ocsp.OCSPResponseBuilder().add_response(
            cert=subject.certificate,
            issuer=issuer.certificate,
            algorithm=hashes.SHA256(),
            cert_status=ocsp.OCSPCertStatus.GOOD,
            this_update=now,
            next_update=now + timedelta(hours=1),
            revocation_time=None,
            revocation_reason=None,
        )
        builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
        return builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)
