"""The user's existing plans, each with what its provider last said about it."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select

from waylark.features.common.runtime import Transaction
from waylark.features.email_import.reconciliation.identity import normalize_confirmation_code
from waylark.features.email_import.reconciliation.incoming import Revision
from waylark.features.plans.queries import select_visible_plans
from waylark.features.plans.schemas import PlanChanges
from waylark.models.plans import Plan
from waylark.models.provider_states import MessageKind, ProviderState


@dataclass(eq=False)
class KnownPlan:
    plan: Plan
    # None for a plan that no email has described yet.
    state: ProviderState | None

    @cached_property
    def provider_values(self) -> dict[str, Any]:
        plan_fields = self.state.plan_fields if self.state else {}
        return PlanChanges.model_validate(plan_fields).model_dump(exclude_none=True)

    @cached_property
    def fields(self) -> PlanChanges:
        """What to match a message against: the provider's values, before any correction."""
        current_values = self.plan.model_dump(include=set(PlanChanges.model_fields))
        return PlanChanges.model_construct(**current_values | self.provider_values)

    @property
    def date(self) -> dt.date:
        return self.fields.date or self.plan.date

    @property
    def revision(self) -> Revision:
        if self.state is None:
            return Revision(MessageKind.CONFIRMATION, sent_at=None)
        return Revision(self.state.message_kind, self.state.sent_at)


def load_known_plans(
    transaction: Transaction, user_id: UUID, descriptions: Sequence[PlanChanges]
) -> list[KnownPlan]:
    """Return the bookings of `user_id` that share a code or a date with one of `descriptions`."""
    codes = {normalize_confirmation_code(fields.confirmation_code) for fields in descriptions} - {
        ""
    }
    dates = {fields.date for fields in descriptions if fields.date}
    provider_fields = col(ProviderState.plan_fields)
    booking_ids = (
        select(Plan.booking_id)
        .outerjoin(ProviderState)
        .where(
            Plan.created_by == user_id,
            or_(
                normalize_code_column(col(Plan.confirmation_code)).in_(codes),
                normalize_code_column(provider_fields["confirmation_code"].as_string()).in_(codes),
                col(Plan.date).in_(dates),
                provider_fields["date"].as_string().in_([date.isoformat() for date in dates]),
            ),
        )
    )
    plans = transaction.session.exec(
        select_visible_plans(user_id)
        .where(Plan.created_by == user_id, col(Plan.booking_id).in_(booking_ids))
        .order_by(col(Plan.starts_at), col(Plan.id))
        .execution_options(populate_existing=True)
    ).all()
    states = transaction.session.exec(
        select(ProviderState).where(col(ProviderState.plan_id).in_([plan.id for plan in plans]))
    )
    states_by_plan_id = {state.plan_id: state for state in states}
    return [KnownPlan(plan, states_by_plan_id.get(plan.id)) for plan in plans]


def normalize_code_column(column: Any) -> ColumnElement[str]:
    return func.regexp_replace(func.upper(column), "[^A-Z0-9]", "", "g")
