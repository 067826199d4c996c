from typing import Annotated, Any

from fastapi import APIRouter, Query

from dev.fakes.push_sender import FakePushSender
from dev.routes.dependencies import StoreDependency

router = APIRouter()


@router.get("/pushes")
def list_pushes(
    store: StoreDependency, push_id: Annotated[str | None, Query(alias="pushId")] = None
) -> list[dict[str, Any]]:
    return FakePushSender(store).list_pushes(push_id)
