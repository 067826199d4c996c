from datetime import datetime

from waylark.features.email_parsing.result import FailureReason, ParsedEmail, ParseStatus


def parse_email(raw_message: bytes, received_at: datetime) -> ParsedEmail:
    return ParsedEmail(parse_status=ParseStatus.FAILED, failure_reason=FailureReason.NOT_A_BOOKING)


def parse_pasted_text(text: str, received_at: datetime) -> ParsedEmail:
    return ParsedEmail(parse_status=ParseStatus.FAILED, failure_reason=FailureReason.NOT_A_BOOKING)
