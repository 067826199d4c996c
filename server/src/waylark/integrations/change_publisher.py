from collections.abc import Collection
from typing import Protocol
from uuid import UUID

import socketio

from waylark.core.settings import Settings

CHANGED_EVENT = "changed"


class ChangePublisher(Protocol):
    def publish_change(self, user_ids: Collection[UUID]) -> None:
        """Tell the connected devices of `user_ids` to pull."""


class SocketChangePublisher:
    def __init__(self, settings: Settings) -> None:
        self._manager = socketio.RedisManager(
            settings.redis_url, channel=get_channel_name(settings), write_only=True
        )

    def publish_change(self, user_ids: Collection[UUID]) -> None:
        # Socket.IO treats an empty list of rooms as a broadcast to every user.
        if user_ids:
            rooms = [str(user_id) for user_id in user_ids]
            # The stubs omit that `room` may be a list.
            self._manager.emit(CHANGED_EVENT, None, namespace="/", room=rooms)  # type: ignore[arg-type]


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:changes"
