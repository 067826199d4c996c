from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.features.flights import polling
from waylark.features.flights.live_activities import sync_due_devices


def sync_due_live_activities(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        sync_due_devices(transaction)


TASKS = [
    TaskDefinition(polling.POLL_DUE_TASK, polling.poll_due_flights, interval_seconds=10),
    TaskDefinition(polling.POLL_TASK, polling.poll_flight),
    TaskDefinition("flights.sync_live_activities", sync_due_live_activities, interval_seconds=15),
]
