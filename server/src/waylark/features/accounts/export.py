import json
from typing import Any
from uuid import UUID

from sqlmodel import select

from waylark.features.accounts.service import build_account, get_user
from waylark.features.assistants.tokens import list_tokens
from waylark.features.auth.provider_tokens import list_identities
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.sync.pull import pull_changes
from waylark.features.sync.schemas import PullRequest
from waylark.features.sync.versions import SNAPSHOT
from waylark.models.sync import Collection
from waylark.models.users import UserSession

EXPORT_LIMIT_PER_USER = "10/hour"


def build_export(runtime: Runtime, user_id: UUID) -> dict[str, Any]:
    """Return the user's data. It starts from a full pull, so it holds only what they may see."""
    request = PullRequest(trip_versions={}, user_version=SNAPSHOT)
    records = json.loads(pull_changes(runtime, user_id, request))
    with runtime.begin_transaction() as transaction:
        account_data = build_account_data(transaction, user_id)
    return account_data | {collection.value: records[collection.value] for collection in Collection}


def build_account_data(transaction: Transaction, user_id: UUID) -> dict[str, Any]:
    session = transaction.session
    user = get_user(transaction, user_id)
    # The calendar URL is a credential.
    account = build_account(transaction, user).model_dump(
        mode="json", by_alias=True, exclude_none=True, exclude={"calendar_url"}
    )
    identities = list_identities(transaction, user_id)
    user_sessions = session.exec(select(UserSession).where(UserSession.user_id == user_id)).all()
    return {
        "exportedAt": transaction.now,
        "account": account | {"createdAt": user.created_at},
        "signInProviders": [identity.provider for identity in identities],
        "sessions": [
            {"createdAt": user_session.created_at, "lastUsedAt": user_session.last_used_at}
            for user_session in user_sessions
        ],
        "assistantConnections": [
            {
                "label": token.label,
                "scopes": token.scopes,
                "createdAt": token.created_at,
                "lastUsedAt": token.last_used_at,
            }
            for token in list_tokens(transaction, user_id)
        ],
    }
