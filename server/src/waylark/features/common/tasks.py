from collections.abc import Callable
from dataclasses import dataclass


@dataclass(frozen=True)
class TaskDefinition:
    """A Celery task. It can be delivered twice, so `function` must be idempotent."""

    name: str
    # Called with the Runtime, then the string arguments given to `enqueue_task`.
    function: Callable[..., None]
    # Set for a task that beat triggers periodically, without arguments.
    interval_seconds: float | None = None
    time_limit_seconds: int = 60
