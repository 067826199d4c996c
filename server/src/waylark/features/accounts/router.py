from typing import Any

from fastapi import APIRouter, Response

from waylark.features.accounts import deletion
from waylark.features.accounts.export import EXPORT_LIMIT_PER_USER, build_export
from waylark.features.accounts.profile import rename_user
from waylark.features.accounts.schemas import AccountChanges, AccountDeletionRequest
from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.auth.password_changes import confirm_password
from waylark.features.auth.provider_tokens import list_identities, revoke_refresh_tokens
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter(prefix="/account", tags=["accounts"])


@router.patch("", status_code=204)
def update_account(
    changes: AccountChanges, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        rename_user(transaction, user_id, changes.display_name)


@router.get("/export")
def export_account(
    response: Response, user_id: CurrentUserId, runtime: RuntimeDependency
) -> dict[str, Any]:
    """Returns the account and every record that it can see, without credentials."""
    runtime.rate_limiter.record_attempt(EXPORT_LIMIT_PER_USER, "export", str(user_id))
    response.headers["Cache-Control"] = "no-store"
    return build_export(runtime, user_id)


@router.post("/delete", status_code=204)
def delete_account(
    request: AccountDeletionRequest, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    confirm_password(runtime, user_id, request.password)
    with runtime.begin_transaction() as transaction:
        identities = list_identities(transaction, user_id)
        deletion.delete_account(transaction, user_id)
    revoke_refresh_tokens(runtime, identities)
