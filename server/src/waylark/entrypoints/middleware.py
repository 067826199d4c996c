import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waylark.features.attachments.service import MAX_ATTACHMENT_BYTES

logger = structlog.get_logger()

MAX_JSON_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Refuses an oversized body while it streams. Starlette's own refusal names no limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        if scope["path"].startswith("/attachments/"):
            max_bytes = MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES
            refusal = "an attachment is limited to 10 MB"
        else:
            max_bytes = MAX_JSON_BYTES
            refusal = "a request body is limited to 1 MB"
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise HTTPException(413, refusal)
            return message

        return await self.app(scope, receive_within_limit, send)


class RequestLogMiddleware:
    """Logs the route's template, never the path, which can hold a calendar token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope.get("method"),
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, send_and_log)
