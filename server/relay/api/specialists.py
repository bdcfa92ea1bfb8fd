"""The specialist models. These routes take no token, since the Free plan has none."""

from flask import Response, send_from_directory
from flask_smorest import Blueprint

from relay.api.schemas import ManifestSchema
from relay.errors import ApiError, ErrorCode
from relay.services import get_settings
from relay.specialists import Specialist, SpecialistKind, find_specialist, list_specialists

KINDS = [kind.value for kind in SpecialistKind]
FILE_CONTENT_TYPE = "application/octet-stream"
FILE_SCHEMA = {"type": "string", "format": "binary"}

blueprint = Blueprint("specialists", __name__, description="Downloadable models")


@blueprint.get("/specialists")
@blueprint.doc(operationId="getManifest")
@blueprint.response(200, ManifestSchema)
def get_manifest() -> dict[str, list[Specialist]]:
    """List the version, size and SHA-256 of each model."""
    return {"specialists": list_specialists(get_settings().specialists_directory)}


@blueprint.get(f"/specialists/<any({', '.join(KINDS)}):kind>")
@blueprint.doc(operationId="downloadSpecialist")
@blueprint.response(200, FILE_SCHEMA, content_type=FILE_CONTENT_TYPE)
@blueprint.alt_response(206, schema=FILE_SCHEMA, content_type=FILE_CONTENT_TYPE, success=True)
def download_specialist(kind: str) -> Response:
    """Download a model. Supports Range and If-Range; the ETag is the file's SHA-256."""
    specialist = find_specialist(get_settings().specialists_directory, SpecialistKind(kind))
    if specialist is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The {kind} specialist is not installed.")
    path = specialist.path
    return send_from_directory(
        path.parent, path.name, mimetype=FILE_CONTENT_TYPE, etag=specialist.sha256
    )
