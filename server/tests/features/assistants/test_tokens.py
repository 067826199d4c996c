import pytest
from sqlmodel import select

from tests.support.assistant import Assistant
from waylark.features.assistants import tools
from waylark.features.assistants.tokens import MAX_TOKEN_COUNT
from waylark.models.assistants import AssistantToken


def list_tokens(traveler):
    return traveler.send_request("GET", "/assistant-tokens").json()


def test_secret_is_neither_stored_nor_listed(runtime, traveler, assistant):
    with runtime.begin_transaction() as transaction:
        stored_token = transaction.session.exec(select(AssistantToken)).one()

    assert assistant.secret not in stored_token.model_dump_json()
    assert assistant.secret not in str(list_tokens(traveler))


def test_read_scope_is_granted_only_on_request(traveler, assistant, reading_assistant):
    scopes = {token["id"]: token["scopes"] for token in list_tokens(traveler)}

    assert scopes[assistant.token_id] == ["trips:write"]
    assert scopes[reading_assistant.token_id] == ["trips:write", "trips:read"]


def test_last_use_is_listed(traveler, assistant, clock):
    assert "lastUsedAt" not in list_tokens(traveler)[0]
    clock.advance_time(hours=1)

    assistant.call_tool("list_trips")

    assert list_tokens(traveler)[0]["lastUsedAt"] == "2027-04-01T13:00:00Z"


def test_revoked_token_returns_401(traveler, assistant):
    traveler.send_request("DELETE", f"/assistant-tokens/{assistant.token_id}")

    assert assistant.send_request("tools/list").status_code == 401
    assert list_tokens(traveler) == []


def test_revocation_keeps_what_the_assistant_created(traveler, assistant, saved_trip):
    traveler.send_request("DELETE", f"/assistant-tokens/{assistant.token_id}")

    assert len(traveler.list_records("plans")) == 1


def test_another_user_cannot_revoke_a_token(create_traveler, assistant):
    response = create_traveler().send_request("DELETE", f"/assistant-tokens/{assistant.token_id}")

    assert response.status_code == 404
    assert assistant.send_request("tools/list").status_code == 200


def test_session_token_is_not_an_assistant_token(traveler, assistant):
    assistant.secret = traveler.token

    assert assistant.send_request("tools/list").status_code == 401


def test_assistant_token_is_not_a_session_token(traveler, assistant):
    traveler.token = assistant.secret

    assert traveler.send_pull().status_code == 401


def test_token_count_is_limited(traveler):
    for _ in range(MAX_TOKEN_COUNT):
        Assistant(traveler)

    response = traveler.send_request("POST", "/assistant-tokens", json={"label": "One more"})

    assert response.json()["code"] == "too_many_tokens"


@pytest.mark.parametrize("label", ["", "   ", "x" * 81])
def test_invalid_label_is_refused(traveler, label):
    response = traveler.send_request("POST", "/assistant-tokens", json={"label": label})

    assert response.status_code == 422


def test_rate_limit_covers_all_tokens_of_a_user(assistant, reading_assistant, monkeypatch):
    monkeypatch.setattr(tools, "CALL_LIMIT_PER_USER", "1/minute")
    assistant.call_tool("list_trips")

    error = reading_assistant.get_tool_error("list_trips")

    assert "limited to 1/minute" in error
    assert "Wait a minute" in error
