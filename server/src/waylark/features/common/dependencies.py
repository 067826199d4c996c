from typing import Annotated

from fastapi import Depends, Request

from waylark.features.common.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
ClientAddress = Annotated[str, Depends(get_client_address)]
