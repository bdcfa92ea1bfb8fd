import hashlib

import pytest

from tests.support.install import get_error

CONTENT = bytes(range(256))
SHA256 = hashlib.sha256(CONTENT).hexdigest()
ETAG = f'"{SHA256}"'


@pytest.fixture(autouse=True)
def model_path(tmp_path):
    path = tmp_path / "insurance.onnx"
    path.write_bytes(CONTENT)
    return path


def replace_model(model_path, content):
    upload_path = model_path.with_suffix(".upload")
    upload_path.write_bytes(content)
    upload_path.replace(model_path)


def test_the_manifest_describes_the_files_that_exist(client):
    assert client.get("/specialists").json["specialists"] == [
        {"kind": "insurance", "version": SHA256[:12], "bytes": 256, "sha256": SHA256}
    ]


def test_the_manifest_notices_a_changed_file_of_the_same_size(client, model_path):
    client.get("/specialists")
    replace_model(model_path, CONTENT[::-1])

    [specialist] = client.get("/specialists").json["specialists"]

    assert specialist["sha256"] == hashlib.sha256(CONTENT[::-1]).hexdigest()


def test_serves_a_file_with_its_sha256_as_the_etag(client):
    response = client.get("/specialists/insurance")

    assert (response.data, response.headers["ETag"]) == (CONTENT, ETAG)


@pytest.mark.parametrize("headers", [{}, {"If-Range": ETAG}])
def test_serves_a_range(client, headers):
    response = client.get("/specialists/insurance", headers={"Range": "bytes=10-19", **headers})

    assert (response.status_code, response.data) == (206, CONTENT[10:20])
    assert response.headers["Content-Range"] == "bytes 10-19/256"


def test_serves_the_whole_file_when_if_range_is_stale(client, model_path):
    replace_model(model_path, CONTENT[::-1])

    response = client.get(
        "/specialists/insurance", headers={"Range": "bytes=10-", "If-Range": ETAG}
    )

    assert (response.status_code, response.data) == (200, CONTENT[::-1])


def test_rejects_a_range_past_the_end(client):
    response = client.get("/specialists/insurance", headers={"Range": "bytes=256-"})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */256")


def test_a_missing_model_is_not_found(client):
    assert get_error(client.get("/specialists/veterinary")) == (404, "not_found")


def test_serves_no_other_file_of_the_directory(client, tmp_path):
    (tmp_path / "other.onnx").write_bytes(CONTENT)

    assert get_error(client.get("/specialists/other")) == (404, "not_found")
