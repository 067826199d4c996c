from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement
from sqlmodel import and_, col

from waylark.models.attachments import Attachment
from waylark.models.plans import Plan


def match_visible_attachments(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Match the attachments, joined to their plans, that the trip member `user_id` may see."""
    # Unlike `=`, this is false rather than null for an attachment whose owner was deleted.
    is_owner = col(Attachment.owner_id).is_not_distinct_from(user_id)
    return and_(
        col(Attachment.deleted_at).is_(None),
        col(Plan.deleted_at).is_(None),
        ~col(Attachment.is_private) | is_owner,
    )
