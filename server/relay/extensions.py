"""Flask extensions that modules use at import time. create_app binds them to an app."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_sqlalchemy import SQLAlchemy

from relay.models import Base
from relay.services import get_settings

# Reloading an expired attribute would check out a connection again after the commit, and hold it
# during the next call to a vendor.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
limiter = Limiter(get_remote_address, default_limits=[lambda: get_settings().default_rate_limit])
mail = Mail()
