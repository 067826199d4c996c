"""Decides from a document's vocabulary which layouts to read it with."""

from datetime import time

from waylark.features.email_parsing.details.attributes import count_travelers
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.appointments import extract_appointment
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.layouts.flights import extract_flights
from waylark.features.email_parsing.layouts.rentals import extract_rentals
from waylark.features.email_parsing.layouts.stays import extract_stays, read_night_counts
from waylark.features.email_parsing.layouts.trains import extract_trains
from waylark.features.email_parsing.result import PlanTypeName
from waylark.features.email_parsing.vocabulary.concepts import BRAND_CONCEPTS, Concept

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
    "car": (Concept.CAR_RENTAL, Concept.CAR_BRAND, Concept.SIMILAR_MODEL),
    "train": (Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND, Concept.STATION),
    "restaurant": (Concept.DINING, Concept.DINING_BRAND),
    "activity": (Concept.EVENT, Concept.EVENT_BRAND),
}
EARLIEST_MEAL = time(11)
HEADER_TERM_WEIGHT = 3
SENDER_BRAND_WEIGHT = 8
WEAK_TERM_WEIGHT = 0.5
# Long paragraphs are mostly conditions and offers, which mention every kind of travel.
PARAGRAPH_TERM_WEIGHT = 0.5
MAX_LINE_LENGTH = 160
MIN_EVIDENCE = 1.5
# Rail and air tickets are tickets too, so they have the vocabulary of an event.
ACTIVITY_WEIGHT = 0.7
# A type is considered when it has at least this share of the best type's evidence.
MIN_EVIDENCE_SHARE = 0.4


def score_plan_types(document: Document) -> dict[PlanTypeName, float]:
    """Count each type's distinct terms. Those in the sender or the subject count more."""
    return {plan_type: _score_plan_type(document, plan_type) for plan_type in EVIDENCE_CONCEPTS}


def rank_plan_types(document: Document) -> list[PlanTypeName]:
    """Return the types that `document` may be about, the most likely first."""
    scores = score_plan_types(document)
    min_score = MIN_EVIDENCE_SHARE * max(scores.values())
    candidates = (
        name for name in scores if scores[name] >= min_score and _has_specific_term(document, name)
    )
    return sorted(candidates, key=lambda name: -scores[name])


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


def _score_plan_type(document: Document, plan_type: PlanTypeName) -> float:
    weights: dict[str, float] = {}
    for term in document.grid.list_terms(*EVIDENCE_CONCEPTS[plan_type]):
        weight: float = HEADER_TERM_WEIGHT if term.start < document.body.start else 1
        if len(document.grid.get_segment(term.start).text) > MAX_LINE_LENGTH:
            weight = PARAGRAPH_TERM_WEIGHT
        if Concept.WEAK_EVIDENCE in term.concepts:
            weight *= WEAK_TERM_WEIGHT
        elif term.start < document.sender.end and term.concepts & BRAND_CONCEPTS:
            weight = SENDER_BRAND_WEIGHT
        weights.setdefault(document.grid.folded[term.start : term.end], weight)
    return sum(weights.values()) * (ACTIVITY_WEIGHT if plan_type == "activity" else 1)


def _has_specific_term(document: Document, plan_type: PlanTypeName) -> bool:
    terms = document.grid.list_terms(*EVIDENCE_CONCEPTS[plan_type])
    has_night_count = plan_type == "hotel" and bool(read_night_counts(document.grid))
    return has_night_count or any(Concept.WEAK_EVIDENCE not in term.concepts for term in terms)


def _extract_labelled_periods(document: Document, scores: dict[PlanTypeName, float]) -> list[Draft]:
    """Dates under Check-in and Check-out, or Pick-up and Drop-off, outweigh any count of words."""
    drafts = extract_stays(document, needs_check_in_label=True)
    if _has_specific_term(document, "car") and scores["car"] >= MIN_EVIDENCE:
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
    return [] if ranked else _guess_restaurant(document)


def _guess_restaurant(document: Document) -> list[Draft]:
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
