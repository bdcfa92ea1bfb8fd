"""Prepares the development database and serves the development app."""

import argparse
import logging.config
import os
import signal

from gevent.pywsgi import WSGIServer
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.app import create_dev_app
from dev.database import describe_database_problem, get_database_url, prepare_database
from relay.logs import build_logging_config


def run_server() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the relay locally.")
    parser.add_argument("--host", default="127.0.0.1", help="0.0.0.0 serves a phone on the LAN")
    parser.add_argument("--port", type=int, default=5050, help="0 selects a free port")
    arguments = parser.parse_args()

    # Ctrl-C ends the process without a traceback.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    logging.config.dictConfig(build_logging_config(os.environ.get("LOG_LEVEL", "WARNING")))

    database_url = get_database_url()
    try:
        prepare_database(database_url)
    except ArgumentError:
        raise SystemExit("Set DATABASE_URL to postgresql://USER@HOST:PORT/DATABASE.") from None
    except DBAPIError:
        raise SystemExit(describe_database_problem(database_url)) from None

    server = WSGIServer((arguments.host, arguments.port), create_dev_app(database_url), log=None)
    try:
        server.start()
    except OSError as error:
        raise SystemExit(f"Cannot listen ({error.strerror}): pass another --port.") from None
    print(f"Relay listening on http://{arguments.host}:{server.server_port}", flush=True)
    server.serve_forever()
