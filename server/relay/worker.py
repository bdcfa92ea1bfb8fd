"""Celery's entry: `celery -A relay.worker worker` and `celery -A relay.worker beat`."""

from celery.signals import setup_logging

from relay.production import create_production_app

celery = create_production_app().extensions["celery"]


@setup_logging.connect
def keep_logging_config(**_arguments: object) -> None:
    """With a receiver connected, Celery leaves the JSON format and the log levels alone."""
