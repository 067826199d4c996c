"""Reports the plans that keep their dates when a message moves or cancels a journey."""

from dataclasses import dataclass
from uuid import UUID

from waylark.features.common.runtime import Transaction
from waylark.features.email_import import notices
from waylark.features.email_import.reconciliation.identity import LEG_TYPES
from waylark.features.email_import.reconciliation.known_plans import KnownPlan
from waylark.features.email_import.reconciliation.trip_assignment import DateRange, get_date_range
from waylark.features.plans.queries import list_trip_plans
from waylark.models.plans import Plan


@dataclass(frozen=True)
class Journey:
    """The confirmed legs of one booking, before the message is applied."""

    first_leg: Plan
    dates: DateRange


def list_journeys(known_plans: list[KnownPlan]) -> list[Journey]:
    legs_by_booking: dict[UUID, list[Plan]] = {}
    for plan in sorted((known.plan for known in known_plans), key=lambda plan: plan.starts_at):
        if plan.type in LEG_TYPES and plan.is_active:
            legs_by_booking.setdefault(plan.booking_id, []).append(plan)
    return [Journey(legs[0], get_date_range(legs)) for legs in legs_by_booking.values()]


def report_affected_plans(
    transaction: Transaction, user_id: UUID, journey: Journey, written_plans: list[Plan]
) -> None:
    booking_id = journey.first_leg.booking_id
    written_legs = [plan for plan in written_plans if plan.booking_id == booking_id]
    if not written_legs:
        return
    trip_plans = list_trip_plans(transaction, journey.first_leg.trip_id)
    plans = [plan for plan in trip_plans if plan.is_active]
    legs = [plan for plan in plans if plan.booking_id == booking_id]
    new_dates = get_date_range(legs) if legs else None
    is_partly_cancelled = legs and not any(leg.is_active for leg in written_legs)
    if is_partly_cancelled or (new_dates and new_dates.contains_range(journey.dates)):
        return

    written_ids = {plan.id for plan in written_plans}
    affected_plans = [
        plan
        for plan in plans
        if plan.id not in written_ids
        and plan.starts_at > transaction.now
        and journey.dates.start <= plan.date <= journey.dates.end
        and not (new_dates and new_dates.contains_range(get_date_range([plan])))
    ]
    if affected_plans:
        notices.create_affected_plans_notice(
            transaction, user_id, journey.first_leg, affected_plans, is_cancelled=not legs
        )
