"""Writes iCalendar (RFC 5545).

It uses icalendar only to fold lines: its components and value types are several times slower,
which a feed of hundreds of plans cannot afford.
"""

import datetime as dt
import re
from collections.abc import Iterable, Iterator

from icalendar.parser import Contentline

from waylark.features.calendar.events import FeedPlan, build_events, describe_plan

CALENDAR_PROPERTIES = (
    "VERSION:2.0",
    "PRODID:-//Waylark//Trips//EN",
    "CALSCALE:GREGORIAN",
    "METHOD:PUBLISH",
    "NAME:Waylark",
    "X-WR-CALNAME:Waylark",
    "REFRESH-INTERVAL;VALUE=DURATION:PT1H",
    "X-PUBLISHED-TTL:PT1H",
)
MAX_LINE_BYTES = 75
# RFC 5545 forbids control characters, and some parsers end a line at a Unicode separator.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\x85\u2028\u2029]")
ESCAPES = str.maketrans({"\\": r"\\", ";": r"\;", ",": r"\,", "\n": r"\n", "\r": r"\n"})


def render_calendar(plans: Iterable[FeedPlan]) -> bytes:
    event_lines = (line for plan in plans for line in render_events(plan))
    lines = ("BEGIN:VCALENDAR", *CALENDAR_PROPERTIES, *event_lines, "END:VCALENDAR", "")
    return "\r\n".join(lines).encode()


def render_events(plan: FeedPlan) -> Iterator[str]:
    description = describe_plan(plan)
    for event in build_events(plan):
        yield "BEGIN:VEVENT"
        yield f"UID:{event.uid}@waylark"
        yield f"SEQUENCE:{plan.revision}"
        yield f"STATUS:{plan.status.upper()}"
        yield render_time("DTSTAMP", plan.updated_at)
        yield render_time("DTSTART", event.start)
        yield render_time("DTEND", event.end)
        yield render_text("SUMMARY", event.summary)
        if event.location:
            yield render_text("LOCATION", event.location)
        if description:
            yield render_text("DESCRIPTION", description)
        if not isinstance(event.start, dt.datetime):
            yield "TRANSP:TRANSPARENT"
        yield f"URL:waylark://plans/{plan.id}"
        yield "END:VEVENT"


def render_time(name: str, value: dt.date) -> str:
    if isinstance(value, dt.datetime):
        return f"{name}:{value.astimezone(dt.UTC):%Y%m%dT%H%M%SZ}"
    return f"{name};VALUE=DATE:{value:%Y%m%d}"


def render_text(name: str, text: str) -> str:
    """Escape and fold `text`."""
    value = FORBIDDEN_CHARACTERS.sub(" ", text).replace("\r\n", "\n").translate(ESCAPES)
    line = f"{name}:{value}"
    # Folding is the slowest step, and most lines need none.
    return line if len(line.encode()) <= MAX_LINE_BYTES else Contentline(line).to_ical().decode()
