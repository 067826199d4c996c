"""Decides from a document's vocabulary which layouts to read it with."""

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.appointments import extract_appointment
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.layouts.flights import extract_flights
from waylark.features.email_parsing.layouts.rentals import extract_rentals
from waylark.features.email_parsing.layouts.stays import extract_stays
from waylark.features.email_parsing.layouts.trains import extract_trains
from waylark.features.email_parsing.result import PlanTypeName
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

EVIDENCE_CONCEPTS: dict[PlanTypeName, tuple[Concept, ...]] = {
    "flight": (Concept.FLIGHT, Concept.AIR_TRAVEL),
    "hotel": (
        Concept.LODGING,
        Concept.PROPERTY_KIND,
        Concept.HOTEL_BRAND,
        Concept.ROOM_KIND,
        Concept.NIGHTS,
        Concept.CHECK_OUT,
    ),
    "car": (Concept.CAR_RENTAL, Concept.CAR_BRAND, Concept.SIMILAR_MODEL, Concept.PICKUP),
    "train": (Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND, Concept.STATION),
    "restaurant": (Concept.DINING, Concept.DINING_BRAND),
    "activity": (Concept.EVENT, Concept.EVENT_BRAND),
}
HEADER_TERM_WEIGHT = 2
MIN_EVIDENCE = 2
# A type is considered when it has at least this share of the best type's evidence.
MIN_EVIDENCE_SHARE = 0.4


def score_plan_types(document: Document) -> dict[PlanTypeName, int]:
    """Count each type's distinct terms. Those in the sender or the subject count more."""
    grid = document.grid
    return {
        plan_type: grid.count_distinct_terms(*concepts)
        + HEADER_TERM_WEIGHT
        * len(list_between(grid.list_terms(*concepts), 0, document.body.start)[:2])
        for plan_type, concepts in EVIDENCE_CONCEPTS.items()
    }


def extract_drafts(document: Document, is_cancellation: bool) -> list[Draft]:
    """Return the plans in `document`, of one type or, for a package, of several."""
    scores = score_plan_types(document)
    drafts = extract_flights(document, is_cancellation)
    if drafts and scores["flight"] < MIN_EVIDENCE_SHARE * max(scores.values()):
        # A rental or a stay may mention the flight that the traveler arrives on.
        drafts = [draft for draft in drafts if draft.plan.end_time and draft.plan.dep_airport]
    if not drafts:
        drafts = _extract_main_type(document, scores)
    found_types = {draft.plan.type for draft in drafts}
    if found_types & {"flight", "train", "hotel", "car"}:
        if "hotel" not in found_types and scores["hotel"] >= MIN_EVIDENCE:
            drafts += extract_stays(document, needs_check_in_label=True)
        if "car" not in found_types and scores["car"] > MIN_EVIDENCE:
            drafts += extract_rentals(document, needs_labels=True)
    return drafts


def _extract_main_type(document: Document, scores: dict[PlanTypeName, int]) -> list[Draft]:
    min_score = max(MIN_EVIDENCE_SHARE * max(scores.values()), 1)
    candidates = [plan_type for plan_type, score in scores.items() if score >= min_score]
    # A period between two labels is stronger evidence than any count of words.
    if "hotel" in candidates and (drafts := extract_stays(document, needs_check_in_label=True)):
        return drafts
    if scores["car"] >= MIN_EVIDENCE and (drafts := extract_rentals(document, needs_labels=True)):
        return drafts
    # Rail tickets are tickets too, so they have the vocabulary of an event.
    ranked = sorted(candidates, key=lambda name: -scores[name] * (0.7 if name == "activity" else 1))
    for plan_type in ranked:
        is_best = plan_type == ranked[0]
        if scores[plan_type] < MIN_EVIDENCE and not (
            is_best and plan_type in ("hotel", "restaurant")
        ):
            continue
        if plan_type in ("restaurant", "activity") and ranked[0] in ("flight", "car", "train"):
            continue
        if drafts := _extract_type(document, plan_type):
            if not is_best:
                flag_field(drafts[0].plan, "type")
            return drafts
    return []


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
