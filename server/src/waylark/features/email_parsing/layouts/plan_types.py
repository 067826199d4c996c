"""Scores the plan types by the vocabulary of a document."""

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.stays import read_night_counts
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
HEADER_TERM_WEIGHT = 3
SENDER_BRAND_WEIGHT = 8
WEAK_TERM_WEIGHT = 0.5
# Long paragraphs are mostly conditions and offers, which mention every kind of travel.
PARAGRAPH_TERM_WEIGHT = 0.5
MAX_LINE_LENGTH = 160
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
        name for name in scores if scores[name] >= min_score and has_specific_term(document, name)
    )
    return sorted(candidates, key=lambda name: -scores[name])


def has_specific_term(document: Document, plan_type: PlanTypeName) -> bool:
    terms = document.grid.list_terms(*EVIDENCE_CONCEPTS[plan_type])
    has_night_count = plan_type == "hotel" and bool(read_night_counts(document.grid))
    return has_night_count or any(Concept.WEAK_EVIDENCE not in term.concepts for term in terms)


def _score_plan_type(document: Document, plan_type: PlanTypeName) -> float:
    weights: dict[str, float] = {}
    for term in document.grid.list_terms(*EVIDENCE_CONCEPTS[plan_type]):
        weight: float = HEADER_TERM_WEIGHT if term.start < document.body.start else 1
        if document.grid.get_line_length(term) > MAX_LINE_LENGTH:
            weight = PARAGRAPH_TERM_WEIGHT
        if Concept.WEAK_EVIDENCE in term.concepts:
            weight *= WEAK_TERM_WEIGHT
        elif term.start < document.sender.end and term.concepts & BRAND_CONCEPTS:
            weight = SENDER_BRAND_WEIGHT
        weights.setdefault(document.grid.folded[term.start : term.end], weight)
    return sum(weights.values()) * (ACTIVITY_WEIGHT if plan_type == "activity" else 1)
