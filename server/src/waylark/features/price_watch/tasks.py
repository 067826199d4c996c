from waylark.features.common.tasks import TaskDefinition
from waylark.features.price_watch.checks import check_due_watches
from waylark.features.price_watch.reminders.service import SEND_TASK, send_due_reminders
from waylark.features.price_watch.watches import CHECK_TASK

TASKS = [
    TaskDefinition(CHECK_TASK, check_due_watches, interval_seconds=60),
    TaskDefinition(SEND_TASK, send_due_reminders, interval_seconds=60),
]
