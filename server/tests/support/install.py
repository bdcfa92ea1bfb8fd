"""Calls the relay as one install of the app does."""

from types import SimpleNamespace
from uuid import uuid4

import requests

TEXT = "[NAME_1] earned $52,000."
QUESTION = "What did [NAME_1] earn?"


class HttpClient:
    """The part of Flask's test client that Install uses, over a real connection."""

    def __init__(self, base_url):
        self._base_url = base_url

    def get(self, path, **options):
        return self._send_request("GET", path, options)

    def post(self, path, **options):
        return self._send_request("POST", path, options)

    def _send_request(self, method, path, options):
        response = requests.request(method, self._base_url + path, timeout=60, **options)
        body = response.json() if response.content else None
        return SimpleNamespace(status_code=response.status_code, json=body)


class Install:
    def __init__(self, client, install_id=None):
        self.client = client
        self.id = install_id or str(uuid4())
        self.token = None
        self.refresh_token = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"} if self.token else {}

    def verify_receipt(self, receipt, platform="android"):
        body = {"installId": self.id, "platform": platform, "receipt": receipt}
        response = self.client.post("/entitlement/verify", json=body)
        self._store_tokens(response)
        return response

    def refresh_session(self):
        headers = {"Authorization": f"Bearer {self.refresh_token}"}
        response = self.client.post("/session/refresh", headers=headers)
        self._store_tokens(response)
        return response

    def ask_question(self, idempotency_key=None, **fields):
        body = {"installId": self.id, "text": TEXT, "question": QUESTION, **fields}
        headers = self.headers | ({"Idempotency-Key": idempotency_key} if idempotency_key else {})
        return self.client.post("/ask", json=body, headers=headers)

    def use_questions(self, question_count):
        for _ in range(question_count):
            assert self.ask_question().status_code == 200

    def get_entitlement(self):
        return self.client.get("/entitlement", headers=self.headers).json

    def _store_tokens(self, response):
        if response.status_code == 200:
            self.token = response.json["token"]
            self.refresh_token = response.json["refreshToken"]


def get_error(response):
    return response.status_code, response.json["code"]
