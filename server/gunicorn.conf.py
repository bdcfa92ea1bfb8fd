"""The production entry: `gunicorn` in this directory reads this file.

Gunicorn itself takes the port from PORT and the worker count from WEB_CONCURRENCY.
"""

from relay.logs import build_logging_config

wsgi_app = "relay.production:create_production_app()"
worker_class = "gevent"
worker_connections = 2000
# Lets an ask that has just started finish during a deployment.
graceful_timeout = 35
# Longer than a load balancer's usual idle timeout of 60 s, so that the balancer closes first.
keepalive = 75
control_socket_disable = True
logconfig_dict = build_logging_config("INFO")
