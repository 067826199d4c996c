"""The parser's entry points: pure functions that never raise."""

import logging
import re
from collections.abc import Callable, Iterator
from datetime import UTC, datetime

from waylark.features.email_parsing.extraction import Extraction, extract_booking
from waylark.features.email_parsing.limits import LimitExceededError
from waylark.features.email_parsing.message.mime import MailMessage, read_message
from waylark.features.email_parsing.message.sources import iterate_sources
from waylark.features.email_parsing.result import (
    FailureReason,
    ParsedDocument,
    ParsedEmail,
    ParsedPlan,
    ParseStatus,
)

ADDRESS_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w.-]{1,200}\w")

logger = logging.getLogger(__name__)

# The shortest booking that goes through the vocabulary, airport, airline, city and country tables.
WARM_UP_TEXT = """Booking reference: K7Q2PL
Flight TP 218, Mon 3 May 2027, BOS 18:30 - LIS 06:00
Hotel room, Rua Augusta 1, Lisbon, Portugal
Check-in: 4 May 2027
Check-out: 6 May 2027"""


def parse_email(raw_message: bytes, received_at: datetime) -> ParsedEmail:
    """Parse a MIME message. `received_at` must be aware; it dates a message that has no date."""
    return _parse_safely(lambda: read_message(raw_message), received_at)


def parse_pasted_text(text: str, received_at: datetime) -> ParsedEmail:
    """Parse the text of a confirmation, with or without its headers."""
    return _parse_safely(lambda: MailMessage(plain_text=text), received_at)


def load_reference_tables() -> None:
    """Load the lazy tables now, so that the first message after a start is not the slow one."""
    parse_pasted_text(WARM_UP_TEXT, datetime.now(UTC))


def _parse_safely(load_message: Callable[[], MailMessage], received_at: datetime) -> ParsedEmail:
    try:
        return _parse_message(load_message(), received_at)
    except LimitExceededError as error:
        return ParsedEmail(parse_status=ParseStatus.FAILED, failure_reason=error.reason)
    except Exception:
        # The input is untrusted and goes through several third-party parsers. A message that
        # breaks one must reach the traveler as a failed import, not be retried by the worker.
        logger.exception("The email parser raised an unexpected error")
        return ParsedEmail(parse_status=ParseStatus.FAILED, failure_reason=FailureReason.UNREADABLE)


def _parse_message(message: MailMessage, received_at: datetime) -> ParsedEmail:
    extractions = _extract_bookings(message, received_at)
    source = extractions[0].source
    plans = _drop_repeated_plans([plan for extraction in extractions for plan in extraction.plans])
    cancelled_codes = [code for extraction in extractions for code in extraction.cancelled_codes]
    if not plans and not cancelled_codes:
        parse_status = ParseStatus.FAILED
    elif any(plan.review_fields for plan in plans):
        parse_status = ParseStatus.PARTIAL
    else:
        parse_status = ParseStatus.PARSED
    return ParsedEmail(
        parse_status=parse_status,
        failure_reason=FailureReason.NOT_A_BOOKING if parse_status is ParseStatus.FAILED else None,
        plans=plans,
        cancelled_codes=cancelled_codes,
        is_change=any(extraction.is_change for extraction in extractions),
        sent_at=source.sent_at,
        sender=address[0] if (address := ADDRESS_PATTERN.search(source.sender)) else None,
        subject=source.subject,
        text=source.body.replace("\v", "\n").replace("\t", "  "),
        documents=list(_iterate_documents(message)),
    )


def _extract_bookings(message: MailMessage, received_at: datetime) -> list[Extraction]:
    """Return the bookings of the attached messages, else of `message`, else one empty result."""
    forwarded_at = message.sent_at or received_at
    attached = [
        extraction
        for attached_message in message.attached_messages
        for extraction in _extract_bookings(attached_message, forwarded_at)
    ]
    if bookings := [extraction for extraction in attached if extraction.is_booking]:
        return bookings
    extraction = _extract_best_source(message, received_at)
    return attached[:1] if attached and not extraction.is_booking else [extraction]


def _extract_best_source(message: MailMessage, received_at: datetime) -> Extraction:
    """Read the sources in order, until one gives a booking whose schedule is certain."""
    extractions = map(extract_booking, iterate_sources(message, received_at))
    best = next(extractions)
    while not best.is_certain and (extraction := next(extractions, None)):
        is_better = extraction.is_certain and len(extraction.plans) >= len(best.plans)
        if is_better or (extraction.is_booking and not best.is_booking):
            best = extraction
    return best


def _drop_repeated_plans(plans: list[ParsedPlan]) -> list[ParsedPlan]:
    distinct_plans: dict[object, ParsedPlan] = {}
    for plan in plans:
        key = (
            plan.type,
            plan.status,
            plan.date,
            plan.start_time,
            plan.title,
            plan.confirmation_code,
        )
        distinct_plans.setdefault(key, plan)
    return list(distinct_plans.values())


def _iterate_documents(message: MailMessage) -> Iterator[ParsedDocument]:
    yield from message.documents
    for attached_message in message.attached_messages:
        yield from _iterate_documents(attached_message)
