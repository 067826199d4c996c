from typing import Any

import socketio
from fastapi.concurrency import run_in_threadpool

from waylark.core.errors import AuthenticationError
from waylark.features.auth.sessions import authenticate_session
from waylark.features.common.runtime import Runtime
from waylark.integrations.change_publisher import get_channel_name


def create_socket_server(runtime: Runtime) -> socketio.AsyncServer:
    """Each device joins its user's room, where it is only ever told to pull."""
    settings = runtime.settings
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(
            settings.redis_url, channel=get_channel_name(settings)
        ),
        # Long polling would need sticky routing between API workers.
        transports=["websocket"],
        # The token is in the handshake, not in a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )

    async def join_user_room(
        socket_id: str, _environment: dict[str, Any], auth: Any = None
    ) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            user_session = await run_in_threadpool(authenticate_session, runtime, str(token))
        except AuthenticationError:
            return False
        await server.enter_room(socket_id, str(user_session.user_id))
        return True

    server.on("connect", join_user_room)
    return server
