"""Parses the UTC offset that follows a printed time."""

import re
from datetime import timedelta

UTC_OFFSET_PATTERN = re.compile(r"(?:GMT|UTC| )([+-])(\d\d?):?(\d\d)?\b")
ZONE_NAME_PATTERN = re.compile(r"\b[A-Z]{3,4}\b")
UTC_OFFSET_HOURS = {
    **{"UTC": 0, "GMT": 0, "WET": 0, "BST": 1, "WEST": 1, "CET": 1, "MEZ": 1, "CEST": 2, "MESZ": 2},
    **{"EET": 2, "EEST": 3, "OESZ": 3, "JST": 9, "AEST": 10, "AEDT": 11, "EDT": -4, "EST": -5},
    **{"CDT": -5, "CST": -6, "MDT": -6, "MST": -7, "PDT": -7, "PST": -8, "HST": -10, "BRT": -3},
}
MAX_OFFSET_HOURS = 14


def parse_utc_offset(text: str) -> timedelta | None:
    """Return the offset that `text` states as digits or as a zone abbreviation."""
    match = UTC_OFFSET_PATTERN.search(text)
    if match and int(match[2]) <= MAX_OFFSET_HOURS:
        offset = timedelta(hours=int(match[2]), minutes=int(match[3] or 0))
        return -offset if match[1] == "-" else offset
    for name in ZONE_NAME_PATTERN.findall(text):
        if name in UTC_OFFSET_HOURS:
            return timedelta(hours=UTC_OFFSET_HOURS[name])
    return None
