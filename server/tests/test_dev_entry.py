import os

import pytest
import requests

from dev.database import drop_database
from tests.support.environment import build_database_url
from tests.support.install import HttpClient, Install, get_error
from tests.support.processes import find_free_port, run_module, wait_until
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture(scope="module")
def dev_url(tmp_path_factory):
    """The development entry, started on a database that does not exist yet."""
    database_url = build_database_url()
    environment = {**os.environ, "DATABASE_URL": database_url, "REDIS_URL": ""}
    log_path = tmp_path_factory.mktemp("dev") / "dev.log"
    port = find_free_port()
    with run_module(["dev", "--port", str(port)], environment, log_path):
        wait_until(lambda: "Relay listening" in log_path.read_text())
        yield f"http://127.0.0.1:{port}"
    drop_database(database_url)


@pytest.fixture
def install(dev_url):
    return Install(HttpClient(dev_url))


@pytest.mark.parametrize("plan", ["personal", "pro"])
def test_accepts_a_fake_receipt(install, plan):
    assert install.verify_receipt(f"fake:{plan}:{install.id}").json["plan"] == plan


def test_rejects_any_other_receipt(install):
    assert get_error(install.verify_receipt("fake:gold:1")) == (422, "invalid_receipt")


def test_the_answer_echoes_placeholders_in_a_table(install):
    install.verify_receipt(f"fake:personal:{install.id}")

    answer = install.ask_question(text="[NAME_1], [SSN_1]", question="Who?").json["answer"]

    assert "| Name | [NAME_1] | 1 |\n| SSN | [SSN_1] | 1 |" in answer


def test_allows_the_headers_of_the_browser_preview(dev_url):
    requested_headers = "authorization, content-type, idempotency-key, if-range, range"
    preflight_headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": requested_headers,
    }

    response = requests.options(f"{dev_url}/ask", headers=preflight_headers, timeout=30)

    assert response.headers["Access-Control-Allow-Headers"] == requested_headers


def test_prints_one_line_when_postgresql_is_unreachable(tmp_path):
    log_path = tmp_path / "dev.log"
    with TcpProxy(target=None) as proxy:
        proxy.refuse_connections()
        environment = {"DATABASE_URL": f"postgresql://user:secret@127.0.0.1:{proxy.port}/name"}
        with run_module(["dev"], environment, log_path) as process:
            assert process.wait(timeout=90) == 1

    [line] = log_path.read_text().splitlines()
    assert line.startswith("Cannot use PostgreSQL at postgresql://user:***@127.0.0.1")
