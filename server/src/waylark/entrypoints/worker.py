import gc

from celery import Celery
from celery.signals import setup_logging, worker_init
from sqlalchemy.exc import OperationalError

from waylark.features.accounts.tasks import TASKS as ACCOUNT_TASKS
from waylark.features.attachments.tasks import TASKS as ATTACHMENT_TASKS
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.features.email_import.tasks import TASKS as EMAIL_IMPORT_TASKS
from waylark.features.email_import.tasks import load_import_tables
from waylark.features.flights.tasks import TASKS as FLIGHT_TASKS
from waylark.features.outbound_mail.tasks import TASKS as OUTBOUND_MAIL_TASKS
from waylark.features.price_watch.tasks import TASKS as PRICE_WATCH_TASKS
from waylark.features.push.tasks import TASKS as PUSH_TASKS
from waylark.features.retention.tasks import TASKS as RETENTION_TASKS
from waylark.features.subscriptions.tasks import TASKS as SUBSCRIPTION_TASKS
from waylark.features.travel_credits.tasks import TASKS as TRAVEL_CREDIT_TASKS
from waylark.integrations.task_queue import create_celery

TASKS = (
    *ACCOUNT_TASKS,
    *ATTACHMENT_TASKS,
    *EMAIL_IMPORT_TASKS,
    *FLIGHT_TASKS,
    *OUTBOUND_MAIL_TASKS,
    *PRICE_WATCH_TASKS,
    *PUSH_TASKS,
    *RETENTION_TASKS,
    *SUBSCRIPTION_TASKS,
    *TRAVEL_CREDIT_TASKS,
)
# The time between the exception that asks a task to stop and the signal that kills it.
SHUTDOWN_GRACE_SECONDS = 5


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery leaves logging alone when this signal has a receiver."""


@worker_init.connect
def load_shared_tables(**_arguments: object) -> None:
    """Runs before the pool forks, so that its processes inherit the tables."""
    load_import_tables()
    # A full collection would otherwise traverse them, pausing a task for hundreds of milliseconds.
    gc.freeze()


def create_worker(runtime: Runtime) -> Celery:
    """Return the Celery application that both the worker and beat run."""
    celery = create_celery(runtime.settings)
    for definition in TASKS:
        register_task(celery, runtime, definition)
    celery.conf.beat_schedule = {
        definition.name: {
            "task": definition.name,
            "schedule": definition.interval_seconds,
            # Scans that piled up while the workers were down are redundant.
            "options": {"expires": definition.interval_seconds * 2},
        }
        for definition in TASKS
        if definition.interval_seconds
    }
    return celery


def register_task(celery: Celery, runtime: Runtime, definition: TaskDefinition) -> None:
    @celery.task(
        name=definition.name,
        shared=False,
        soft_time_limit=definition.time_limit_seconds,
        time_limit=definition.time_limit_seconds + SHUTDOWN_GRACE_SECONDS,
        autoretry_for=(OperationalError,),
        retry_backoff=True,
    )
    def run_task(*arguments: str) -> None:
        definition.function(runtime, *arguments)
