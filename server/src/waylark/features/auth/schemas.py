from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, Field

from waylark.core.field_types import EmailAddress, Name, normalize_code
from waylark.core.schemas import ApiInput, ApiModel
from waylark.features.accounts.schemas import Account, Password

NewPassword = Annotated[str, Field(min_length=8, max_length=256)]
OneTimeCode = Annotated[str, Field(pattern=r"^[0-9]{1,16}$"), BeforeValidator(normalize_code)]
ProviderName = Literal["apple", "google"]


class SignUpRequest(ApiInput):
    email: EmailAddress
    password: NewPassword
    display_name: Name


class SignInRequest(ApiInput):
    email: EmailAddress
    password: Password


class SessionResponse(ApiModel):
    token: str
    account: Account


class EmailVerificationRequest(ApiInput):
    code: OneTimeCode


class ResetCodeRequest(ApiInput):
    email: EmailAddress


class PasswordResetRequest(ApiInput):
    email: EmailAddress
    code: OneTimeCode
    new_password: NewPassword


class PasswordChangeRequest(ApiInput):
    """`currentPassword` is required when the account has one."""

    current_password: Password | None = None
    new_password: NewPassword


class NonceResponse(ApiModel):
    """`nonce` goes to the provider. `nonceVerifier` stays on the device until it signs in."""

    nonce: str
    nonce_verifier: str


class ProviderSignInRequest(ApiInput):
    provider: ProviderName
    id_token: Annotated[str, Field(max_length=8192, pattern=r"^[A-Za-z0-9_.-]+$")]
    nonce_verifier: Annotated[str, Field(max_length=128, pattern=r"^[A-Za-z0-9_-]+$")]
    # Apple gives the name to the app, once, and leaves it out of the token.
    display_name: Name | None = None
    # Apple's, which the server exchanges for the token that it revokes at account deletion.
    authorization_code: Annotated[str, Field(max_length=1024, pattern=r"^[ -~]+$")] | None = None


class AppleCallbackForm(BaseModel):
    state: Annotated[str, Field(max_length=256)]
    code: Annotated[str, Field(max_length=1024)] | None = None
    id_token: Annotated[str, Field(max_length=8192)] | None = None
    user: Annotated[str, Field(max_length=2048)] | None = None
    error: Annotated[str, Field(max_length=256)] | None = None
