"""Finds the headers that a mail client writes into the body of an inline forward."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, timezone

from waylark.features.email_parsing.entities.date_syntax import match_dates
from waylark.features.email_parsing.entities.times import parse_first_time
from waylark.features.email_parsing.entities.utc_offsets import parse_utc_offset
from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.words import Words

FIELD_NAMES = {
    "sender": "From|Von|De|Da|Van|Från|Fra|Mittente|Expéditeur|Od|Lähettäjä|Feladó",
    "date": "Date|Sent|Datum|Gesendet|Envoyé|Fecha|Enviado el|Enviad[oa](?: em)?|Data|Inviato"
    "|Verzonden|Skickat|Dato|Sendt|Wysłano|Odesláno|Päivämäärä|Lähetetty|Dátum",
    "subject": "Subject|Betreff|Objet|Sujet|Asunto|Assunto|Oggetto|Onderwerp|Ämne|Emne|Temat"
    "|Předmět|Aihe|Tárgy",
    "recipient": "To|An|À|Pour|Para|A|Aan|Till|Til|Do|Komu|Vastaanottaja|Címzett",
    "reply_to": "Reply-[Tt]o|Antwort an|Répondre à|Responder a|Rispondi a|Antwoord aan|Svara till",
    "copy": r"C[Cc]|Kopie \(CC\)|Kopie|Kopia|Kopi|Copie à",
}
# No word boundary precedes the name, because Yahoo writes the fields with nothing between them.
FIELD_PATTERN = re.compile(
    "(?:" + "|".join(f"(?P<{kind}>{names})" for kind, names in FIELD_NAMES.items()) + r") ?:\s?"
)
# The colon of a clock time is not that of a field.
COLON_PATTERN = re.compile(r":(?<!\d:)")
ATTRIBUTION_PATTERN = re.compile(
    r"^(?:On|Am|Le|El|Em|Il|Op|Den) (?P<date>[^\n@]{0,50}\d[:.]\d\d(?: ?[AP]M)?)"
    r"(?P<sender>[^\n@]{0,120}\n?[^\n@]{0,60}@[^\n]{1,100}):$",
    re.MULTILINE,
)
SUBJECT_PREFIX_PATTERN = re.compile(
    r"^(?:(?:\[ext\w{0,8}\]|(?:fwd?|wg|tr|rv|enc|i|vb|vs|doorst|re|aw|sv) ?:) ?)+", re.IGNORECASE
)
MAX_FIELD_NAME_LENGTH = 15
MAX_FIELD_LENGTH = 400


@dataclass(frozen=True)
class ForwardedSection:
    """The text that follows one forward header; the header fields are empty before the first."""

    text: str
    sender: str = ""
    subject: str = ""
    date_text: str = ""


@dataclass(frozen=True)
class _Header:
    start: int
    end: int
    fields: dict[str, str]


def split_forwarded_sections(text: str) -> list[ForwardedSection]:
    """Return the sections of `text`, the innermost forward first."""
    headers = _find_field_headers(text) + [
        _Header(match.start(), match.end(), match.groupdict())
        for match in ATTRIBUTION_PATTERN.finditer(text)
    ]
    headers = [_Header(0, 0, {}), *sorted(headers, key=lambda header: header.start)]
    ends = [*(header.start for header in headers[1:]), len(text)]
    return [
        ForwardedSection(
            text=text[header.end : end].strip(),
            sender=header.fields.get("sender", ""),
            subject=header.fields.get("subject", ""),
            date_text=header.fields.get("date", ""),
        )
        for header, end in reversed(list(zip(headers, ends, strict=True)))
    ]


def strip_subject_prefix(subject: str) -> str:
    return SUBJECT_PREFIX_PATTERN.sub("", subject)


def parse_header_date(date_text: str, forwarded_at: datetime) -> datetime | None:
    """Parse a localized header date. Without an offset, it is in the zone of `forwarded_at`."""
    folded = fold_text(date_text)
    match = next(iter(match_dates(Words(folded), forwarded_at.year, language=None)), None)
    if match is None:
        return None
    readings = [date(year, month, day) for year, month, day in match.readings if year]
    # Of the two readings of 03/04/2027, a message is forwarded soon after the later one.
    latest_date = forwarded_at.date() + timedelta(days=1)
    sent_on = max((day for day in readings if day <= latest_date), default=None)
    if sent_on is None:
        return None
    offset = parse_utc_offset(date_text[match.end :])
    return datetime.combine(
        sent_on,
        parse_first_time(folded[match.end :]) or time(),
        forwarded_at.tzinfo if offset is None else timezone(offset),
    )


def _find_field_headers(text: str) -> list[_Header]:
    runs: list[list[re.Match[str]]] = []
    for match in _iterate_fields(text):
        if runs and _continues_header(text, runs[-1], match):
            runs[-1].append(match)
        else:
            runs.append([match])
    headers = (_read_header(text, run) for run in runs if len(run) > 1)
    # An itinerary also has From, To and Date, but no subject and no address.
    return [
        header
        for header in headers
        if "sender" in header.fields
        and ("subject" in header.fields or "@" in header.fields["sender"])
    ]


def _iterate_fields(text: str) -> Iterator[re.Match[str]]:
    # Searching only before each colon is ten times faster than trying the names everywhere.
    for colon in COLON_PATTERN.finditer(text):
        search_start = max(colon.start() - MAX_FIELD_NAME_LENGTH, 0)
        matches = FIELD_PATTERN.finditer(text, search_start, colon.end() + 1)
        yield from (match for match in matches if match.end() > colon.start())


def _continues_header(text: str, run: list[re.Match[str]], match: re.Match[str]) -> bool:
    gap = text[run[-1].end() : match.start()]
    is_repeated = any(field.lastgroup == match.lastgroup for field in run)
    return not is_repeated and len(gap) <= MAX_FIELD_LENGTH and gap.count("\n") <= 2


def _read_header(text: str, run: list[re.Match[str]]) -> _Header:
    last_value = text[run[-1].end() : run[-1].end() + MAX_FIELD_LENGTH].partition("\n")[0]
    end = run[-1].end() + len(last_value)
    value_ends = [*(match.start() for match in run[1:]), end]
    fields = {
        str(match.lastgroup): " ".join(text[match.end() : value_end].split())
        for match, value_end in zip(run, value_ends, strict=True)
    }
    return _Header(run[0].start(), end, fields)
