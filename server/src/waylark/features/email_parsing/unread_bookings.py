"""Tells the traveler about the bookings in a body that gave no plan."""

import datetime as dt

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.layouts.changes import list_superseded
from waylark.features.email_parsing.layouts.headings import (
    find_title,
    find_type_heading,
    list_heading_lines,
)
from waylark.features.email_parsing.layouts.listings import (
    find_listing,
    has_booking_term,
    has_event_term,
    is_advertisement,
)
from waylark.features.email_parsing.layouts.sections import Section
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.section_plans import APPOINTMENT_TYPES
from waylark.features.email_parsing.text.spans import Span, list_between

MAX_NOTED_BOOKINGS = 5


def flag_unread_bookings(
    document: Document, sections: list[Section], plans: list[ParsedPlan]
) -> None:
    """Name on the first plan, by its code or its title, each booking that is not among `plans`."""
    names = _list_unread_codes(document, sections, plans) or _list_unread_titles(document, plans)
    if names and "notes" not in plans[0].review_fields:
        listed = ", ".join(names[:MAX_NOTED_BOOKINGS])
        note = f"This email has more that we couldn't read ({listed}). Check it for other bookings."
        plans[0].notes = "\n".join(filter(None, (plans[0].notes, note)))
        flag_field(plans[0], "notes")


def _list_unread_codes(
    document: Document, sections: list[Section], plans: list[ParsedPlan]
) -> list[str]:
    read_codes = {plan.confirmation_code for plan in plans}
    superseded_flags = list_superseded(document.grid, [section.date for section in sections])
    return [
        mention.code
        for section, is_superseded in zip(sections, superseded_flags, strict=True)
        if not is_superseded and not _is_schedule_read(document, section, section.date, plans)
        for mention in section.codes
        if mention.code not in read_codes
    ]


def _list_unread_titles(document: Document, plans: list[ParsedPlan]) -> list[str]:
    """Return the titles of what may be activities without a code, beside a leg or a stay."""
    if all(plan.type in APPOINTMENT_TYPES for plan in plans):
        return []
    # An earlier date is that of a purchase or a payment.
    first_day = min(document.reference.day + dt.timedelta(days=1), _get_first_day(plans))
    dates = [date for date in document.schedule_dates if date.value >= first_day]
    titles = (
        _find_unread_title(document, date, plans)
        for date, is_superseded in zip(dates, list_superseded(document.grid, dates), strict=True)
        if not is_superseded
    )
    return list(dict.fromkeys(filter(None, titles)))


def _find_unread_title(document: Document, date: DateToken, plans: list[ParsedPlan]) -> str | None:
    lines = list_heading_lines(document, date)
    listing = find_listing(document, lines[-1].start, date) if lines else None
    if listing is None:
        return None
    has_time = bool(list_between(document.schedule_times, listing.start, listing.end))
    if has_time and _is_schedule_read(document, listing, date, plans):
        return None
    grid = document.grid
    title = find_type_heading(grid, lines) or find_title(document, lines)
    # Before the trip, a date with a time is more often a deadline.
    is_appointment = has_time and date.value >= _get_first_day(plans)
    if title is None:
        is_possible_booking = is_appointment and has_booking_term(document, listing)
        return grid.get_text(date) if is_possible_booking else None
    listing = Span(title.start, listing.end)
    is_read = any(plan.title and plan.title in title.text for plan in plans)
    if is_read or is_advertisement(document, listing):
        return None
    is_appointment = is_appointment and not _is_flight_detail(document, title)
    return title.text if is_appointment or has_event_term(document, title) else None


def _get_first_day(plans: list[ParsedPlan]) -> dt.date:
    return min(filter(None, (plan.date for plan in plans)))


def _is_flight_detail(document: Document, title: Span) -> bool:
    """Return True when `title` is the name of an airline or an airport."""
    return any(
        mention.end == title.end
        for mentions in (document.airlines, document.airports)
        for mention in list_between(mentions, title.start, title.end)
    )


def _is_schedule_read(
    document: Document, span: Span, date: DateToken, plans: list[ParsedPlan]
) -> bool:
    values = {time.value for time in list_between(document.schedule_times, span.start, span.end)}
    return any(
        date.value in (plan.date, plan.end_date)
        and (not values or not values.isdisjoint((plan.start_time, plan.end_time)))
        for plan in plans
    )
