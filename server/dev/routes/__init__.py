"""Routes that control the fakes. Only the dev entry mounts them."""

from fastapi import APIRouter

from dev.routes import billing, clock, flights, identity, mail, prices, pushes, rate_limits

router = APIRouter(prefix="/dev", tags=["dev"])
for module in (billing, clock, flights, identity, mail, prices, pushes, rate_limits):
    router.include_router(module.router)
