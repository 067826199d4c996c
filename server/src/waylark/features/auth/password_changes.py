from uuid import UUID

from sqlmodel import col, delete

from waylark.core.errors import PermissionDeniedError
from waylark.features.accounts.service import find_user_by_email, generate_calendar_token, get_user
from waylark.features.auth.email_codes import (
    create_invalid_code_error,
    record_code_request,
    redeem_code,
    send_code,
)
from waylark.features.auth.passwords import hash_password, verify_password
from waylark.features.auth.schemas import (
    PasswordChangeRequest,
    PasswordResetRequest,
    SessionResponse,
)
from waylark.features.auth.service import start_session
from waylark.features.auth.sessions import AuthenticatedSession, revoke_user_sessions
from waylark.features.auth.verification import mark_email_verified
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.outbound_mail.service import EmailContent, queue_email
from waylark.models.assistants import AssistantToken
from waylark.models.credentials import CodePurpose, EmailCode
from waylark.models.users import User

RESET_LIMIT_PER_ADDRESS = "100/hour"
CONFIRMATION_LIMIT_PER_USER = "10/15minutes"

PASSWORD_CHANGED_EMAIL = EmailContent(
    subject="Your Waylark password was changed",
    body=(
        "Your Waylark password was just changed, and your other devices were signed out.\n\n"
        "If this wasn’t you, open Waylark, choose Sign in, then Forgot password.\n"
    ),
)


def send_reset_code(runtime: Runtime, email: str, client_address: str) -> None:
    """Succeeds for an unknown `email` too."""
    runtime.rate_limiter.record_attempt(RESET_LIMIT_PER_ADDRESS, "reset_password", client_address)
    record_code_request(runtime, CodePurpose.PASSWORD_RESET, email)
    with runtime.begin_transaction() as transaction:
        if user := find_user_by_email(transaction, email):
            send_code(transaction, user, CodePurpose.PASSWORD_RESET)


def reset_password(
    runtime: Runtime, request: PasswordResetRequest, client_address: str
) -> SessionResponse:
    runtime.rate_limiter.record_attempt(RESET_LIMIT_PER_ADDRESS, "reset_password", client_address)
    password_hash = hash_password(request.new_password)
    with runtime.begin_transaction() as transaction:
        user = find_user_by_email(transaction, request.email)
        if user and redeem_code(transaction, user, CodePurpose.PASSWORD_RESET, request.code):
            if user.email_verified_at is None:
                claim_unverified_account(transaction, user)
            replace_password(transaction, user, password_hash, kept_session_id=None)
            return start_session(transaction, user)
    raise create_invalid_code_error()


def claim_unverified_account(transaction: Transaction, user: User) -> None:
    """Someone else may have registered the address, so their means of access end."""
    user.calendar_token = generate_calendar_token()
    user.sender_emails = []
    user.claimed_at = transaction.now
    transaction.session.exec(delete(AssistantToken).where(col(AssistantToken.user_id) == user.id))
    mark_email_verified(transaction, user)


def change_password(
    runtime: Runtime, user_session: AuthenticatedSession, request: PasswordChangeRequest
) -> None:
    confirm_password(runtime, user_session.user_id, request.current_password)
    password_hash = hash_password(request.new_password)
    with runtime.begin_transaction() as transaction:
        user = get_user(transaction, user_session.user_id)
        replace_password(transaction, user, password_hash, kept_session_id=user_session.id)


def confirm_password(runtime: Runtime, user_id: UUID, password: str | None) -> None:
    """Raise unless `password` is the user's, or the user has none."""
    runtime.rate_limiter.record_attempt(
        CONFIRMATION_LIMIT_PER_USER, "confirm_password", str(user_id)
    )
    with runtime.begin_transaction() as transaction:
        password_hash = get_user(transaction, user_id).password_hash
    if password_hash and not verify_password(password or "", password_hash):
        raise PermissionDeniedError("current password is wrong", code="wrong_password")


def replace_password(
    transaction: Transaction, user: User, password_hash: str, *, kept_session_id: UUID | None
) -> None:
    user.password_hash = password_hash
    transaction.session.exec(
        delete(EmailCode).where(
            col(EmailCode.user_id) == user.id, col(EmailCode.purpose) == CodePurpose.PASSWORD_RESET
        )
    )
    revoke_user_sessions(transaction, user.id, kept_session_id=kept_session_id)
    # The other devices pull, and find their sessions refused.
    transaction.mark_user_changed(user.id)
    queue_email(transaction, user.id, user.email, PASSWORD_CHANGED_EMAIL)
