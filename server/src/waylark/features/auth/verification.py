from uuid import UUID

from waylark.features.accounts.service import get_user
from waylark.features.auth.email_codes import (
    create_invalid_code_error,
    record_code_request,
    redeem_code,
    send_code,
)
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.sharing.offers import offer_waiting_invites
from waylark.models.credentials import CodePurpose
from waylark.models.users import User


def send_verification_code(transaction: Transaction, user_id: UUID) -> None:
    user = get_user(transaction, user_id)
    if user.email_verified_at is None:
        record_code_request(transaction.runtime, CodePurpose.EMAIL_VERIFICATION, user.email)
        send_code(transaction, user, CodePurpose.EMAIL_VERIFICATION)


def verify_email(runtime: Runtime, user_id: UUID, code: str) -> None:
    with runtime.begin_transaction() as transaction:
        user = get_user(transaction, user_id)
        if user.email_verified_at:
            return
        if redeem_code(transaction, user, CodePurpose.EMAIL_VERIFICATION, code):
            mark_email_verified(transaction, user)
            return
    raise create_invalid_code_error()


def mark_email_verified(transaction: Transaction, user: User) -> None:
    user.email_verified_at = transaction.now
    transaction.mark_user_changed(user.id)
    offer_waiting_invites(transaction, user)
