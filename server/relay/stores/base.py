"""The interface of an app store. No error message may quote a receipt or a purchase token."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from relay.models import Plan


class InvalidReceiptError(Exception):
    """The store does not know the purchase, or it is not a subscription to this app."""


class PaymentPendingError(Exception):
    """The purchase exists, but the store has not collected its first payment."""


class InvalidNotificationError(Exception):
    """The notification does not come from the store."""


class StoreUnavailableError(Exception):
    """The store gave no verdict, so the same call may succeed later."""


@dataclass(frozen=True)
class Purchase:
    """A subscription as the store reports it now."""

    reference: str
    product_id: str
    plan: Plan
    started_at: datetime
    # The end of access, which is in the past for a refunded, paused or unpaid subscription.
    expires_at: datetime
    needs_acknowledgement: bool = False
    replaced_reference: str | None = None


class Store(Protocol):
    name: str

    def verify_receipt(self, receipt: str) -> Purchase:
        """Return the current state of the subscription that `receipt` proves."""
        ...

    def fetch_purchase(self, reference: str) -> Purchase: ...

    def acknowledge_purchase(self, reference: str, product_id: str) -> None: ...

    def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        """Authenticate a notification, and return the reference that it concerns, if any."""
        ...


def get_plan(plans_by_product: Mapping[str, Plan], product_id: str) -> Plan:
    if product_id not in plans_by_product:
        raise InvalidReceiptError("The purchase is for an unknown product.")
    return plans_by_product[product_id]
