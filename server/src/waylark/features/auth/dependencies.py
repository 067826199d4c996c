from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waylark.core.errors import AuthenticationError
from waylark.features.auth.sessions import AuthenticatedSession, authenticate_session
from waylark.features.common.dependencies import RuntimeDependency

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_session(
    runtime: RuntimeDependency, credentials: BearerCredentials
) -> AuthenticatedSession:
    if credentials is None:
        raise AuthenticationError("Authorization header has no bearer token")
    return authenticate_session(runtime, credentials.credentials)


CurrentSession = Annotated[AuthenticatedSession, Depends(get_current_session)]


async def get_current_user_id(user_session: CurrentSession) -> UUID:
    return user_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
