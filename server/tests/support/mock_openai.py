"""OpenAI's Responses API."""

import threading

from flask import request

from tests.support.mock_server import MockServer

API_KEY = "test-openai-key"


def build_response(content, status="completed", incomplete_reason=None):
    message = {"id": "msg_1", "type": "message", "role": "assistant", "status": status}
    return {
        "id": "resp_1",
        "object": "response",
        "created_at": 1_800_000_000,
        "model": "test-model",
        "status": status,
        "error": None,
        "incomplete_details": incomplete_reason and {"reason": incomplete_reason},
        "output": [
            {"id": "rs_1", "type": "reasoning", "summary": []},
            {**message, "content": [content]},
        ],
        "parallel_tool_calls": True,
        "tool_choice": "auto",
        "tools": [],
    }


def build_answer(text, **options):
    return build_response({"type": "output_text", "text": text, "annotations": []}, **options)


def build_refusal(text):
    return build_response({"type": "refusal", "refusal": text})


def build_error(status, code, message="The request failed."):
    return {"error": {"message": message, "type": code, "param": None, "code": code}}, status


class MockOpenAI(MockServer):
    def __init__(self):
        super().__init__()
        self.app.post("/v1/responses")(self._create_response)
        self._may_respond = threading.Event()
        self.reset()

    def reset(self):
        self.requests = []
        # Any value that a Flask view may return. None echoes the input.
        self.response = None
        self.resume_responses()

    def pause_responses(self):
        self._may_respond.clear()

    def resume_responses(self):
        self._may_respond.set()

    def _create_response(self):
        if request.authorization.token != API_KEY:
            return build_error(401, "invalid_api_key")
        self.requests.append(request.json)
        self._may_respond.wait()
        echo = "\n".join(message["content"] for message in request.json["input"])
        return self.response or build_answer(echo)
