from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from waylark.features.accounts.service import get_user
from waylark.features.auth.sessions import AuthenticatedSession
from waylark.features.common.runtime import Transaction
from waylark.models.push import PendingPush, PushCategory, PushRegistration
from waylark.models.users import User

DELIVER_TASK = "push.deliver"


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    # `url` is the route that a tap opens, such as /plans/{id}.
    data: dict[str, Any]


@dataclass(frozen=True)
class PushTarget:
    session_id: UUID
    push_id: str


def register_device(
    transaction: Transaction, user_session: AuthenticatedSession, push_id: str
) -> None:
    """A device that changed hands stops receiving its previous user's messages."""
    transaction.session.exec(
        delete(PushRegistration).where(col(PushRegistration.push_id) == push_id)
    )
    transaction.session.exec(
        insert(PushRegistration)
        .values(session_id=user_session.id, user_id=user_session.user_id, push_id=push_id)
        .on_conflict_do_update(index_elements=["session_id"], set_={"push_id": push_id})
    )


def set_muted_categories(
    transaction: Transaction, user_id: UUID, categories: Iterable[PushCategory]
) -> None:
    get_user(transaction, user_id).muted_push_categories = sorted(set(categories))
    transaction.mark_user_changed(user_id)


def queue_user_pushes(
    transaction: Transaction, category: PushCategory, messages: Sequence[tuple[UUID, PushMessage]]
) -> None:
    """Send each message to every device of its user, unless the user muted `category`."""
    rows = transaction.session.exec(
        select(PushRegistration, User.muted_push_categories)
        .join(User)
        .where(col(User.id).in_({user_id for user_id, _ in messages}))
    )
    targets: dict[UUID, list[PushTarget]] = {}
    for registration, muted_categories in rows:
        if category not in muted_categories:
            target = PushTarget(registration.session_id, registration.push_id)
            targets.setdefault(registration.user_id, []).append(target)
    queue_device_pushes(
        transaction,
        [(target, message) for user_id, message in messages for target in targets.get(user_id, [])],
    )


def queue_device_pushes(
    transaction: Transaction, messages: Sequence[tuple[PushTarget, PushMessage]]
) -> None:
    if not messages or transaction.runtime.integrations.push_sender is None:
        return
    rows = [
        {
            "id": uuid4(),
            "session_id": target.session_id,
            "push_id": target.push_id,
            "title": message.title,
            "body": message.body,
            "data": message.data,
            "attempt_count": 0,
            "next_attempt_at": transaction.now,
        }
        for target, message in messages
    ]
    transaction.session.exec(insert(PendingPush), params=rows)
    transaction.enqueue_task(DELIVER_TASK)
