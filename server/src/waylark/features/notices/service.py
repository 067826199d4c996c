from uuid import UUID

from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.common.user_records import lock_user_record
from waylark.features.notices.schemas import NoticeChanges
from waylark.features.sync.conflicts import Edit
from waylark.models.notices import Notice, NoticeKind


def create_notice(
    transaction: Transaction,
    user_id: UUID,
    kind: NoticeKind,
    *,
    title: str,
    body: str,
    trip_id: UUID | None = None,
    plan_id: UUID | None = None,
    subject_id: UUID | None = None,
    sender_email: str | None = None,
    link_url: str | None = None,
    group_key: str | None = None,
) -> Notice:
    """Add a notice to the user's feed. It replaces any of the same `kind` and `group_key`."""
    replaced_notices = delete_notices(transaction, user_id, kind, group_key) if group_key else []
    notice = Notice(
        user_id=user_id,
        kind=kind,
        title=title,
        body=body,
        trip_id=trip_id,
        plan_id=plan_id,
        subject_id=subject_id,
        sender_email=sender_email,
        link_url=link_url,
        group_key=group_key,
        occurrence_count=1 + sum(notice.occurrence_count for notice in replaced_notices),
        created_at=transaction.now,
    )
    transaction.save_user_record(notice)
    return notice


def delete_notices(
    transaction: Transaction, user_id: UUID, kind: NoticeKind, group_key: str
) -> list[Notice]:
    query = select(Notice).where(
        Notice.user_id == user_id,
        Notice.kind == kind,
        Notice.group_key == group_key,
        col(Notice.deleted_at).is_(None),
    )
    notices = list(transaction.session.exec(query.with_for_update()))
    for notice in notices:
        notice.deleted_at = transaction.now
        transaction.save_user_record(notice)
    return notices


def update_notice(
    transaction: Transaction, edit: Edit, notice_id: UUID, changes: NoticeChanges
) -> None:
    notice = lock_user_record(transaction, Notice, notice_id, edit.user_id)
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(notice, field_name, value and edit.edited_at)
    transaction.save_user_record(notice)
