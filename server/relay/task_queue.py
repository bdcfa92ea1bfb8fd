"""Celery. Tasks live beside the code that they serve, and run inline without a Redis address."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.canvas import Signature
from flask import Flask
from kombu.exceptions import OperationalError

from relay.settings import REDIS_TIMEOUT_OPTIONS, Settings

logger = logging.getLogger(__name__)

PERIODIC_TASKS = ["relay.store_sync.refresh_due_subscriptions", "relay.quota.clean_up_reservations"]
TASK_INTERVAL = timedelta(minutes=5)
TASK_TIME_LIMIT_SECONDS = 120


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url or "memory://localhost",
        broker_connection_max_retries=None,
        broker_transport_options={
            **REDIS_TIMEOUT_OPTIONS,
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # A request that enqueues a task must not wait for Redis to come back.
            "max_retries": 0,
        },
        task_always_eager=settings.redis_url is None,
        task_publish_retry_policy={"max_retries": 1},
        task_acks_late=True,
        task_ignore_result=True,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
        beat_schedule={name: {"task": name, "schedule": TASK_INTERVAL} for name in PERIODIC_TASKS},
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def enqueue_task(signature: "Signature[None]") -> bool:
    """Queue a task. Return False, and do not raise, when the broker is unreachable."""
    try:
        signature.apply_async()
    except OperationalError:
        logger.warning("Task %s was not queued: the broker is unreachable.", signature.name)
        return False
    return True
