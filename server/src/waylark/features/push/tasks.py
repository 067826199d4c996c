from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import structlog
from sqlmodel import col, delete, update

from waylark.features.common.due_rows import select_due_ids
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.features.push.service import DELIVER_TASK
from waylark.integrations.push_sender import PushSender
from waylark.models.push import PendingPush

logger = structlog.get_logger()

MAX_RETRY_COUNT = 3
# Longer than the task's time limit, so that a retry never overlaps the attempt before it.
RETRY_DELAY = timedelta(seconds=40)
TIME_LIMIT_SECONDS = 30
BATCH_SIZE = 500
SENDER_THREAD_COUNT = 16


def deliver_due_pushes(runtime: Runtime) -> None:
    sender = runtime.integrations.push_sender
    if sender is None or not (pushes := claim_due_pushes(runtime)):
        return
    with ThreadPoolExecutor(SENDER_THREAD_COUNT) as executor:
        results = list(executor.map(partial(send_push, sender), pushes))
    finished_ids = [
        push.id
        for push, is_delivered in zip(pushes, results, strict=True)
        if is_delivered or push.attempt_count > MAX_RETRY_COUNT
    ]
    with runtime.begin_transaction() as transaction:
        transaction.session.exec(delete(PendingPush).where(col(PendingPush.id).in_(finished_ids)))
        if len(pushes) == BATCH_SIZE:
            transaction.enqueue_task(DELIVER_TASK)


def claim_due_pushes(runtime: Runtime) -> list[PendingPush]:
    """Schedule the retry before the attempt, so that a crash during it loses nothing."""
    with runtime.begin_transaction() as transaction:
        due_ids = select_due_ids(
            col(PendingPush.id), col(PendingPush.next_attempt_at), transaction.now, BATCH_SIZE
        )
        claim = (
            update(PendingPush)
            .where(col(PendingPush.id).in_(due_ids))
            .values(
                attempt_count=PendingPush.attempt_count + 1,
                next_attempt_at=transaction.now + RETRY_DELAY,
            )
            .returning(PendingPush)
        )
        return list(transaction.session.scalars(claim))


def send_push(sender: PushSender, push: PendingPush) -> bool:
    try:
        sender.send(push.push_id, push.title, push.body, push.data)
    except Exception as error:  # A sender is third-party code with exception types of its own.
        logger.warning("push_failed", attempt=push.attempt_count, error_type=type(error).__name__)
        return False
    return True


TASKS = [
    TaskDefinition(
        DELIVER_TASK, deliver_due_pushes, interval_seconds=15, time_limit_seconds=TIME_LIMIT_SECONDS
    )
]
