from datetime import datetime
from uuid import UUID

from fastapi import APIRouter

from waylark.core.field_types import Name
from waylark.core.schemas import ApiInput, ApiModel
from waylark.features.assistants import tokens
from waylark.features.assistants.mcp_server import MCP_PATH
from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.models.assistants import AssistantScope

router = APIRouter(prefix="/assistant-tokens", tags=["assistants"])


class AssistantTokenRequest(ApiInput):
    label: Name
    can_read_trips: bool = False


class AssistantTokenSummary(ApiModel):
    id: UUID
    label: str
    scopes: list[AssistantScope]
    created_at: datetime
    last_used_at: datetime | None = None


class NewAssistantToken(ApiModel):
    """The only response that holds `secret`."""

    id: UUID
    label: str
    secret: str
    server_url: str


@router.get("", response_model_exclude_none=True)
def list_assistant_tokens(
    user_id: CurrentUserId, runtime: RuntimeDependency
) -> list[AssistantTokenSummary]:
    with runtime.begin_transaction() as transaction:
        user_tokens = tokens.list_tokens(transaction, user_id)
    return [AssistantTokenSummary.model_validate(token) for token in user_tokens]


@router.post("", status_code=201)
def create_assistant_token(
    request: AssistantTokenRequest, user_id: CurrentUserId, runtime: RuntimeDependency
) -> NewAssistantToken:
    with runtime.begin_transaction() as transaction:
        token, secret = tokens.create_token(
            transaction, user_id, request.label, can_read_trips=request.can_read_trips
        )
    server_url = runtime.settings.public_url + MCP_PATH
    return NewAssistantToken(id=token.id, label=token.label, secret=secret, server_url=server_url)


@router.delete("/{token_id}", status_code=204)
def revoke_assistant_token(
    token_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        tokens.revoke_token(transaction, user_id, token_id)
