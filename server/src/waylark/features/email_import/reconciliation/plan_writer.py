"""Writes the result of matching and merging to the database."""

from typing import Any
from uuid import UUID, uuid4

from waylark.features.common.runtime import Transaction
from waylark.features.email_import.reconciliation import merging
from waylark.features.email_import.reconciliation.cancellations import (
    Cancellation,
    find_later_cancellation,
    load_cancellations,
)
from waylark.features.email_import.reconciliation.destinations import guess_timezone
from waylark.features.email_import.reconciliation.incoming import IncomingPlan
from waylark.features.email_import.reconciliation.known_plans import KnownPlan
from waylark.features.email_import.reconciliation.matching import BookingMatch
from waylark.features.email_import.reconciliation.totals import TotalDecision, decide_total
from waylark.features.plans.queries import list_trip_plans
from waylark.features.plans.schemas import PlanChanges
from waylark.features.plans.service import create_plan, update_plan
from waylark.features.sync.conflicts import Edit
from waylark.models.plans import Plan, PlanStatus
from waylark.models.provider_states import ProviderState
from waylark.models.trips import Source

PRICE_REVIEW_FIELDS = frozenset({"pricePaid", "currency"})


class PlanWriter:
    """Applies one message, and records what it did to each plan. The trips must be locked."""

    def __init__(
        self, transaction: Transaction, user_id: UUID, incoming_plans: list[IncomingPlan]
    ) -> None:
        self._transaction = transaction
        self._edit = Edit(user_id, transaction.now)
        self.incoming_plans = incoming_plans
        self._earlier_cancellations = load_cancellations(transaction, user_id)
        # Every plan that the message is about, changed or not.
        self.plans: dict[UUID, Plan] = {}
        self.created_plan_ids: set[UUID] = set()
        self._updated_plan_ids: set[UUID] = set()

    def list_written_plans(self) -> list[Plan]:
        plan_ids = self.created_plan_ids | self._updated_plan_ids
        return [plan for plan in self.plans.values() if plan.id in plan_ids]

    def apply_booking(self, match: BookingMatch, trip_id: UUID | None) -> None:
        """`trip_id` receives the new plans, and is None only when there are none."""
        total_decision = decide_total(match.incoming_plans, match.known_plans)
        booking_id = match.known_plans[0].plan.booking_id if match.known_plans else uuid4()

        plans = []
        for incoming in match.incoming_plans:
            if known := match.pairs.get(incoming):
                merge = merging.merge_known_plan(incoming, known)
                # Legs that were added by hand become one booking, which has one price.
                if known.state is None and known.plan.booking_id != booking_id:
                    merge.changes["booking_id"] = booking_id
                plans.append(self._save_merge(known, merge))
            elif trip_id and incoming in match.new_plans:
                plans.append(self._create_plan(incoming, trip_id, booking_id))
        for known in match.replaced_plans:
            revision = match.incoming_plans[0].revision
            self._save_merge(known, merging.merge_cancellation(revision, known))
        if total_decision and plans:
            self._save_total(total_decision, plans, match.known_plans)

    def apply_cancellation(self, cancellation: Cancellation, known_plans: list[KnownPlan]) -> None:
        for known in known_plans:
            if known.plan.id in self.plans or not cancellation.covers_plan(known.fields):
                continue
            self.plans[known.plan.id] = known.plan
            if cancellation.revision.supersedes(known.revision):
                self._save_merge(known, merging.merge_cancellation(cancellation.revision, known))

    def _create_plan(self, incoming: IncomingPlan, trip_id: UUID, booking_id: UUID) -> Plan:
        timezone = incoming.fields.timezone or guess_timezone(
            incoming,
            [
                *list_trip_plans(self._transaction, trip_id),
                *(plan.fields for plan in self.incoming_plans),
            ],
        )
        merge = merging.merge_new_plan(incoming, timezone)
        if cancellation := find_later_cancellation(self._earlier_cancellations, incoming):
            merge.changes["status"] = merge.provider_values["status"] = PlanStatus.CANCELLED
            merge.revision, merge.review_fields = cancellation.revision, set()

        changes = PlanChanges(
            trip_id=trip_id,
            booking_id=booking_id,
            review_fields=sorted(merge.review_fields),
            **merge.changes,
        )
        plan = create_plan(self._transaction, self._edit, uuid4(), changes, Source.EMAIL)
        self.created_plan_ids.add(plan.id)
        self._save_state(plan, merge)
        return plan

    def _save_merge(self, known: KnownPlan, merge: merging.Merge) -> Plan:
        self._update_plan(known.plan, merge.changes, merge.review_fields)
        self._save_state(known.plan, merge)
        return known.plan

    def _save_total(
        self, decision: TotalDecision, plans: list[Plan], known_plans: list[KnownPlan]
    ) -> None:
        booking_plans = sorted(
            [*plans, *(known.plan for known in known_plans)],
            key=lambda plan: (plan.price_paid is None, not plan.is_active, plan.starts_at),
        )
        price_holder = booking_plans[0]
        review_fields = set(price_holder.review_fields) - PRICE_REVIEW_FIELDS
        if decision.needs_review and price_holder.is_active:
            review_fields |= PRICE_REVIEW_FIELDS & set(price_holder.review_fields) or {"pricePaid"}
        changes = {"price_paid": decision.total.amount, "currency": decision.total.currency}
        self._update_plan(price_holder, changes, review_fields)
        self.plans[price_holder.id] = price_holder
        for plan in plans:
            state = self._transaction.session.get_one(ProviderState, plan.id)
            state.stated_totals = [*state.stated_totals, str(decision.stated_total)]

    def _update_plan(self, plan: Plan, values: dict[str, Any], review_fields: set[str]) -> None:
        changes = {name: value for name, value in values.items() if value != getattr(plan, name)}
        if review_fields != set(plan.review_fields):
            changes["review_fields"] = sorted(review_fields)
        if changes:
            update_plan(self._transaction, self._edit, plan.id, PlanChanges(**changes))
            self._updated_plan_ids.add(plan.id)

    def _save_state(self, plan: Plan, merge: merging.Merge) -> None:
        session = self._transaction.session
        previous_state = session.get(ProviderState, plan.id)
        fields = PlanChanges(**merge.provider_values)
        state = ProviderState(
            plan_id=plan.id,
            user_id=self._edit.user_id,
            plan_fields=fields.model_dump(mode="json", exclude_none=True),
            stated_totals=previous_state.stated_totals if previous_state else [],
            message_kind=merge.revision.kind,
            sent_at=merge.revision.sent_at,
        )
        session.merge(state)
        self.plans[plan.id] = plan
