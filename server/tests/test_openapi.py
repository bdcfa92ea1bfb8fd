"""The `client` fixture validates every response in the suite against openapi.json."""

import json

import pytest
from jsonschema import ValidationError

from relay.api.openapi import build_document
from tests.support.contract import DOCUMENT, validate_response


def test_the_committed_document_is_current():
    assert json.loads(json.dumps(build_document())) == DOCUMENT


def test_responses_have_exactly_the_documented_fields(client, install, receipt):
    bodies_by_schema = {
        "Error": install.ask_question().json,
        "VerifiedPurchase": install.verify_receipt(receipt).json,
        "Answer": install.ask_question().json,
        "Entitlement": install.get_entitlement(),
        "Session": install.refresh_session().json,
        "Manifest": client.get("/specialists").json,
    }

    for name, body in bodies_by_schema.items():
        assert body.keys() == DOCUMENT["components"]["schemas"][name]["properties"].keys()


def test_validation_fails_for_a_response_that_differs_from_the_document(subscriber):
    response = subscriber.ask_question()
    response.set_data(json.dumps({**response.json, "questionsUsed": "1"}))

    with pytest.raises(ValidationError):
        validate_response(response)
