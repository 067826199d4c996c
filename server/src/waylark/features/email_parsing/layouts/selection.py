"""Reads a document with the layouts of its most likely plan types."""

from datetime import time

from waylark.features.email_parsing.details.attributes import count_travelers
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.appointments import extract_appointment
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.flights import extract_flights
from waylark.features.email_parsing.layouts.plan_types import (
    MIN_EVIDENCE_SHARE,
    has_specific_term,
    rank_plan_types,
    score_plan_types,
)
from waylark.features.email_parsing.layouts.rentals import extract_rentals
from waylark.features.email_parsing.layouts.stays import extract_stays
from waylark.features.email_parsing.layouts.trains import extract_trains
from waylark.features.email_parsing.result import PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.vocabulary.concepts import Concept

EARLIEST_MEAL = time(11)
MIN_EVIDENCE = 1.5


def extract_drafts(document: Document, is_cancellation: bool) -> list[Draft]:
    """Return the plans in `document`: of one type or, for a package, of several."""
    scores = score_plan_types(document)
    drafts = extract_flights(
        document, is_cancellation, is_likely=scores["flight"] >= scores["train"]
    )
    if scores["flight"] < MIN_EVIDENCE_SHARE * max(scores.values()):
        # A rental or a stay may mention the flight that the traveler arrives on.
        drafts = [draft for draft in drafts if draft.plan.end_time and draft.plan.dep_airport]
    if drafts:
        return drafts + _extract_labelled_periods(document, scores)
    periods = _extract_labelled_periods(document, scores)
    # Rail and event tickets advertise hotels for their dates.
    is_ticket = max(scores["train"], scores["activity"]) > 2 * max(scores["hotel"], scores["car"])
    return _extract_best_type(document) + periods if is_ticket or not periods else periods


def _extract_labelled_periods(document: Document, scores: dict[PlanTypeName, float]) -> list[Draft]:
    """Dates under Check-in and Check-out, or Pick-up and Drop-off, outweigh any count of words."""
    drafts = extract_stays(document, needs_check_in_label=True)
    if has_specific_term(document, "car") and scores["car"] >= MIN_EVIDENCE:
        drafts += extract_rentals(document, needs_labels=True)
    return drafts


def _extract_best_type(document: Document) -> list[Draft]:
    ranked = rank_plan_types(document)
    for plan_type in ranked:
        # A ticket whose legs cannot be read must not become an event.
        if plan_type in ("restaurant", "activity") and ranked[0] in ("flight", "car", "train"):
            continue
        if drafts := _extract_type(document, plan_type):
            if plan_type != ranked[0]:
                flag_field(drafts[0].plan, "type")
            return drafts
    return [] if ranked else _infer_restaurant(document)


def _infer_restaurant(document: Document) -> list[Draft]:
    """A reservation for a party at a mealtime, with nothing else known, is most often a table."""
    is_party = document.grid.list_terms(Concept.RESERVATION) and count_travelers(document)
    drafts = extract_appointment(document, "restaurant") if is_party else []
    for draft in drafts:
        flag_field(draft.plan, "type")
    return [
        draft
        for draft in drafts
        if draft.plan.start_time and draft.plan.start_time >= EARLIEST_MEAL
    ]


def _extract_type(document: Document, plan_type: PlanTypeName) -> list[Draft]:
    match plan_type:
        case "hotel":
            return extract_stays(document, needs_check_in_label=False)
        case "car":
            return extract_rentals(document, needs_labels=False)
        case "train":
            return extract_trains(document)
        case "restaurant" | "activity":
            return extract_appointment(document, plan_type)
        case "flight":
            return []
