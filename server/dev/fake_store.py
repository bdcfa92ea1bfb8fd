"""Accepts the receipts of the app's fake billing: fake:PLAN:SUBSCRIPTION_ID."""

import re
from datetime import UTC, datetime

from dateutil.relativedelta import relativedelta

from relay.models import Plan
from relay.stores.base import InvalidNotificationError, InvalidReceiptError, Purchase

RECEIPT_PATTERN = re.compile(r"fake:(?P<plan>personal|pro):(?P<subscription_id>.{1,200})")


class FakeStore:
    name = "Fake store"

    def verify_receipt(self, receipt: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt must have the form fake:PLAN:SUBSCRIPTION_ID.")
        now = datetime.now(UTC).replace(microsecond=0)
        return Purchase(
            reference=match["subscription_id"],
            product_id=match["plan"],
            plan=Plan(match["plan"]),
            started_at=now,
            expires_at=now + relativedelta(months=1),
        )

    def fetch_purchase(self, reference: str) -> Purchase:
        raise InvalidReceiptError("The fake store keeps no purchases.")

    def acknowledge_purchase(self, reference: str, product_id: str) -> None:
        """Do nothing: a fake purchase needs no acknowledgement."""

    def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        raise InvalidNotificationError("The fake store sends no notifications.")
