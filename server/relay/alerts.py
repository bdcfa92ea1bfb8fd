"""Mails the operator when the upstream or a store keeps failing."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from celery import shared_task
from flask_mail import Message
from sqlalchemy.dialects.postgresql import insert

from relay.extensions import db, mail
from relay.models import DependencyFailure
from relay.services import get_settings
from relay.task_queue import enqueue_task

logger = logging.getLogger(__name__)

FAILURE_THRESHOLD = 5
FAILURE_WINDOW = timedelta(minutes=30)
ALERT_INTERVAL = timedelta(hours=1)


@contextmanager
def track_failures(dependency: str, error_type: type[Exception]) -> Iterator[None]:
    """Count each `error_type` that passes through. Its message is logged and mailed."""
    try:
        yield
    except error_type as error:
        logger.warning("%s failed: %s", dependency, str(error))
        _record_failure(dependency, str(error))
        raise


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def send_alert(dependency: str, reason: str) -> None:
    settings = get_settings()
    if settings.alert_recipient is None:
        return
    window_minutes = FAILURE_WINDOW // timedelta(minutes=1)
    message = Message(
        subject=f"Inkover relay: {dependency} keeps failing",
        sender=settings.alert_sender,
        recipients=[settings.alert_recipient],
        body=(
            f"{dependency} failed at least {FAILURE_THRESHOLD} times within {window_minutes} "
            f"minutes.\n\nLatest failure: {reason}\n"
        ),
    )
    mail.send(message)


def _record_failure(dependency: str, reason: str) -> None:
    now = datetime.now(UTC)
    # A deadline can end in the middle of a transaction.
    db.session.rollback()
    db.session.execute(
        insert(DependencyFailure)
        .values(dependency=dependency, failure_count=0, window_started_at=now)
        .on_conflict_do_nothing()
    )
    failure = db.session.get_one(DependencyFailure, dependency, with_for_update=True)
    if now - failure.window_started_at > FAILURE_WINDOW:
        failure.window_started_at = now
        failure.failure_count = 0
    failure.failure_count += 1

    is_throttled = failure.alerted_at is not None and now - failure.alerted_at < ALERT_INTERVAL
    should_alert = failure.failure_count >= FAILURE_THRESHOLD and not is_throttled
    if should_alert:
        failure.alerted_at = now
    db.session.commit()

    if should_alert and not enqueue_task(send_alert.s(dependency, reason)):
        failure.alerted_at = None
        db.session.commit()
