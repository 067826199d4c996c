from functools import cache
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from dev.fakes.store import FakeStore


@cache
def create_store(app: FastAPI) -> FakeStore:
    return FakeStore(app.state.runtime.settings)


async def get_store(request: Request) -> FakeStore:
    return create_store(request.app)


StoreDependency = Annotated[FakeStore, Depends(get_store)]
