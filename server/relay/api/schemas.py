"""Request and response schemas. They validate requests and generate openapi.json."""

from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from relay.entitlements import EntitlementState
from relay.errors import ApiError, ErrorCode
from relay.models import Plan, Platform
from relay.specialists import SpecialistKind

MAX_TEXT_LENGTH = 400_000
MAX_QUESTION_LENGTH = 4_000
MAX_RECEIPT_LENGTH = 20_000

validate_identifier = validate.Regexp(
    r"^[!-~]{1,128}$", error="Must be 1 to 128 printable ASCII characters."
)


class SizeLimit(validate.Length):
    """A maximum length whose violation is a 413, not a 400."""

    def __init__(self, field_name: str, max_length: int):
        super().__init__(max=max_length, error=f"{field_name} exceeds {max_length} characters.")

    def __call__(self, value: Any) -> Any:
        try:
            return super().__call__(value)
        except ValidationError as error:
            raise ApiError(ErrorCode.TOO_LARGE, str(error)) from None


def validate_unicode(value: str) -> None:
    try:
        value.encode()
    except UnicodeEncodeError:
        raise ValidationError("Must not contain an unpaired surrogate.") from None


class RequestSchema(Schema):
    """Ignores unknown fields, so that a newer app or store can talk to an older relay."""

    class Meta:
        unknown = EXCLUDE


class AskHeadersSchema(RequestSchema):
    idempotency_key = fields.String(
        data_key="Idempotency-Key",
        validate=validate_identifier,
        metadata={"description": "Permits two uncharged retries of this body within ten minutes."},
    )


class AskRequestSchema(RequestSchema):
    install_id = fields.String(data_key="installId", required=True, validate=validate_identifier)
    text = fields.String(
        required=True, validate=[SizeLimit("text", MAX_TEXT_LENGTH), validate_unicode]
    )
    question = fields.String(
        required=True,
        validate=[
            SizeLimit("question", MAX_QUESTION_LENGTH),
            validate.Regexp(r"^\s*\S", error="Must not be blank."),
            validate_unicode,
        ],
    )


class VerifyRequestSchema(RequestSchema):
    install_id = fields.String(data_key="installId", required=True, validate=validate_identifier)
    platform = fields.Enum(Platform, by_value=fields.String, required=True)
    receipt = fields.String(
        required=True,
        validate=[
            SizeLimit("receipt", MAX_RECEIPT_LENGTH),
            validate.Regexp(r"^[!-~]+$", error="Must be printable ASCII."),
        ],
        metadata={
            "description": "An App Store signed transaction or a Google Play purchase token."
        },
    )


class AppleNotificationSchema(RequestSchema):
    signed_payload = fields.String(data_key="signedPayload", required=True)


class PubSubMessageSchema(RequestSchema):
    data = fields.String(required=True)


class GoogleNotificationSchema(RequestSchema):
    message = fields.Nested(PubSubMessageSchema, required=True)


class EntitlementSchema(Schema):
    plan = fields.Enum(Plan, by_value=fields.String, required=True)
    state = fields.Enum(EntitlementState, by_value=fields.String, required=True)
    questions_used = fields.Integer(data_key="questionsUsed", required=True)
    question_limit = fields.Integer(data_key="questionLimit", required=True)
    period_start = fields.AwareDateTime(data_key="periodStart", required=True)
    resets_at = fields.AwareDateTime(data_key="resetsAt", required=True)
    expires_at = fields.AwareDateTime(data_key="expiresAt", required=True)


class AnswerSchema(EntitlementSchema):
    answer = fields.String(required=True)


class SessionSchema(Schema):
    token = fields.String(required=True)
    refresh_token = fields.String(data_key="refreshToken", required=True)


class VerifiedPurchaseSchema(EntitlementSchema, SessionSchema):
    pass


class PendingPurchaseSchema(Schema):
    plan = fields.String(required=True, validate=validate.OneOf(["free"]))
    state = fields.String(required=True, validate=validate.OneOf(["pending"]))


class SpecialistSchema(Schema):
    kind = fields.Enum(SpecialistKind, by_value=fields.String, required=True)
    version = fields.String(required=True)
    byte_count = fields.Integer(data_key="bytes", required=True)
    sha256 = fields.String(required=True)


class ManifestSchema(Schema):
    specialists = fields.List(fields.Nested(SpecialistSchema), required=True)


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok", "degraded"]))


class ErrorSchema(Schema):
    code = fields.Enum(ErrorCode, by_value=fields.String, required=True)
    message = fields.String(required=True)
    entitlement = fields.Nested(
        EntitlementSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Set for quota_used and subscription_expired."},
    )
