"""Tells the traveler about the sections of a body that gave no plan."""

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.changes import list_superseded
from waylark.features.email_parsing.layouts.sections import Section
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import list_between

MAX_NOTED_CODES = 5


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
