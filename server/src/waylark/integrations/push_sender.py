from typing import Any, Protocol


class PushSender(Protocol):
    def send(self, push_id: str, title: str, body: str, data: dict[str, Any]) -> None:
        """Deliver one message to one device. An exception means that delivery failed."""
