from typing import Protocol

from celery import Celery

from waylark.core.settings import Settings


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str, *arguments: str) -> None: ...


class CeleryTaskQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)

    def enqueue_task(self, task_name: str, *arguments: str) -> None:
        self._celery.send_task(task_name, args=arguments, ignore_result=True, retry=False)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("waylark", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        broker_connection_max_retries=None,
        task_default_queue="default",
        # A backlog of price checks must not delay imports, flight alerts or pushes.
        task_routes={"price_watch.*": {"queue": "price_watch"}},
        task_queues={"default": {}, "price_watch": {}},
        task_acks_late=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
    )
    return celery
