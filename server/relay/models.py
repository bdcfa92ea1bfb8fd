"""Database tables. None has a column for document text, questions or answers."""

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, ForeignKey, Index, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Platform(enum.StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Plan(enum.StrEnum):
    FREE = "free"
    PERSONAL = "personal"
    PRO = "pro"


class ReservationState(enum.StrEnum):
    RESERVED = "reserved"
    CHARGED = "charged"
    RELEASED = "released"


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=16),
    }


class Subscription(Base):
    """A store subscription. It owns the quota, however many installs use it."""

    __tablename__ = "subscriptions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    platform: Mapped[Platform]
    current_reference: Mapped[str]
    product_id: Mapped[str]
    plan: Mapped[Plan]
    # Quota periods start a whole number of months after this time.
    period_anchor: Mapped[datetime]
    # The end of access: later than the paid period during a grace period, earlier after a refund.
    expires_at: Mapped[datetime] = mapped_column(index=True)
    needs_acknowledgement: Mapped[bool]
    # When the store lookup that this row reflects began.
    checked_at: Mapped[datetime]


class PurchaseReference(Base):
    """A store's identifier for a subscription. Google Play issues one for each plan change."""

    __tablename__ = "purchase_references"

    platform: Mapped[Platform] = mapped_column(primary_key=True)
    reference: Mapped[str] = mapped_column(primary_key=True)
    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"))


class Reservation(Base):
    """One attempt at a question. Retries share question_id and asked_at, and count as one."""

    __tablename__ = "reservations"
    __table_args__ = (Index("ix_reservations_usage", "subscription_id", "asked_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"))
    question_id: Mapped[UUID]
    asked_at: Mapped[datetime]
    state: Mapped[ReservationState]
    # A row that is still RESERVED after this time was left by a killed worker, and does not count.
    expires_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]
    body_hmac: Mapped[bytes | None]


class DependencyFailure(Base):
    """Recent failures of the upstream or of a store, shared by all workers."""

    __tablename__ = "dependency_failures"

    dependency: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    window_started_at: Mapped[datetime]
    alerted_at: Mapped[datetime | None]
