from fastapi import APIRouter

from waylark.features.auth import service
from waylark.features.auth.dependencies import CurrentSession
from waylark.features.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from waylark.features.auth.sessions import revoke_session
from waylark.features.common.dependencies import ClientAddress, RuntimeDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up", status_code=201)
def sign_up(
    request: SignUpRequest, runtime: RuntimeDependency, client_address: ClientAddress
) -> SessionResponse:
    return service.sign_up(runtime, request, client_address)


@router.post("/sign-in")
def sign_in(
    request: SignInRequest, runtime: RuntimeDependency, client_address: ClientAddress
) -> SessionResponse:
    return service.sign_in(runtime, request, client_address)


@router.post("/sign-out", status_code=204)
def sign_out(user_session: CurrentSession, runtime: RuntimeDependency) -> None:
    with runtime.begin_transaction() as transaction:
        revoke_session(transaction, user_session.id)
