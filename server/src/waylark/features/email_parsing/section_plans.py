"""Reads a section with a further booking as a document of its own."""

from waylark.features.email_parsing.details.attributes import count_travelers
from waylark.features.email_parsing.details.codes import choose_code
from waylark.features.email_parsing.details.completion import complete_drafts
from waylark.features.email_parsing.details.providers import find_provider
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.appointments import extract_appointment
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.headings import is_stay_heading
from waylark.features.email_parsing.layouts.listings import has_event_term, is_booked
from waylark.features.email_parsing.layouts.plan_types import rank_plan_types
from waylark.features.email_parsing.layouts.rentals import extract_rentals
from waylark.features.email_parsing.layouts.sections import Section
from waylark.features.email_parsing.layouts.stays import extract_stays
from waylark.features.email_parsing.layouts.trains import extract_trains
from waylark.features.email_parsing.limits import MAX_SECTIONS
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import Span, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

APPOINTMENT_TYPES = ("restaurant", "activity")
RAIL_CONCEPTS = (Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND)

SectionReading = tuple[Section, list[ParsedPlan]]


def read_sections(
    document: Document, sections: list[Section], drafts: list[Draft]
) -> list[SectionReading]:
    """Read each section that holds a booking that `drafts` lack."""
    main_type = drafts[0].plan.type
    default_type = main_type if main_type in APPOINTMENT_TYPES else None
    read_drafts = [] if default_type else drafts
    candidates = [
        section for section in sections if not _is_covered(document, section, read_drafts)
    ]
    readings = []
    for section in candidates[:MAX_SECTIONS]:
        plans = _read_section(document, section, default_type)
        if plans and not any(_is_repeat(plans[0], draft.plan) for draft in read_drafts):
            readings.append((section, plans))
    return readings


def _is_repeat(plan: ParsedPlan, main_plan: ParsedPlan) -> bool:
    # A leg may have been given the times of another booking, which the remainder then corrects.
    is_misread = main_plan.type == "flight" or (main_plan.type == "train" and plan.type != "train")
    return not is_misread and (plan.date, plan.start_time) == (main_plan.date, main_plan.start_time)


def _is_covered(document: Document, section: Section, drafts: list[Draft]) -> bool:
    """Return True when `section` holds one of `drafts`, of a type that its heading allows."""
    grid = document.grid
    excluded_types: tuple[PlanTypeName, ...] = ()
    head = Span(section.start, section.date.start)
    if list_between(grid.list_terms(*RAIL_CONCEPTS), head.start, head.end):
        excluded_types = ("flight",)
    elif (
        is_stay_heading(grid, grid.get_segment(section.start))
        or has_event_term(document, head)
        or list_between(grid.list_terms(Concept.DINING), head.start, head.end)
    ):
        excluded_types = ("flight", "train")
    # Under a rail heading, `IC 521` only resembles a flight number.
    flights = list_between(document.flights, section.start, section.end)
    if any(flight.is_certain or not excluded_types for flight in flights):
        return True
    return any(
        draft.span.start < section.end and section.start < draft.span.end
        for draft in drafts
        if draft.plan.type not in excluded_types
    )


def _read_section(
    document: Document, section: Section, default_type: PlanTypeName | None
) -> list[ParsedPlan]:
    code = choose_code(section.codes, None)
    terms = document.grid.list_terms(*RAIL_CONCEPTS, Concept.DINING, Concept.EVENT)
    if not code and not list_between(terms, section.start, section.end):
        return []
    # Two codes of one rank mean that the section has run into the next booking.
    if code and sum(mention.rank == code.rank for mention in section.codes) > 1:
        return []
    part = Document(
        "", section.heading, document.grid.get_text(section).strip(), document.reference
    )
    has_event_heading = has_event_term(part, part.subject)
    plan_type = next(iter(rank_plan_types(part)), "activity" if has_event_heading else default_type)
    if code:
        drafts = _extract_with_code(part, plan_type, default_type)
    elif plan_type == "activity" and (default_type or not is_booked(document, section)):
        drafts = []
    else:
        drafts = _extract_without_code(part, plan_type)
    plans = [draft.plan for draft in complete_drafts(part, drafts)]
    for plan in plans:
        plan.provider = find_provider(document)
    return plans


def _extract_with_code(
    part: Document, plan_type: PlanTypeName | None, default_type: PlanTypeName | None
) -> list[Draft]:
    if plan_type == "train" and (drafts := extract_trains(part)):
        return drafts
    if plan_type == "hotel" and (drafts := extract_stays(part, needs_check_in_label=False)):
        return drafts
    if plan_type == "car" and (drafts := extract_rentals(part, needs_labels=True)):
        return drafts
    appointment_type = plan_type if plan_type in APPOINTMENT_TYPES else default_type
    return extract_appointment(part, appointment_type) if appointment_type else []


def _extract_without_code(part: Document, plan_type: PlanTypeName | None) -> list[Draft]:
    if plan_type == "train":
        # A timetable of connections is not a booking, so a train needs a number.
        return [draft for draft in extract_trains(part) if draft.plan.train_number]
    if plan_type == "activity" or (plan_type == "restaurant" and count_travelers(part)):
        drafts = extract_appointment(part, plan_type)
        for draft in drafts:
            flag_field(draft.plan, "confirmation_code")
        return drafts
    return []
