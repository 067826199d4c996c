from waylark.features.common.tasks import TaskDefinition
from waylark.features.retention.service import purge_expired_data

TASKS = [
    TaskDefinition(
        "retention.purge", purge_expired_data, interval_seconds=6 * 3600, time_limit_seconds=1800
    )
]
