"""Tests of the production entry under gunicorn, with Celery and Redis."""
