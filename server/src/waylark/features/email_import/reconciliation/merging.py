"""The three-way merge of a message, the provider's previous values and the current plan. Pure."""

from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel, to_snake

from waylark.features.email_import.reconciliation.identity import is_same_occurrence
from waylark.features.email_import.reconciliation.incoming import IncomingPlan, Revision
from waylark.features.email_import.reconciliation.known_plans import KnownPlan
from waylark.features.plans.rules import derive_instants
from waylark.features.plans.service import FIELD_GROUPS
from waylark.models.plans import Plan, PlanStatus

# The traveler's own wording stays even when the provider's changes.
DESCRIPTIVE_FIELDS = ("title", "notes")
# The seller and booking time stay those of the purchase when an operator writes later.
PURCHASE_FIELDS = ("provider", "booked_at")
ZONE_FIELDS = ("timezone", "end_timezone")
# These do not carry over from a departure or stay to the one that replaced it.
OCCURRENCE_FIELDS = (*FIELD_GROUPS["schedule"], "seat", "coach_number", "free_cancel_until")


@dataclass
class Merge:
    # The values to write to the plan.
    changes: dict[str, Any]
    review_fields: set[str]
    # The provider's values and revision, including this message.
    provider_values: dict[str, Any]
    revision: Revision


def merge_new_plan(incoming: IncomingPlan, guessed_timezone: str) -> Merge:
    stated = incoming.get_stated_values(guessed_timezone)
    defaults = {"timezone": guessed_timezone, "title": stated["type"].capitalize()}
    guessed_fields = defaults.keys() - stated.keys()
    merge = Merge(
        defaults | stated, incoming.review_fields | guessed_fields, stated, incoming.revision
    )
    drop_invalid_end(merge, current_values={})
    return merge


def merge_known_plan(incoming: IncomingPlan, known: KnownPlan) -> Merge:
    stated = incoming.get_stated_values(known.plan.timezone)
    if not incoming.revision.supersedes(known.revision):
        merge = merge_older_message(incoming, known, stated)
    elif incoming.is_cancelled:
        return merge_cancellation(incoming.revision, known)
    else:
        merge = merge_newer_message(incoming, known, stated)
    current_values = known.plan.model_dump()
    merge.review_fields |= {to_camel(name) for name in merge.changes} & incoming.review_fields
    shift_unstated_end(merge, known.plan, stated)
    drop_invalid_end(merge, current_values)
    return merge


def merge_cancellation(revision: Revision, known: KnownPlan) -> Merge:
    """A traveler who restored the plan after an earlier copy of the cancellation keeps it."""
    status = {"status": PlanStatus.CANCELLED}
    is_repeated = known.provider_values.get("status") is PlanStatus.CANCELLED
    if is_repeated:
        return Merge({}, set(known.plan.review_fields), known.provider_values, revision)
    return Merge(status, set(), known.provider_values | status, revision)


def merge_newer_message(incoming: IncomingPlan, known: KnownPlan, stated: dict[str, Any]) -> Merge:
    plan, previous = known.plan, known.provider_values
    changes = {}
    for name, value in stated.items():
        current_value = getattr(plan, name)
        if value in (previous.get(name), current_value):
            continue
        is_kept = (
            name in PURCHASE_FIELDS
            or (name in DESCRIPTIVE_FIELDS and current_value != previous.get(name))
            or (name in ZONE_FIELDS and to_camel(name) in incoming.review_fields)
        )
        if current_value is None or not is_kept:
            changes[name] = value

    # A doubt ends when the message states the plan's value with certainty.
    confirmed_fields = {
        to_camel(name)
        for name, value in stated.items()
        if name in changes or value == getattr(plan, name)
    } - incoming.review_fields
    review_fields = set(plan.review_fields) - confirmed_fields
    if known.state is None:
        review_fields |= list_missing_fields(incoming, plan)
    if changes.get("status") is PlanStatus.CONFIRMED:
        # A reinstated booking is rarer than a receipt that is misread as a confirmation.
        review_fields.add("status")

    revision = Revision(incoming.revision.kind, incoming.revision.sent_at or known.revision.sent_at)
    return Merge(changes, review_fields, previous | stated, revision)


def list_missing_fields(incoming: IncomingPlan, plan: Plan) -> set[str]:
    return {name for name in incoming.review_fields if getattr(plan, to_snake(name), None) is None}


def merge_older_message(incoming: IncomingPlan, known: KnownPlan, stated: dict[str, Any]) -> Merge:
    """An older message only fills the fields that nothing has set since."""
    is_current = is_same_occurrence(incoming.fields, known.fields)
    changes = {
        name: value
        for name, value in stated.items()
        if name not in known.provider_values
        and getattr(known.plan, name) is None
        and (is_current or name not in OCCURRENCE_FIELDS)
    }
    certain_fields = {to_camel(name) for name in changes} - incoming.review_fields
    review_fields = set(known.plan.review_fields) - certain_fields
    return Merge(changes, review_fields, known.provider_values | changes, known.revision)


def shift_unstated_end(merge: Merge, plan: Plan, stated: dict[str, Any]) -> None:
    """Keep the duration when a message moves the start to another day and omits the end."""
    if "date" in merge.changes and plan.end_date and "end_date" not in stated:
        merge.changes["end_date"] = plan.end_date + (merge.changes["date"] - plan.date)
        merge.review_fields.add("endDate")


def drop_invalid_end(merge: Merge, current_values: dict[str, Any]) -> None:
    """Remove and flag an end that precedes the start, so that the rest of the plan is saved."""
    for name in ("end_time", "end_date"):
        values = current_values | merge.changes
        schedule: dict[str, Any] = {key: values.get(key) for key in FIELD_GROUPS["schedule"]}
        starts_at, ends_at = derive_instants(Plan(**schedule))
        if ends_at >= starts_at:
            return
        merge.changes[name] = None
        merge.review_fields.add(to_camel(name))
