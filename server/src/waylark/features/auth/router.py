from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form
from fastapi.responses import RedirectResponse

from waylark.features.auth import password_changes, provider_sign_in, service, verification
from waylark.features.auth.dependencies import CurrentSession, CurrentUserId
from waylark.features.auth.schemas import (
    AppleCallbackForm,
    EmailVerificationRequest,
    NonceResponse,
    PasswordChangeRequest,
    PasswordResetRequest,
    ProviderSignInRequest,
    ResetCodeRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from waylark.features.auth.sessions import revoke_session
from waylark.features.common.dependencies import ClientAddress, RuntimeDependency

APP_REDIRECT_URI = "waylark://oauthredirect"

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


@router.post("/verification-code", status_code=204)
def send_verification_code(user_id: CurrentUserId, runtime: RuntimeDependency) -> None:
    with runtime.begin_transaction() as transaction:
        verification.send_verification_code(transaction, user_id)


@router.post("/verify-email", status_code=204)
def verify_email(
    request: EmailVerificationRequest, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    verification.verify_email(runtime, user_id, request.code)


@router.post("/reset-code", status_code=204)
def send_reset_code(
    request: ResetCodeRequest, runtime: RuntimeDependency, client_address: ClientAddress
) -> None:
    """The response is the same whether or not the email has an account."""
    password_changes.send_reset_code(runtime, request.email, client_address)


@router.post("/reset-password")
def reset_password(
    request: PasswordResetRequest, runtime: RuntimeDependency, client_address: ClientAddress
) -> SessionResponse:
    """Ends every session of the account and starts a new one."""
    return password_changes.reset_password(runtime, request, client_address)


@router.post("/change-password", status_code=204)
def change_password(
    request: PasswordChangeRequest, user_session: CurrentSession, runtime: RuntimeDependency
) -> None:
    """Ends the account's other sessions."""
    password_changes.change_password(runtime, user_session, request)


@router.post("/nonce", status_code=201)
def create_nonce(runtime: RuntimeDependency, client_address: ClientAddress) -> NonceResponse:
    return provider_sign_in.create_nonce(runtime, client_address)


@router.post("/provider-sign-in")
def sign_in_with_provider(
    request: ProviderSignInRequest, runtime: RuntimeDependency, client_address: ClientAddress
) -> SessionResponse:
    """Creates the account on the first sign-in."""
    return provider_sign_in.sign_in_with_provider(runtime, request, client_address)


@router.post("/apple/callback", include_in_schema=False)
async def relay_apple_response(form: Annotated[AppleCallbackForm, Form()]) -> RedirectResponse:
    """Apple posts its response only to an HTTPS address, so this passes it on to the app."""
    query = urlencode(form.model_dump(exclude_none=True))
    return RedirectResponse(f"{APP_REDIRECT_URI}?{query}", status_code=303)
