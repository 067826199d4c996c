from fastapi import APIRouter

from dev.databases import delete_redis_keys
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter(prefix="/rate-limits")


@router.post("/reset", status_code=204)
def reset_rate_limits(runtime: RuntimeDependency) -> None:
    """Forget all attempts. The tests of an end-to-end run share one client address."""
    delete_redis_keys(f"{runtime.settings.redis_key_prefix}:rate")
