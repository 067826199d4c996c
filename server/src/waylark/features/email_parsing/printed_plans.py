"""Reads the plans in a document's text: its main booking, and those in sections of their own."""

from waylark.features.email_parsing.details.completion import complete_drafts
from waylark.features.email_parsing.details.payment import add_section_totals
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.intent import Intent
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.sections import Section
from waylark.features.email_parsing.layouts.selection import extract_drafts
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.section_plans import APPOINTMENT_TYPES, read_sections
from waylark.features.email_parsing.text.spans import Span


def read_printed_plans(
    document: Document, sections: list[Section], intent: Intent
) -> list[ParsedPlan]:
    drafts = extract_drafts(document, intent.is_cancellation)
    # The sections of a change are the old and the new version of one booking.
    readings = read_sections(document, sections, drafts) if drafts and not intent.is_change else []
    section_drafts = [Draft(plan, section) for section, plans in readings for plan in plans]
    if len(readings) > 1 and drafts[0].plan.type in APPOINTMENT_TYPES:
        return _combine_drafts(document, section_drafts)
    if readings and drafts[0].plan.type not in APPOINTMENT_TYPES:
        main_drafts = _read_remainder(document, [section for section, _ in readings], intent)
        if main_drafts:
            return _combine_drafts(document, main_drafts + section_drafts)
    return [draft.plan for draft in complete_drafts(document, drafts)]


def _combine_drafts(document: Document, drafts: list[Draft]) -> list[ParsedPlan]:
    enforce_size_limit(len(drafts), MAX_PLANS)
    drafts = sorted(drafts, key=lambda draft: draft.span.start)
    add_section_totals(document, drafts)
    return [draft.plan for draft in drafts]


def _read_remainder(document: Document, sections: list[Section], intent: Intent) -> list[Draft]:
    """Read the text outside `sections`, whose times and codes would mislead the main layout."""
    remainder = _remove_sections(document, sections)
    drafts = complete_drafts(remainder, extract_drafts(remainder, intent.is_cancellation))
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
