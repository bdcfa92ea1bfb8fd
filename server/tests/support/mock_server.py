import logging
import threading

from flask import Flask
from werkzeug.serving import make_server

logging.getLogger("werkzeug").setLevel(logging.ERROR)


class MockServer:
    """A Flask app on a free loopback port. Subclasses add routes to `app`."""

    def __init__(self):
        self.app = Flask(type(self).__name__)
        self._server = make_server("127.0.0.1", 0, self.app, threaded=True)
        self.url = f"http://127.0.0.1:{self._server.server_port}"

    def __enter__(self):
        threading.Thread(target=self._server.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *exception_info):
        self._server.shutdown()
