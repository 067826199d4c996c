"""Reads the plans in a document's text: its main booking, and those in sections of their own."""

from waylark.features.email_parsing.details.attributes import count_travelers
from waylark.features.email_parsing.details.codes import choose_code
from waylark.features.email_parsing.details.completion import add_details
from waylark.features.email_parsing.details.names import find_provider
from waylark.features.email_parsing.details.payment import add_section_totals
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.intent import Intent
from waylark.features.email_parsing.layouts.appointments import extract_appointment
from waylark.features.email_parsing.layouts.changes import list_superseded
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.layouts.sections import Section
from waylark.features.email_parsing.layouts.selection import extract_drafts, rank_plan_types
from waylark.features.email_parsing.layouts.trains import extract_trains
from waylark.features.email_parsing.limits import MAX_PLANS, MAX_SECTIONS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.text.spans import Span, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

APPOINTMENT_TYPES = ("restaurant", "activity")
RAIL_CONCEPTS = (Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND)
MAX_NOTED_CODES = 5

SectionReading = tuple[Section, list[ParsedPlan]]


def read_printed_plans(
    document: Document, sections: list[Section], intent: Intent
) -> list[ParsedPlan]:
    drafts = extract_drafts(document, intent.is_cancellation)
    # The sections of a change are the old and the new version of one booking.
    readings = _read_sections(document, sections, drafts) if drafts and not intent.is_change else []
    section_drafts = [Draft(plan, section) for section, plans in readings for plan in plans]
    if len(readings) > 1 and drafts[0].plan.type in APPOINTMENT_TYPES:
        return _combine_drafts(document, section_drafts)
    if readings and drafts[0].plan.type not in APPOINTMENT_TYPES:
        main_drafts = _read_remainder(document, [section for section, _ in readings], intent)
        if main_drafts:
            return _combine_drafts(document, main_drafts + section_drafts)
    return [draft.plan for draft in _complete_drafts(document, drafts)]


def flag_unread_bookings(
    document: Document, sections: list[Section], plans: list[ParsedPlan]
) -> None:
    """Name on the first plan each confirmation code whose booking is not among `plans`."""
    read_codes = {plan.confirmation_code for plan in plans}
    superseded_flags = list_superseded(document.grid, [section.date for section in sections])
    unread_codes = [
        mention.code
        for section, is_superseded in zip(sections, superseded_flags, strict=True)
        if not is_superseded and not _is_schedule_read(document, section, plans)
        for mention in section.codes
        if mention.code not in read_codes
    ]
    if unread_codes and "notes" not in plans[0].review_fields:
        codes = ", ".join(unread_codes[:MAX_NOTED_CODES])
        note = f"This email has more that we couldn't read ({codes}). Check it for other bookings."
        plans[0].notes = "\n".join(filter(None, (plans[0].notes, note)))
        flag_field(plans[0], "notes")


def _is_schedule_read(document: Document, section: Section, plans: list[ParsedPlan]) -> bool:
    times = list_between(document.schedule_times, section.start, section.end)
    values = {time.value for time in times}
    return any(
        section.date.value in (plan.date, plan.end_date)
        and (not values or not values.isdisjoint((plan.start_time, plan.end_time)))
        for plan in plans
    )


def _complete_drafts(document: Document, drafts: list[Draft]) -> list[Draft]:
    enforce_size_limit(len(drafts), MAX_PLANS)
    if drafts:
        add_details(document, drafts)
    return [draft for draft in drafts if not _is_offer(draft.plan, drafts[0].plan)]


def _combine_drafts(document: Document, drafts: list[Draft]) -> list[ParsedPlan]:
    enforce_size_limit(len(drafts), MAX_PLANS)
    drafts = sorted(drafts, key=lambda draft: draft.span.start)
    add_section_totals(document, drafts)
    return [draft.plan for draft in drafts]


def _is_offer(plan: ParsedPlan, main_plan: ParsedPlan) -> bool:
    """Return True for a hotel or a car that is advertised for the dates of the real booking."""
    has_own_code = plan.confirmation_code != main_plan.confirmation_code
    return plan.type != main_plan.type and not has_own_code and not plan.address


def _read_sections(
    document: Document, sections: list[Section], drafts: list[Draft]
) -> list[SectionReading]:
    """Read each section that holds a train, a table or an activity that `drafts` lack."""
    main_type = drafts[0].plan.type
    default_type = main_type if main_type in APPOINTMENT_TYPES else None
    read_drafts = [] if default_type else drafts
    candidates = [section for section in sections if not _is_read(document, section, read_drafts)]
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


def _is_read(document: Document, section: Section, drafts: list[Draft]) -> bool:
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
    plans = [draft.plan for draft in _complete_drafts(part, drafts)]
    for plan in plans:
        plan.provider = find_provider(document)
    return plans


def _read_remainder(document: Document, sections: list[Section], intent: Intent) -> list[Draft]:
    """Read the text outside `sections`, whose times and codes would mislead the main layout."""
    remainder = _remove_sections(document, sections)
    drafts = _complete_drafts(remainder, extract_drafts(remainder, intent.is_cancellation))
    return [Draft(draft.plan, _restore_span(draft.span, sections)) for draft in drafts]


def _restore_span(span: Span, removed_sections: list[Section]) -> Span:
    """Convert the offsets of `span` from the remainder to the whole document."""
    offset = 0
    for section in removed_sections:
        if section.start <= span.start + offset:
            offset += section.end - section.start
    return Span(span.start + offset, span.end + offset)


def _remove_sections(document: Document, sections: list[Section]) -> Document:
    starts = [document.body.start, *(section.end for section in sections)]
    ends = [*(section.start for section in sections), document.body.end]
    parts = (document.grid.text[start:end].strip() for start, end in zip(starts, ends, strict=True))
    body = "\n".join(filter(None, parts))
    return Document(document.sender.text, document.subject.text, body, document.reference)
