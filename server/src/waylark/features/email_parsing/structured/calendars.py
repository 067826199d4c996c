"""Rewrites iCalendar events as labelled text, so that the layouts can read them."""

import re
from datetime import date, datetime
from zoneinfo import ZoneInfo

from icalendar import Calendar, Component

from waylark.features.email_parsing.details.locations import locate_place
from waylark.features.email_parsing.entities.airports import find_airport_mentions
from waylark.features.email_parsing.limits import MAX_PLANS, MAX_STRUCTURED_BYTES
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.vocabulary.concepts import Concept

CLOCK_TIME_PATTERN = re.compile(r"\d[:h]\d\d")
MAX_DESCRIPTION_LENGTH = 4000


def render_calendar(content: str) -> str:
    """Return the events in `content` as text, or "" when it is not a valid calendar."""
    try:
        events = Calendar.from_ical(content[:MAX_STRUCTURED_BYTES].encode()).walk("VEVENT")
        return "\n".join(_render_event(event) for event in events[:MAX_PLANS])
    except (ValueError, KeyError):
        return ""


def _render_event(event: Component) -> str:
    summary, location, description = (
        str(event.get(name, ""))[:MAX_DESCRIPTION_LENGTH]
        for name in ("SUMMARY", "LOCATION", "DESCRIPTION")
    )
    start, end = event.decoded("DTSTART"), event.decoded("DTEND", None)
    grid = TextGrid(f"{summary}\n{location}\n{description}".replace("\t", " ").strip() or "-")
    is_stay = bool(grid.list_terms(Concept.LODGING, Concept.PROPERTY_KIND, Concept.CHECK_OUT))
    is_leg = bool(grid.list_terms(Concept.FLIGHT, Concept.TRAIN, Concept.RAIL_BRAND))
    if is_leg and len(CLOCK_TIME_PATTERN.findall(description)) > 1:
        # The description has the local times of each leg; the event spans the whole journey.
        return f"{_format_date(start)}\n{description}\n{summary}"
    start_zone, end_zone = _find_timezones(grid, location, is_leg)
    labels = ("Starts", "Ends")
    if is_leg:
        labels = ("Departure", "Arrival")
    elif grid.list_terms(Concept.CAR_RENTAL):
        labels = ("Pick-up", "Drop-off")
    elif is_stay and end and _format_date(end) != _format_date(start):
        labels = ("Check-in", "Check-out")
    lines = [
        summary if is_leg else f"Event: {summary}",
        f"{labels[0]}: {_format_local_time(start, start_zone)}",
        f"{labels[1]}: {_format_local_time(end, end_zone)}" if end else "",
        f"Location: {location}" if location else "",
        description,
    ]
    return "\n".join(lines)


def _find_timezones(grid: TextGrid, location: str, is_leg: bool) -> tuple[str | None, str | None]:
    zones = [mention.airports[0].timezone for mention in find_airport_mentions(grid, [])]
    if is_leg and len(zones) > 1:
        return zones[0], zones[1]
    place = locate_place(location)
    return (place.timezone, place.timezone) if place else (None, None)


def _format_date(value: object) -> str:
    return value.strftime("%Y-%m-%d") if isinstance(value, date) else ""


def _format_local_time(value: object, timezone: str | None) -> str:
    """Format a local time. A UTC time in an unknown zone is left out, as it would be wrong."""
    if not isinstance(value, datetime) or (value.tzname() == "UTC" and timezone is None):
        return _format_date(value)
    if timezone and value.tzname() == "UTC":
        value = value.astimezone(ZoneInfo(timezone))
    return value.strftime("%Y-%m-%d %H:%M")
