"""Checks responses against the committed openapi.json."""

import json
import re

from flask.testing import FlaskClient
from jsonschema import Draft202012Validator

from relay.settings import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
ERROR_RESPONSE = DOCUMENT["components"]["responses"]["DEFAULT_ERROR"]


def find_operation(method, path):
    return next(
        path_item[method.lower()]
        for template, path_item in DOCUMENT["paths"].items()
        if re.fullmatch(re.sub(r"{\w+}", "[^/]+", template), path)
    )


def validate_response(response):
    if response.status_code >= 400:
        documented_response = ERROR_RESPONSE
    else:
        operation = find_operation(response.request.method, response.request.path)
        documented_response = operation["responses"][str(response.status_code)]

    if "content" not in documented_response:
        assert response.data == b""
        return
    schema = documented_response["content"][response.mimetype]["schema"]
    if response.is_json:
        validator = Draft202012Validator({**schema, "components": DOCUMENT["components"]})
        validator.validate(response.json)


class ContractClient(FlaskClient):
    """Fails any test that receives a response which openapi.json does not describe."""

    def open(self, *args, **kwargs):
        response = super().open(*args, **kwargs, buffered=True)
        validate_response(response)
        return response
