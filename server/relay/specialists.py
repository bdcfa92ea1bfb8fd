"""Describes the specialist model files in a directory."""

import enum
import hashlib
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import gevent

VERSION_LENGTH = 12


class SpecialistKind(enum.StrEnum):
    INSURANCE = "insurance"
    VETERINARY = "veterinary"


@dataclass(frozen=True)
class Specialist:
    kind: SpecialistKind
    path: Path
    version: str
    byte_count: int
    sha256: str


def find_specialist(directory: Path, kind: SpecialistKind) -> Specialist | None:
    path = directory.absolute() / f"{kind}.onnx"
    if not path.is_file():
        return None
    stat = path.stat()
    sha256 = _get_sha256(path, (stat.st_ino, stat.st_size, stat.st_ctime_ns))
    return Specialist(kind, path, sha256[:VERSION_LENGTH], stat.st_size, sha256)


def list_specialists(directory: Path) -> list[Specialist]:
    specialists = (find_specialist(directory, kind) for kind in SpecialistKind)
    return [specialist for specialist in specialists if specialist is not None]


@lru_cache(maxsize=8)
def _get_sha256(path: Path, file_revision: tuple[int, int, int]) -> str:
    """`file_revision` only extends the cache key, so that a changed file is hashed again."""
    with path.open("rb") as file:
        # A native thread, so that a large file does not stall the worker's other requests.
        digest = gevent.get_hub().threadpool.apply(hashlib.file_digest, (file, "sha256"))
    return digest.hexdigest()
