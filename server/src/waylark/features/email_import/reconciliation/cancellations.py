"""Cancellations, which can be forwarded before the confirmation that they cancel."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select

from waylark.features.common.runtime import Transaction
from waylark.features.email_import.reconciliation import identity
from waylark.features.email_import.reconciliation.incoming import (
    IncomingPlan,
    Revision,
    validate_fields,
)
from waylark.features.email_parsing.result import ParsedEmail
from waylark.features.plans.schemas import PlanChanges
from waylark.models.provider_states import MessageKind, ProviderCancellation


@dataclass(frozen=True)
class Cancellation:
    # Without a `date`, it identifies a whole booking by its code.
    fields: PlanChanges
    revision: Revision

    def covers_plan(self, fields: PlanChanges) -> bool:
        if not (self.fields.confirmation_code and fields.confirmation_code):
            return identity.is_same_occurrence(self.fields, fields)
        is_single_leg = self.fields.date and self.fields.type in identity.LEG_TYPES
        return identity.is_same_booking(self.fields, fields) and (
            not is_single_leg or identity.is_same_occurrence(self.fields, fields)
        )


def list_code_cancellations(parsed_email: ParsedEmail) -> list[Cancellation]:
    revision = Revision(MessageKind.CANCELLATION, parsed_email.sent_at)
    return [
        Cancellation(validate_fields(cancelled_code.model_dump())[0], revision)
        for cancelled_code in parsed_email.cancelled_codes
    ]


def list_plan_cancellations(plans: Sequence[IncomingPlan]) -> list[Cancellation]:
    return [Cancellation(plan.fields, plan.revision) for plan in plans if plan.is_cancelled]


def save_cancellations(
    transaction: Transaction, user_id: UUID, cancellations: Sequence[Cancellation]
) -> None:
    transaction.session.add_all(
        ProviderCancellation(
            user_id=user_id,
            plan_fields=cancellation.fields.model_dump(mode="json", exclude_none=True),
            sent_at=cancellation.revision.sent_at,
            received_at=transaction.now,
        )
        for cancellation in cancellations
    )


def load_cancellations(transaction: Transaction, user_id: UUID) -> list[Cancellation]:
    query = select(ProviderCancellation).where(ProviderCancellation.user_id == user_id)
    return [
        Cancellation(
            PlanChanges.model_validate(row.plan_fields),
            Revision(MessageKind.CANCELLATION, row.sent_at),
        )
        for row in transaction.session.exec(query)
    ]


def find_later_cancellation(
    cancellations: Sequence[Cancellation], plan: IncomingPlan
) -> Cancellation | None:
    for cancellation in cancellations:
        if cancellation.covers_plan(plan.fields) and cancellation.revision.supersedes(
            plan.revision
        ):
            return cancellation
    return None
