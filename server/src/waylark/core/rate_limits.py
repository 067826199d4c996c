from limits import parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from waylark.core.errors import RateLimitError


class RateLimiter:
    """Counts attempts in Redis, so that a limit holds across processes."""

    def __init__(self, redis_url: str, key_prefix: str) -> None:
        storage = RedisStorage(redis_url, key_prefix=f"{key_prefix}:rate")
        self._strategy = MovingWindowRateLimiter(storage)

    def record_attempt(self, limit: str, action: str, subject: str) -> None:
        """Raise RateLimitError when `subject` exceeds `limit`, such as "10/15minutes"."""
        if not self._strategy.hit(parse(limit), action, subject):
            raise RateLimitError(f"{action} is limited to {limit}")
