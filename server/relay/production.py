"""Builds the app with the real vendors, from the environment."""

import logging.config

from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier
from flask import Flask
from google.oauth2.service_account import Credentials
from pydantic import ValidationError

from relay.app import create_app
from relay.logs import build_logging_config
from relay.models import Plan, Platform
from relay.providers.openai_provider import OpenAIProvider
from relay.services import Services
from relay.settings import ProductionSettings
from relay.stores.app_store import AppleEndpoint, AppStore
from relay.stores.google_play import GooglePlay, PushIdentity


class ConfigurationError(Exception):
    """Stops gunicorn, which would answer SystemExit by starting the worker again."""


def create_production_app() -> Flask:
    settings = load_settings()
    logging.config.dictConfig(build_logging_config(settings.log_level))
    return create_app(settings, create_services(settings))


def load_settings() -> ProductionSettings:
    """Raise with the name of each missing or invalid variable, and none of the values."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise ConfigurationError("; ".join(problems)) from None


def create_services(settings: ProductionSettings) -> Services:
    plans_by_product = {
        settings.personal_product_id: Plan.PERSONAL,
        settings.pro_product_id: Plan.PRO,
    }
    return Services(
        provider=OpenAIProvider(
            api_key=settings.openai_api_key.get_secret_value(),
            base_url=settings.openai_base_url,
            model=settings.openai_model,
            timeout_seconds=settings.openai_timeout_seconds,
        ),
        stores={
            Platform.IOS: AppStore(_create_apple_endpoints(settings), plans_by_product),
            Platform.ANDROID: _create_google_play(settings, plans_by_product),
        },
    )


def _create_apple_endpoints(settings: ProductionSettings) -> dict[Environment, AppleEndpoint]:
    environments = [Environment.PRODUCTION]
    if settings.apple_accept_sandbox:
        environments.append(Environment.SANDBOX)
    return {
        environment: AppleEndpoint(
            client=AppStoreServerAPIClient(
                signing_key=settings.apple_private_key_file.read_bytes(),
                key_id=settings.apple_key_id,
                issuer_id=settings.apple_issuer_id,
                bundle_id=settings.apple_bundle_id,
                environment=environment,
            ),
            verifier=SignedDataVerifier(
                root_certificates=[settings.apple_root_certificate_file.read_bytes()],
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.apple_bundle_id,
                app_apple_id=settings.apple_app_id,
            ),
        )
        for environment in environments
    }


def _create_google_play(
    settings: ProductionSettings, plans_by_product: dict[str, Plan]
) -> GooglePlay:
    return GooglePlay(
        credentials=Credentials.from_service_account_file(settings.google_service_account_file),
        api_url=settings.google_play_api_url,
        package_name=settings.google_package_name,
        push_identity=PushIdentity(
            audience=settings.google_push_audience,
            service_account=settings.google_push_service_account,
            certificates_url=settings.google_certificates_url,
        ),
        plans_by_product=plans_by_product,
    )
