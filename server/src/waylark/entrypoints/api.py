import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio.to_thread
import socketio
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from waylark.entrypoints.error_handlers import ErrorResponse, register_error_handlers
from waylark.entrypoints.middleware import BodyLimitMiddleware, RequestLogMiddleware
from waylark.entrypoints.runtime import create_production_runtime
from waylark.features.accounts.router import router as accounts_router
from waylark.features.assistants.mcp_server import serve_mcp
from waylark.features.assistants.router import router as assistants_router
from waylark.features.attachments.router import router as attachments_router
from waylark.features.auth.router import router as auth_router
from waylark.features.calendar.router import router as calendar_router
from waylark.features.common.runtime import Runtime
from waylark.features.email_import.router import router as email_import_router
from waylark.features.flights.router import router as flights_router
from waylark.features.health.router import router as health_router
from waylark.features.price_watch.reminders.router import router as reminders_router
from waylark.features.push.router import router as push_router
from waylark.features.sharing.router import router as sharing_router
from waylark.features.subscriptions.router import router as subscriptions_router
from waylark.features.sync.router import router as sync_router
from waylark.features.sync.socket_server import create_socket_server

ROUTERS = (
    sync_router,
    health_router,
    auth_router,
    accounts_router,
    attachments_router,
    email_import_router,
    sharing_router,
    calendar_router,
    assistants_router,
    flights_router,
    push_router,
    reminders_router,
    subscriptions_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # With more threads than connections, requests compete for the pool, which is not fair, and
    # some time out under a burst. This way they wait for a thread in order of arrival.
    thread_limiter = anyio.to_thread.current_default_thread_limiter()
    thread_limiter.total_tokens = app.state.runtime.settings.database_pool_size
    async with serve_mcp(app):
        yield


def create_api() -> FastAPI:
    """Return the HTTP routes without a runtime, which is enough to describe them."""
    app = FastAPI(
        title="Waylark",
        version=version("waylark"),
        lifespan=run_lifespan,
        # The route function's name becomes the function name in the generated client.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime
    app.mount("/socket.io", socketio.ASGIApp(create_socket_server(runtime)))
    return app


def create_production_app() -> FastAPI:
    app = create_app(create_production_runtime())
    # A large pull triggers full garbage collections, which need not scan what start-up loaded.
    gc.freeze()
    return app
