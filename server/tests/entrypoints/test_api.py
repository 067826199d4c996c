from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy import create_engine
from structlog.testing import capture_logs

from waylark.core.settings import Settings
from waylark.entrypoints.api import create_app
from waylark.integrations.container import Integrations


def test_readiness_succeeds_with_both_services(client):
    assert client.get("/ready").status_code == 204


def test_readiness_is_503_without_the_database(runtime, tmp_path):
    engine = create_engine(f"postgresql+psycopg:///missing?host={tmp_path}")

    response = TestClient(create_app(replace(runtime, engine=engine))).get("/ready")

    assert response.status_code == 503


def test_capabilities_are_unavailable_without_integrations(runtime):
    integrations = Integrations(dns_resolver=runtime.integrations.dns_resolver)
    client = TestClient(create_app(replace(runtime, integrations=integrations)))

    assert not any(client.get("/capabilities").json().values())


def test_json_body_over_1_mb_is_refused_with_the_limit(traveler):
    response = traveler.send_request("POST", "/sync/pull", json={"padding": "x" * 1024 * 1024})

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


def test_request_log_has_the_route_template_instead_of_the_path(client):
    with capture_logs() as logs:
        client.get("/attachments/secret-value/content")

    assert [log["route"] for log in logs] == ["/attachments/{attachment_id}/content"]


def test_settings_require_a_secret_key(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}, exclude_unset=True))
