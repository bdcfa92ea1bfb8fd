"""Session tokens.

A token names both the install and the subscription that its receipt proved. The relay keeps no
mapping between the two, so knowing another install's id gives no access to its quota.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, get_jwt

ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class Identity:
    install_id: str
    subscription_id: UUID


@dataclass(frozen=True)
class Tokens:
    token: str
    refresh_token: str


def issue_tokens(identity: Identity) -> Tokens:
    claims = {"subscription": str(identity.subscription_id)}
    return Tokens(
        token=create_access_token(
            identity.install_id, additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME
        ),
        refresh_token=create_refresh_token(
            identity.install_id, additional_claims=claims, expires_delta=REFRESH_TOKEN_LIFETIME
        ),
    )


def read_identity(claims: Mapping[str, Any]) -> Identity:
    return Identity(install_id=claims["sub"], subscription_id=UUID(claims["subscription"]))


def get_current_identity() -> Identity:
    return read_identity(get_jwt())
