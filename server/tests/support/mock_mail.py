from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class MockMailServer:
    def __init__(self):
        self.port = find_free_port()
        self._controller = Controller(
            self,
            hostname="127.0.0.1",
            port=self.port,
            server_hostname="localhost",
            ready_timeout=30,
        )
        self.reset()

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *exception_info):
        self._controller.stop()

    def reset(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
