import json
from typing import Any, cast

from redis import Redis

from waylark.core.settings import Settings


class FakeStore:
    """JSON values in Redis, so that the fakes in every process share their state."""

    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._prefix = f"{settings.redis_key_prefix}:fakes:"

    def get_value(self, key: str, default: Any = None) -> Any:
        value = cast(bytes | None, self._redis.get(self._prefix + key))
        return default if value is None else json.loads(value)

    def set_value(self, key: str, value: Any) -> None:
        self._redis.set(self._prefix + key, json.dumps(value))

    def append_item(self, key: str, item: Any) -> None:
        self._redis.rpush(self._prefix + key, json.dumps(item))

    def list_items(self, key: str) -> list[Any]:
        items = cast(list[bytes], self._redis.lrange(self._prefix + key, 0, -1))
        return [json.loads(item) for item in items]

    def delete_key(self, key: str) -> None:
        self._redis.delete(self._prefix + key)
