from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from waylark.features.attachments import service
from waylark.features.attachments.storage import get_content_path
from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.models.attachments import AttachmentKind

router = APIRouter(prefix="/attachments", tags=["attachments"])


@router.put("/{attachment_id}", status_code=204)
def upload_attachment(
    attachment_id: UUID,
    plan_id: Annotated[UUID, Form(alias="planId")],
    kind: Annotated[AttachmentKind, Form()],
    file: UploadFile,
    user_id: CurrentUserId,
    runtime: RuntimeDependency,
    is_private: Annotated[bool | None, Form(alias="isPrivate")] = None,
) -> None:
    new_attachment = service.NewAttachment(
        id=attachment_id,
        plan_id=plan_id,
        kind=kind,
        is_private=is_private,
        # React Native percent-encodes the filename of a multipart part.
        file_name=unquote(file.filename or ""),
        mime_type=file.content_type or "",
        content=file.file,
    )
    with runtime.begin_transaction() as transaction:
        service.create_attachment(transaction, user_id, new_attachment)


@router.get("/{attachment_id}/content", response_class=FileResponse)
def download_attachment(
    attachment_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency
) -> FileResponse:
    with runtime.begin_transaction() as transaction:
        attachment = service.get_visible_attachment(transaction, attachment_id, user_id)
    return FileResponse(
        get_content_path(runtime.settings, attachment.id),
        media_type=attachment.mime_type,
        filename=attachment.file_name,
        headers={"X-Content-Type-Options": "nosniff", "Cache-Control": "no-store"},
    )
