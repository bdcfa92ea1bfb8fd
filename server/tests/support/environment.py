"""A production configuration in which every vendor is a loopback mock."""

import json
from contextlib import contextmanager
from uuid import uuid4

from cryptography.hazmat.primitives.serialization import Encoding
from redis import Redis

from dev.database import drop_database, get_database_url, prepare_database
from relay.settings import parse_database_url
from tests.support import mock_app_store, mock_google_play, mock_openai
from tests.support.certificates import encode_private_key


def build_database_url():
    """Return the URL of a database that does not exist yet, on DATABASE_URL's server."""
    url = parse_database_url(get_database_url()).set(database=f"inkover_test_{uuid4().hex}")
    return url.render_as_string(hide_password=False)


@contextmanager
def create_database():
    database_url = build_database_url()
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def create_redis_prefix(redis_url):
    """Yield a unique key prefix, and delete only the keys under it on exit."""
    prefix = f"inkover-test-{uuid4().hex}"
    try:
        yield prefix
    finally:
        with Redis.from_url(redis_url) as redis:
            for key in redis.scan_iter(f"{prefix}:*"):
                redis.delete(key)


def build_environment(directory, database_url, openai_url, app_store, google_play, mail_server):
    """Write the credential files to `directory`, and return the environment variables."""
    apple_key_path = directory / "apple-key.p8"
    apple_key_path.write_bytes(encode_private_key(app_store.api_key))
    apple_root_path = directory / "apple-root.cer"
    apple_root_path.write_bytes(app_store.chain[-1].certificate.public_bytes(Encoding.DER))
    service_account_path = directory / "service-account.json"
    service_account_path.write_text(json.dumps(google_play.build_service_account()))
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(mail_server.port),
        "MAIL_USE_TLS": "false",
        "ALERT_SENDER": "relay@example.com",
        "ALERT_RECIPIENT": "operator@example.com",
        "OPENAI_API_KEY": mock_openai.API_KEY,
        "OPENAI_BASE_URL": f"{openai_url}/v1",
        "OPENAI_MODEL": "test-model",
        "APPLE_BUNDLE_ID": mock_app_store.BUNDLE_ID,
        "APPLE_APP_ID": str(mock_app_store.APP_ID),
        "APPLE_ISSUER_ID": "test-issuer",
        "APPLE_KEY_ID": "test-key",
        "APPLE_PRIVATE_KEY_FILE": str(apple_key_path),
        "APPLE_ROOT_CERTIFICATE_FILE": str(apple_root_path),
        "GOOGLE_PACKAGE_NAME": mock_google_play.PACKAGE_NAME,
        "GOOGLE_SERVICE_ACCOUNT_FILE": str(service_account_path),
        "GOOGLE_PUSH_AUDIENCE": mock_google_play.PUSH_AUDIENCE,
        "GOOGLE_PUSH_SERVICE_ACCOUNT": mock_google_play.PUSH_SERVICE_ACCOUNT,
        "GOOGLE_PLAY_API_URL": google_play.url,
        "GOOGLE_CERTIFICATES_URL": f"{google_play.url}/certs",
    }
