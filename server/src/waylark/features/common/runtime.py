"""The process-wide dependencies, and the unit of work that every service function receives."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import structlog
from kombu.exceptions import OperationalError
from sqlalchemy import Connection, Engine
from sqlmodel import Session, col, insert, select, update

from waylark.core.clock import Clock
from waylark.core.rate_limits import RateLimiter
from waylark.core.settings import Settings
from waylark.integrations.change_publisher import ChangePublisher
from waylark.integrations.container import Integrations
from waylark.integrations.task_queue import TaskQueue
from waylark.models.base import UserRecord
from waylark.models.plans import Plan
from waylark.models.sync import UserVersion

logger = structlog.get_logger()

PlanListener = Callable[["Transaction", list[Plan]], None]


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    engine: Engine
    clock: Clock
    integrations: Integrations
    rate_limiter: RateLimiter
    task_queue: TaskQueue
    change_publisher: ChangePublisher
    # Called before each commit with the plans passed to `Transaction.mark_plans_changed`.
    plan_listeners: Sequence[PlanListener]

    @contextmanager
    def begin_transaction(self) -> Iterator["Transaction"]:
        """Commit when the block ends, or roll back when it raises."""
        with Session(self.engine, expire_on_commit=False) as session:
            transaction = Transaction(self, session)
            yield transaction
            transaction.commit()
        transaction.publish_effects()

    def connect_without_transaction(self) -> Connection:
        """For a frequent single statement, where BEGIN and COMMIT would triple the round trips."""
        return self.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


class Transaction:
    """A database transaction, with the effects that must wait for its commit."""

    def __init__(self, runtime: Runtime, session: Session) -> None:
        self.runtime = runtime
        self.session = session
        self.now = runtime.clock.get_current_time()
        self.locked_trip_ids: set[UUID] = set()
        self._changed_plans: dict[UUID, Plan] = {}
        self._changed_user_ids: set[UUID] = set()
        self._changed_record_ids: dict[type[UserRecord], set[UUID]] = defaultdict(set)
        self._notified_user_ids: set[UUID] = set()
        self._tasks: list[tuple[str, tuple[str, ...]]] = []

    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        """Enqueue after the commit. This can fail, so a periodic scan must find the work too."""
        self._tasks.append((task_name, arguments))

    def notify_users(self, user_ids: Iterable[UUID]) -> None:
        """Tell the users' devices to pull after the commit."""
        self._notified_user_ids.update(user_ids)

    def mark_user_changed(self, user_id: UUID) -> None:
        """Make the user's devices pull their account again."""
        self._changed_user_ids.add(user_id)
        self._notified_user_ids.add(user_id)

    def save_user_record(self, record: UserRecord) -> None:
        """Insert or update `record` and sync it. To delete it, set `deleted_at` first."""
        self.session.add(record)
        self._changed_record_ids[type(record)].add(record.id)
        self.mark_user_changed(record.user_id)

    def insert_user_records(self, table: type[UserRecord], rows: Sequence[dict[str, Any]]) -> None:
        """Insert and sync many records without building objects. Rows need `id` and `user_id`."""
        self.session.connection().execute(insert(table), rows)
        for row in rows:
            self._changed_record_ids[table].add(row["id"])
            self.mark_user_changed(row["user_id"])

    def mark_plans_changed(self, plans: Iterable[Plan]) -> None:
        """Pass `plans` to the plan listeners: their fields, trip, members or tier changed."""
        self._changed_plans.update((plan.id, plan) for plan in plans)

    def commit(self) -> None:
        if self._changed_plans:
            for listener in self.runtime.plan_listeners:
                listener(self, list(self._changed_plans.values()))
        self.session.flush()
        if self._changed_user_ids:
            self._increment_user_versions()
        self.session.commit()

    def publish_effects(self) -> None:
        self.runtime.change_publisher.publish_change(self._notified_user_ids)
        try:
            for task_name, arguments in self._tasks:
                self.runtime.task_queue.enqueue_task(task_name, *arguments)
        except OperationalError:
            logger.warning("task_enqueue_failed", task_count=len(self._tasks))

    def _increment_user_versions(self) -> None:
        locked_user_ids = (
            select(UserVersion.user_id)
            .where(col(UserVersion.user_id).in_(self._changed_user_ids))
            .order_by(col(UserVersion.user_id))
            .with_for_update()
        )
        self.session.exec(
            update(UserVersion)
            .where(col(UserVersion.user_id).in_(locked_user_ids))
            .values(version=UserVersion.version + 1)
            .execution_options(synchronize_session=False)
        )
        for table, record_ids in self._changed_record_ids.items():
            self.session.exec(
                update(table)
                .where(col(table.id).in_(record_ids), col(table.user_id) == UserVersion.user_id)
                .values(version=UserVersion.version)
                .execution_options(synchronize_session=False)
            )
