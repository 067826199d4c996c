from zoneinfo import ZoneInfo

from sqlmodel import col, select

from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.common.tasks import TaskDefinition
from waylark.features.notices.service import create_notice, delete_notices
from waylark.features.price_watch.wording import format_money
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.features.travel_credits.rules import find_next_reminder_time
from waylark.models.notices import NoticeKind
from waylark.models.push import PushCategory
from waylark.models.travel_credits import TravelCredit

REMIND_TASK = "travel_credits.send_reminders"
BATCH_SIZE = 200


def send_expiry_reminders(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        credits = transaction.session.exec(
            select(TravelCredit)
            .where(col(TravelCredit.remind_at) <= transaction.now)
            .order_by(col(TravelCredit.remind_at))
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for credit in credits:
            credit.remind_at = find_next_reminder_time(credit, transaction.now)
            send_expiry_reminder(transaction, credit)
        if len(credits) == BATCH_SIZE:
            transaction.enqueue_task(REMIND_TASK)


def send_expiry_reminder(transaction: Transaction, credit: TravelCredit) -> None:
    today = transaction.now.astimezone(ZoneInfo(credit.timezone)).date()
    if credit.expires_on is None or credit.expires_on < today:
        return
    # The 7-day reminder supersedes the 30-day one; it is not a repetition to count.
    delete_notices(transaction, credit.user_id, NoticeKind.CREDIT_EXPIRY, str(credit.id))
    balance = format_money(credit.balance, credit.currency)
    notice = create_notice(
        transaction,
        credit.user_id,
        NoticeKind.CREDIT_EXPIRY,
        title=f"{balance} of credit expires soon",
        body=f"Use your {credit.airline_name} credit by {credit.expires_on:%b %-d}.",
        subject_id=credit.id,
        group_key=str(credit.id),
    )
    message = PushMessage(notice.title, notice.body, {"url": "/credits"})
    queue_user_pushes(transaction, PushCategory.REMINDERS, [(credit.user_id, message)])


TASKS = [TaskDefinition(REMIND_TASK, send_expiry_reminders, interval_seconds=300)]
