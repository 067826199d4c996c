"""Reads a section with a train, a table or an activity as a document of its own."""

from waylark.features.email_parsing.details.attributes import count_travelers
from waylark.features.email_parsing.details.codes import choose_code
from waylark.features.email_parsing.details.completion import complete_drafts
from waylark.features.email_parsing.details.providers import find_provider
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.appointments import extract_appointment
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.plan_types import rank_plan_types
from waylark.features.email_parsing.layouts.sections import Section
from waylark.features.email_parsing.layouts.trains import extract_trains
from waylark.features.email_parsing.limits import MAX_SECTIONS
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

APPOINTMENT_TYPES = ("restaurant", "activity")
RAIL_CONCEPTS = (Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND)

SectionReading = tuple[Section, list[ParsedPlan]]


def read_sections(
    document: Document, sections: list[Section], drafts: list[Draft]
) -> list[SectionReading]:
    """Read each section that holds a train, a table or an activity that `drafts` lack."""
    main_type = drafts[0].plan.type
    default_type = main_type if main_type in APPOINTMENT_TYPES else None
    read_drafts = [] if default_type else drafts
    candidates = [
        section for section in sections if not _is_covered(document, section, read_drafts)
    ]
    # A flight may have been given the times of a train, which the remainder then corrects.
    starts = {
        (draft.plan.date, draft.plan.start_time)
        for draft in read_drafts
        if draft.plan.type != "flight"
    }
    readings = []
    for section in candidates[:MAX_SECTIONS]:
        plans = _read_section(document, section, default_type)
        if plans and (plans[0].date, plans[0].start_time) not in starts:
            readings.append((section, plans))
    return readings


def _is_covered(document: Document, section: Section, drafts: list[Draft]) -> bool:
    if list_between(document.flights, section.start, section.end):
        return True
    rail_terms = document.grid.list_terms(*RAIL_CONCEPTS)
    has_rail_heading = list_between(rail_terms, section.start, section.date.start)
    return any(
        draft.span.start < section.end and section.start < draft.span.end
        for draft in drafts
        if not (has_rail_heading and draft.plan.type == "flight")
    )


def _read_section(
    document: Document, section: Section, default_type: PlanTypeName | None
) -> list[ParsedPlan]:
    grid = document.grid
    terms = grid.list_terms(*RAIL_CONCEPTS, Concept.DINING)
    code = choose_code(section.codes, None)
    # An advertised tour has a title and a date too, but no code.
    if not code and not list_between(terms, section.start, section.end):
        return []
    # Two codes of one rank mean that the section has run into the next booking.
    if code and sum(mention.rank == code.rank for mention in section.codes) > 1:
        return []
    part = Document("", section.heading, grid.get_text(section).strip(), document.reference)
    plan_type = next(iter(rank_plan_types(part)), default_type)
    if plan_type == "train" and (drafts := extract_trains(part)):
        # A timetable of connections is not a booking, so a train needs a code or a number.
        drafts = [draft for draft in drafts if code or draft.plan.train_number]
    elif plan_type == "restaurant" and not code and count_travelers(part):
        drafts = extract_appointment(part, plan_type)
        for draft in drafts:
            flag_field(draft.plan, "confirmation_code")
    elif code and (
        appointment_type := plan_type if plan_type in APPOINTMENT_TYPES else default_type
    ):
        drafts = extract_appointment(part, appointment_type)
    else:
        return []
    plans = [draft.plan for draft in complete_drafts(part, drafts)]
    for plan in plans:
        plan.provider = find_provider(document)
    return plans
