from waylark.core.errors import PermissionDeniedError
from waylark.features.accounts.service import build_account, create_user, find_user_by_email
from waylark.features.auth.passwords import hash_password, verify_password
from waylark.features.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from waylark.features.auth.sessions import create_session_token
from waylark.features.common.runtime import Runtime, Transaction
from waylark.models.users import User

# Limits per client address are generous: a hotel or an airport shares one address.
SIGN_UP_LIMIT_PER_ADDRESS = "100/hour"
SIGN_IN_LIMIT_PER_ADDRESS = "200/15minutes"
SIGN_IN_LIMIT_PER_EMAIL = "10/15minutes"


def sign_up(runtime: Runtime, request: SignUpRequest, client_address: str) -> SessionResponse:
    runtime.rate_limiter.record_attempt(SIGN_UP_LIMIT_PER_ADDRESS, "sign_up", client_address)
    password_hash = hash_password(request.password)
    with runtime.begin_transaction() as transaction:
        user = create_user(
            transaction,
            email=request.email,
            display_name=request.display_name,
            password_hash=password_hash,
        )
        return start_session(transaction, user)


def sign_in(runtime: Runtime, request: SignInRequest, client_address: str) -> SessionResponse:
    runtime.rate_limiter.record_attempt(SIGN_IN_LIMIT_PER_ADDRESS, "sign_in", client_address)
    runtime.rate_limiter.record_attempt(SIGN_IN_LIMIT_PER_EMAIL, "sign_in", request.email)
    with runtime.begin_transaction() as transaction:
        user = find_user_by_email(transaction, request.email)
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user and is_password_correct:
        with runtime.begin_transaction() as transaction:
            # A password change during the verification must not leave this session behind.
            locked_user = transaction.session.get(User, user.id, with_for_update={"read": True})
            if locked_user and locked_user.password_hash == user.password_hash:
                return start_session(transaction, locked_user)
    raise PermissionDeniedError("email or password is wrong", code="invalid_credentials")


def start_session(transaction: Transaction, user: User) -> SessionResponse:
    return SessionResponse(
        token=create_session_token(transaction, user.id), account=build_account(transaction, user)
    )
