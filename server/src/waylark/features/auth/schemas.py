from typing import Annotated

from pydantic import Field

from waylark.core.field_types import EmailAddress, Name
from waylark.core.schemas import ApiInput, ApiModel
from waylark.features.accounts.schemas import Account

Password = Annotated[str, Field(max_length=256)]
NewPassword = Annotated[str, Field(min_length=8, max_length=256)]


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
