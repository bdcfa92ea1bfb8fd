"""Liveness and readiness probes."""

from flask_smorest import Blueprint
from redis import Redis, RedisError
from sqlalchemy import select

from relay.api.schemas import HealthSchema
from relay.extensions import db, limiter
from relay.models import Subscription
from relay.services import get_settings
from relay.settings import REDIS_TIMEOUT_OPTIONS

blueprint = Blueprint("health", __name__, description="Probes")
limiter.exempt(blueprint)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is running."""
    return {"status": "ok"}


@blueprint.get("/ready")
@blueprint.doc(operationId="getReadiness")
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Fail without a migrated database. Report "degraded" without Redis, as /ask still works."""
    db.session.execute(select(Subscription.id).limit(1))
    db.session.commit()
    redis_url = get_settings().redis_url
    return {"status": "ok" if redis_url is None or _ping_redis(redis_url) else "degraded"}


def _ping_redis(redis_url: str) -> bool:
    try:
        with Redis.from_url(redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            return bool(redis.ping())
    except RedisError:
        return False
