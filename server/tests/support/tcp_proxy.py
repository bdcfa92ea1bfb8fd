import socket
import threading
from contextlib import suppress


class TcpProxy:
    """A loopback proxy that records traffic and can drop its own connections."""

    def __init__(self, target):
        """`target` is a (host, port) pair or the path of a Unix socket."""
        self._target = target
        self._listener = socket.create_server(("127.0.0.1", 0), backlog=512)
        self._connections = []
        self._mode = "forward"
        self.port = self._listener.getsockname()[1]
        self.traffic = bytearray()

    def __enter__(self):
        threading.Thread(target=self._accept_connections, daemon=True).start()
        return self

    def __exit__(self, *exception_info):
        self.refuse_connections()
        self._listener.close()

    def drop_connections(self):
        connections, self._connections = self._connections, []
        for connection in connections:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def refuse_connections(self):
        self._mode = "refuse"
        self.drop_connections()

    def discard_traffic(self):
        self._mode = "discard"

    def forward_traffic(self):
        if self._mode == "discard":
            self.drop_connections()
        self._mode = "forward"

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                if self._mode == "refuse":
                    client.close()
                    continue
                client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
                server = self._connect_to_target()
                self._connections += [client, server]
                for pair in ((client, server), (server, client)):
                    threading.Thread(target=self._copy_bytes, args=pair, daemon=True).start()

    def _connect_to_target(self):
        if isinstance(self._target, tuple):
            return socket.create_connection(self._target)
        connection = socket.socket(socket.AF_UNIX)
        connection.connect(self._target)
        return connection

    def _copy_bytes(self, source, destination):
        with source, suppress(OSError):
            while chunk := source.recv(65536):
                self.traffic += chunk
                if self._mode == "forward":
                    destination.sendall(chunk)
        with suppress(OSError):
            destination.shutdown(socket.SHUT_RDWR)
