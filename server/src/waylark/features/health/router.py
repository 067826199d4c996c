from fastapi import APIRouter
from redis import Redis
from sqlmodel import select

from waylark.core.schemas import ApiModel
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter(tags=["health"])


class Capabilities(ApiModel):
    """The features that this deployment has an integration for."""

    price_watch: bool
    flight_tracking: bool
    push: bool
    billing: bool
    outbound_mail: bool
    identity_providers: list[str]


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=204)
def check_readiness(runtime: RuntimeDependency) -> None:
    """Succeeds while PostgreSQL and Redis answer, and is 503 otherwise."""
    with runtime.begin_transaction() as transaction:
        transaction.session.exec(select(1))
    with Redis.from_url(runtime.settings.redis_url, socket_timeout=2) as redis:
        redis.ping()


@router.get("/capabilities")
async def get_capabilities(runtime: RuntimeDependency) -> Capabilities:
    integrations = runtime.integrations
    return Capabilities(
        price_watch=integrations.price_feed is not None,
        flight_tracking=integrations.flight_status_feed is not None,
        push=integrations.push_sender is not None,
        billing=integrations.receipt_validator is not None,
        outbound_mail=integrations.mail_sender is not None,
        identity_providers=sorted(integrations.identity_providers),
    )
