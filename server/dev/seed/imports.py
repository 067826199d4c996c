from datetime import timedelta

from dev.seed.context import SeedContext
from waylark.features.common.runtime import Transaction
from waylark.features.email_import import notices
from waylark.features.email_import.forwarding import add_sender
from waylark.features.plans.queries import list_trip_plans
from waylark.models.inbound_emails import (
    ImportFailure,
    ImportOutcome,
    InboundEmail,
    ParseStatus,
    StoredMessage,
)
from waylark.models.plans import Plan

# The title of a seeded plan, the subject of its email, and the email's age in hours.
IMPORTED_BOOKINGS = (
    ("Rossio to Sintra", "Fwd: Your CP ticket to Sintra", 3),
    ("Casa do Miradouro", "Fwd: Your booking at Casa do Miradouro is confirmed", 5 * 24),
    ("Boston to Lisbon", "Fwd: TAP Air Portugal booking K7Q2PL", 12 * 24),
    ("Boston to Chicago", "Fwd: Your flight receipt", 20 * 24),
)
UNREADABLE_TEXT = """Olá Sam,

Lovely to hear from you. I can take you both out on the boat on your last evening, weather \
permitting. Meet me at the marina in Belém about an hour before sunset, and bring a jacket.

Até breve,
Inês"""


def seed_imports(context: SeedContext) -> None:
    user = context.pro_user
    with context.runtime.begin_transaction() as transaction:
        for title, subject, age_hours in IMPORTED_BOOKINGS:
            first_plan = context.plans[title]
            plans = [
                plan
                for plan in list_trip_plans(transaction, first_plan.trip_id)
                if plan.booking_id == first_plan.booking_id
            ]
            text = "\n\n".join(["Thank you for your booking.", *map(describe_plan, plans)])
            email = add_email(context, transaction, subject, age_hours, text)
            email.parse_status = (
                ParseStatus.PARTIAL if plans[0].review_fields else ParseStatus.PARSED
            )
            email.outcome, email.plan_ids = ImportOutcome.ADDED, [str(plan.id) for plan in plans]

        email = add_email(context, transaction, "Fwd: Sunset sail", 26, UNREADABLE_TEXT)
        email.parse_status, email.failure = ParseStatus.FAILED, ImportFailure.NOT_A_BOOKING

        add_sender(transaction, user.id, "sam.okafor@mail.example")
        notices.create_unlisted_sender_notice(transaction, user.id, "sam@work.example")


def describe_plan(plan: Plan) -> str:
    lines = [
        plan.title,
        f"{plan.date:%A, %B} {plan.date.day}, {plan.date.year}",
        plan.confirmation_code and f"Confirmation: {plan.confirmation_code}",
        plan.seat and f"Seat: {plan.seat}",
    ]
    return "\n".join(filter(None, lines))


def add_email(
    context: SeedContext, transaction: Transaction, subject: str, age_hours: int, text: str
) -> InboundEmail:
    user = context.pro_user
    email = InboundEmail(
        user_id=user.id,
        from_address=user.email,
        subject=subject,
        received_at=context.now - timedelta(hours=age_hours),
        parse_status=ParseStatus.QUEUED,
    )
    transaction.save_user_record(email)
    transaction.session.flush()
    transaction.session.add(StoredMessage(email_id=email.id, user_id=user.id, text=text))
    return email
