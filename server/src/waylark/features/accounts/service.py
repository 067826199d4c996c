import re
import secrets
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import select

from waylark.core.errors import AuthenticationError, ConflictError
from waylark.features.accounts.schemas import Account
from waylark.features.common.runtime import Transaction
from waylark.models.sync import UserVersion
from waylark.models.users import Tier, User

# Without the characters that are confused when an address is typed from a screen.
ALIAS_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
ALIAS_RANDOM_LENGTH = 10


def generate_forwarding_alias(email: str) -> str:
    """Return a recognizable prefix from `email` and about 49 random bits."""
    prefix_match = re.match(r"[a-z]{1,10}", email)
    prefix = prefix_match[0] if prefix_match else "trips"
    suffix = "".join(secrets.choice(ALIAS_ALPHABET) for _ in range(ALIAS_RANDOM_LENGTH))
    return f"{prefix}.{suffix}"


def generate_calendar_token() -> str:
    return secrets.token_urlsafe(24)


def create_user(
    transaction: Transaction, *, email: str, display_name: str, password_hash: str | None
) -> User:
    user = User(
        email=email,
        display_name=display_name,
        password_hash=password_hash,
        forwarding_alias=generate_forwarding_alias(email),
        calendar_token=generate_calendar_token(),
        created_at=transaction.now,
    )
    transaction.session.add(user)
    try:
        transaction.session.flush()
    except IntegrityError as error:
        raise ConflictError("email is already registered", code="email_taken") from error
    transaction.session.add(UserVersion(user_id=user.id))
    return user


def get_user(transaction: Transaction, user_id: UUID) -> User:
    user = transaction.session.get(User, user_id)
    if user is None:
        raise AuthenticationError(f"user {user_id} no longer exists")
    return user


def find_locked_user(transaction: Transaction, user_id: UUID) -> User | None:
    """Take this lock before any trip's. It does not block inserts that refer to the user."""
    return transaction.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_user(transaction: Transaction, user_id: UUID) -> User:
    user = find_locked_user(transaction, user_id)
    if user is None:
        raise AuthenticationError(f"user {user_id} no longer exists")
    return user


def find_user_by_email(transaction: Transaction, email: str) -> User | None:
    return transaction.session.exec(select(User).where(User.email == email)).one_or_none()


def build_account(transaction: Transaction, user: User) -> Account:
    settings = transaction.runtime.settings
    return Account(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        is_email_verified=user.email_verified_at is not None,
        has_password=user.password_hash is not None,
        forwarding_address=f"{user.forwarding_alias}@{settings.forwarding_domain}",
        sender_emails=user.sender_emails,
        tier=Tier.PRO if user.is_pro(transaction.now) else Tier.FREE,
        pro_expires_at=user.pro_expires_at,
        subscription_product_id=user.subscription_product_id,
        subscription_will_renew=user.subscription_will_renew,
        calendar_url=f"{settings.public_url}/calendar/{user.calendar_token}.ics",
        muted_push_categories=user.muted_push_categories,
    )
