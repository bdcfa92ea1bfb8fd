"""The development entry: `python -m dev [--host HOST] [--port PORT]`."""

from gevent import monkey

# psycopg and the HTTP clients choose their I/O functions at import time.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server()
