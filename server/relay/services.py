"""What an entry point hands to create_app, and access to it from the current app."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import current_app

from relay.models import Platform
from relay.providers.base import Provider
from relay.settings import Settings
from relay.stores.base import Store


@dataclass(frozen=True)
class Services:
    provider: Provider
    stores: Mapping[Platform, Store]


def get_services() -> Services:
    return cast(Services, current_app.extensions["relay.services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["relay.settings"])
