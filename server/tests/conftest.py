"""Tests run against real PostgreSQL and Redis, with a frozen clock and tasks run on demand."""

from dataclasses import replace
from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import SQLModel

from dev.databases import create_temporary_database, delete_redis_keys
from dev.fakes.store import FakeStore
from dev.integrations import create_fake_integrations
from dev.stack_settings import StackSettings
from tests.support.doubles import FrozenClock, RecordingChangePublisher, RecordingTaskQueue
from tests.support.traveler import Traveler
from waylark.core.database import create_database_engine
from waylark.core.migrations import migrate_database
from waylark.core.settings import DatabaseSettings, Settings
from waylark.entrypoints.api import create_app
from waylark.entrypoints.runtime import create_runtime
from waylark.entrypoints.worker import TASKS
from waylark.features.accounts.service import create_user, get_user
from waylark.features.auth.service import start_session
from waylark.features.plans.queries import list_trip_plans, select_visible_plans
from waylark.features.trips.access import lock_trip
from waylark.models.trips import Trip, TripMember
from waylark.models.users import Tier

pytest_plugins = ["tests.support.accounts", "tests.support.mail", "tests.support.stack"]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    yield migrated_engine
    with migrated_engine.begin() as connection:
        tables = reversed(SQLModel.metadata.sorted_tables)
        connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))


@pytest.fixture
def settings(database_url, tmp_path):
    settings = Settings(
        database_url=database_url,
        redis_url=StackSettings().redis_url,
        redis_key_prefix=f"waylark-test-{uuid4().hex}",
        secret_key="a-secret-key-that-only-tests-ever-use",
        public_url="http://testserver",
        forwarding_domain="in.waylark.example",
        storage_directory=tmp_path / "storage",
    )
    yield settings
    delete_redis_keys(settings.redis_key_prefix)


@pytest.fixture
def clock():
    return FrozenClock(datetime(2027, 4, 1, 12, tzinfo=UTC))


@pytest.fixture
def fake_store(settings):
    return FakeStore(settings)


@pytest.fixture
def integrations(settings):
    return create_fake_integrations(settings)


@pytest.fixture
def runtime(settings, integrations, clock, engine):
    return replace(
        create_runtime(settings, integrations, clock),
        engine=engine,
        task_queue=RecordingTaskQueue(),
        change_publisher=RecordingChangePublisher(),
    )


@pytest.fixture
def client(runtime):
    with TestClient(create_app(runtime)) as client:
        yield client


@pytest.fixture
def run_tasks(runtime):
    """Run the queued tasks, and those that they queue."""
    functions = {definition.name: definition.function for definition in TASKS}

    def drain_queue():
        while runtime.task_queue.tasks:
            task_name, arguments = runtime.task_queue.tasks.pop(0)
            functions[task_name](runtime, *arguments)

    return drain_queue


@pytest.fixture
def run_scans(runtime, run_tasks):
    """Trigger every periodic task, as beat does, and run all that results."""

    def trigger_scans():
        for definition in TASKS:
            if definition.interval_seconds:
                runtime.task_queue.enqueue_task(definition.name)
        run_tasks()

    return trigger_scans


@pytest.fixture
def create_traveler(runtime, client, clock):
    def create_account(email=None, *, name="Sam Okafor", tier=Tier.FREE, is_verified=True):
        email = email or f"sam{uuid4().hex[:8]}@example.com"
        with runtime.begin_transaction() as transaction:
            user = create_user(transaction, email=email, display_name=name, password_hash=None)
            user.tier = tier
            user.email_verified_at = transaction.now if is_verified else None
            session = start_session(transaction, user).model_dump(mode="json", by_alias=True)
        return Traveler(client, clock, session["token"], session["account"])

    return create_account


@pytest.fixture
def traveler(create_traveler):
    return create_traveler()


@pytest.fixture
def pro_traveler(create_traveler):
    return create_traveler(tier=Tier.PRO)


@pytest.fixture
def set_tier(runtime, traveler):
    def save_tier(tier):
        with runtime.begin_transaction() as transaction:
            get_user(transaction, traveler.id).tier = tier
            transaction.mark_plans_changed(
                transaction.session.exec(select_visible_plans(traveler.id))
            )

    return save_tier


@pytest.fixture
def trip_id(traveler):
    return traveler.create_trip()


@pytest.fixture
def add_companion(runtime, create_traveler):
    """Create a traveler who is already a member of the trip."""

    def add_member(trip_id, **options):
        companion = create_traveler(**{"name": "Mia Tanaka"} | options)
        with runtime.begin_transaction() as transaction:
            owner_id = transaction.session.get_one(Trip, UUID(trip_id)).owner_id
            trip = lock_trip(transaction, UUID(trip_id), owner_id)
            member = TripMember(trip_id=trip.id, user_id=companion.id, joined_at=transaction.now)
            transaction.session.add(member)
            transaction.mark_plans_changed(list_trip_plans(transaction, trip.id))
        return companion

    return add_member
