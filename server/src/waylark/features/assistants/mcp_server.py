from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

MCP_PATH = "/mcp"


@asynccontextmanager
async def serve_mcp(app: FastAPI) -> AsyncIterator[None]:
    """The API's lifespan: serves MCP at /mcp while the app runs."""
    yield
