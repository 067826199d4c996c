from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.email_import import forwarding, inbox
from waylark.features.email_import.schemas import (
    AllowedSender,
    ImportText,
    InboundEmailRecord,
    PastedConfirmation,
)

router = APIRouter(tags=["email_import"])


@router.post("/imports", status_code=202, response_model_exclude_none=True)
def paste_confirmation(
    body: PastedConfirmation, user_id: CurrentUserId, runtime: RuntimeDependency
) -> InboundEmailRecord:
    with runtime.begin_transaction() as transaction:
        email = inbox.queue_pasted_text(transaction, user_id, body.text)
    return InboundEmailRecord.model_validate(email)


@router.get("/imports/{email_id}/text")
def get_import_text(
    email_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency
) -> ImportText:
    with runtime.begin_transaction() as transaction:
        return ImportText(text=inbox.get_message_text(transaction, user_id, email_id))


@router.delete("/imports/{email_id}", status_code=204)
def delete_import(email_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency) -> None:
    with runtime.begin_transaction() as transaction:
        inbox.delete_email(transaction, user_id, email_id)


@router.post("/forwarding/senders", status_code=204)
def add_allowed_sender(
    body: AllowedSender, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        forwarding.add_sender(transaction, user_id, body.email)


@router.delete("/forwarding/senders", status_code=204)
def remove_allowed_sender(
    sender: Annotated[AllowedSender, Query()], user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        forwarding.remove_sender(transaction, user_id, sender.email)


@router.post("/forwarding/address", status_code=204)
def replace_forwarding_address(user_id: CurrentUserId, runtime: RuntimeDependency) -> None:
    """The previous address stops accepting mail at once."""
    with runtime.begin_transaction() as transaction:
        forwarding.replace_forwarding_alias(transaction, user_id)
