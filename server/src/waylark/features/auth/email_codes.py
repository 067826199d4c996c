"""One-time codes that prove control of an account's email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from waylark.core.errors import CapabilityUnavailableError, PermissionDeniedError
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.outbound_mail.service import EmailContent, queue_email
from waylark.models.credentials import CodePurpose, EmailCode
from waylark.models.users import User

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5
CODE_LIMIT_PER_EMAIL = "5/hour"
PURPOSE_PHRASES = {
    CodePurpose.EMAIL_VERIFICATION: "verify your email",
    CodePurpose.PASSWORD_RESET: "reset your password",
}


def record_code_request(runtime: Runtime, purpose: CodePurpose, email: str) -> None:
    """Raise when no code can be sent to `email` now, whether or not it has an account."""
    if runtime.integrations.mail_sender is None:
        raise CapabilityUnavailableError("outbound mail is not configured")
    runtime.rate_limiter.record_attempt(CODE_LIMIT_PER_EMAIL, purpose.value, email)


def send_code(transaction: Transaction, user: User, purpose: CodePurpose) -> None:
    """Mail a new code, which replaces the user's previous one for `purpose`."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    lifetime = timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {
        "code_hash": hash_code(transaction, user, code),
        "attempt_count": 0,
        "expires_at": transaction.now + lifetime,
    }
    transaction.session.exec(
        insert(EmailCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    phrase = PURPOSE_PHRASES[purpose]
    body = (
        f"Enter this code in Waylark to {phrase}:\n\n{code}\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. "
        "If you didn’t ask for it, you can ignore this email.\n"
    )
    content = EmailContent(f"Your Waylark code to {phrase}", body, lifetime)
    queue_email(transaction, user.id, user.email, content)


def redeem_code(transaction: Transaction, user: User, purpose: CodePurpose, code: str) -> bool:
    """Return whether `code` was valid. Commit before raising, or a wrong attempt is not counted."""
    email_code = transaction.session.get(EmailCode, (user.id, purpose), with_for_update=True)
    if email_code is None or email_code.expires_at <= transaction.now:
        return False
    is_correct = hmac.compare_digest(email_code.code_hash, hash_code(transaction, user, code))
    email_code.attempt_count += 1
    if is_correct or email_code.attempt_count >= MAX_ATTEMPT_COUNT:
        transaction.session.delete(email_code)
    return is_correct


def hash_code(transaction: Transaction, user: User, code: str) -> str:
    """Keyed, because a plain hash of so few digits is reversed by trying them all."""
    key = transaction.runtime.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"email-code:{user.id}:{code}".encode(), "sha256").hexdigest()


def create_invalid_code_error() -> PermissionDeniedError:
    return PermissionDeniedError("code is wrong, expired or used", code="invalid_code")
