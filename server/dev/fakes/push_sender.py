import time
from typing import Any

from dev.fakes.store import FakeStore


class FakePushSender:
    """Records messages instead of delivering them."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send(self, push_id: str, title: str, body: str, data: dict[str, Any]) -> None:
        message = {"pushId": push_id, "title": title, "body": body, "data": data}
        self._store.append_item("pushes", message | {"sentAt": time.time()})

    def list_pushes(self, push_id: str | None = None) -> list[dict[str, Any]]:
        pushes = self._store.list_items("pushes")
        return [push for push in pushes if push_id in (None, push["pushId"])]
