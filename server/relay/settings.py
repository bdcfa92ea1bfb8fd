"""Configuration. Each field is read from the environment variable of the same name."""

from pathlib import Path

from pydantic import Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

# The app gives up after 30 s.
REQUEST_DEADLINE_SECONDS = 29
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1.0, "socket_timeout": 1.0}


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver, for both the postgres:// and postgresql:// schemes."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Settings(BaseSettings):
    """What every entry point needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    redis_key_prefix: str = "inkover"
    specialists_directory: Path = SERVER_DIRECTORY / "specialists"
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: str = "INFO"

    ask_rate_limit: str = "300/minute"
    verify_rate_limit: str = "60/minute"
    default_rate_limit: str = "1200/minute"

    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    alert_sender: str | None = None
    alert_recipient: str | None = None


class ProductionSettings(Settings):
    """Adds the vendors' credentials, and makes Redis and mail mandatory."""

    redis_url: str
    mail_server: str
    alert_sender: str
    alert_recipient: str

    openai_api_key: SecretStr
    openai_base_url: str = "https://api.openai.com/v1"
    openai_model: str = "gpt-6.1-terra"
    openai_timeout_seconds: float = Field(default=25, gt=0, lt=REQUEST_DEADLINE_SECONDS)

    personal_product_id: str = "inkover.personal.monthly"
    pro_product_id: str = "inkover.pro.monthly"

    apple_bundle_id: str
    apple_app_id: int
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_file: FilePath
    apple_root_certificate_file: FilePath
    apple_accept_sandbox: bool = False

    google_package_name: str
    google_service_account_file: FilePath
    google_push_audience: str
    google_push_service_account: str
    google_play_api_url: str = "https://androidpublisher.googleapis.com"
    google_certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
