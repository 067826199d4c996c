"""Splits a MIME message into the messages that it carries, with their bodies and attachments."""

import itertools
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email import message_from_bytes
from email.message import Message
from email.policy import Policy, compat32
from email.policy import default as default_policy
from email.utils import parsedate_to_datetime
from pathlib import PurePosixPath

from waylark.features.email_parsing.limits import (
    MAX_BOUNDARY_COMPARISONS,
    MAX_MESSAGE_BYTES,
    MAX_MESSAGE_LINES,
    MAX_MIME_PARTS,
    MAX_NESTED_MESSAGES,
    LimitExceededError,
    enforce_size_limit,
)
from waylark.features.email_parsing.result import FailureReason, ParsedDocument

PDF_TYPE = "application/pdf"
WALLET_PASS_TYPE = "application/vnd.apple.pkpass"
CALENDAR_TYPE = "text/calendar"
MESSAGE_TYPE = "message/rfc822"
# Many senders label every attachment application/octet-stream.
TYPES_BY_SUFFIX = {
    ".pdf": PDF_TYPE,
    ".pkpass": WALLET_PASS_TYPE,
    ".ics": CALENDAR_TYPE,
    ".eml": MESSAGE_TYPE,
}
DEFAULT_FILE_NAMES = {PDF_TYPE: "ticket.pdf", WALLET_PASS_TYPE: "pass.pkpass"}
# The header parser of the standard library is quadratic in the length of a header.
MAX_HEADER_LENGTH = 2000


@dataclass
class MailMessage:
    sender: str = ""
    subject: str = ""
    sent_at: datetime | None = None
    html: str = ""
    plain_text: str = ""
    calendars: list[str] = field(default_factory=list)
    documents: list[ParsedDocument] = field(default_factory=list)
    attached_messages: list["MailMessage"] = field(default_factory=list)


def read_message(raw_message: bytes) -> MailMessage:
    """Raise LimitExceededError when `raw_message` has too many bytes, parts or levels."""
    enforce_size_limit(len(raw_message), MAX_MESSAGE_BYTES)
    return _MessageReader().read_bytes(raw_message, depth=0)


class _MessageReader:
    def __init__(self) -> None:
        self._part_counter = itertools.count()

    def read_bytes(self, raw_message: bytes, depth: int) -> MailMessage:
        _enforce_line_limits(raw_message)
        # compat32 is several times faster than the default policy, which reparses each header
        # on every access.
        counting_policy = compat32.clone(message_factory=self._create_part)
        content = raw_message.removeprefix(b"\xef\xbb\xbf").lstrip()
        return self._read_message(message_from_bytes(content, policy=counting_policy), depth)

    def _create_part(self, policy: "Policy[Message]") -> Message:
        if next(self._part_counter) >= MAX_MIME_PARTS:
            raise LimitExceededError(FailureReason.TOO_MANY_PARTS)
        return _BoundedHeaderMessage(policy)

    def _read_message(self, source: Message, depth: int) -> MailMessage:
        if depth > MAX_NESTED_MESSAGES:
            raise LimitExceededError(FailureReason.NESTED_TOO_DEEP)
        message = MailMessage(
            sender=_decode_header(source, "from"),
            subject=_decode_header(source, "subject"),
            sent_at=_read_date(source),
        )
        self._add_part(message, source, depth)
        return message

    def _add_part(self, message: MailMessage, part: Message, depth: int) -> None:
        payload = part.get_payload() if part.is_multipart() else None
        if isinstance(payload, list):
            for child in payload:
                assert isinstance(child, Message)
                if part.get_content_type() == MESSAGE_TYPE:
                    message.attached_messages.append(self._read_message(child, depth + 1))
                else:
                    self._add_part(message, child, depth)
            return
        content = part.get_payload(decode=True)
        assert isinstance(content, bytes)
        path = PurePosixPath(_decode_text_header(part.get_filename() or "").replace("\\", "/"))
        content_type = TYPES_BY_SUFFIX.get(path.suffix.lower(), part.get_content_type())
        if content_type == MESSAGE_TYPE:
            message.attached_messages.append(self.read_bytes(content, depth + 1))
        elif content_type in DEFAULT_FILE_NAMES:
            file_name = path.name or DEFAULT_FILE_NAMES[content_type]
            message.documents.append(
                ParsedDocument(file_name=file_name, mime_type=content_type, content=content)
            )
        elif content_type in (CALENDAR_TYPE, "application/ics"):
            message.calendars.append(_decode_body(part, content))
        elif content_type == "text/html":
            message.html += _decode_body(part, content)
        elif content_type == "text/plain":
            message.plain_text += _decode_body(part, content) + "\n"


class _BoundedHeaderMessage(Message):
    def set_raw(self, name: str, value: str) -> None:
        super().set_raw(name, value[:MAX_HEADER_LENGTH])


def _enforce_line_limits(raw_message: bytes) -> None:
    line_count = max(raw_message.count(b"\n"), raw_message.count(b"\r"))
    enforce_size_limit(line_count, MAX_MESSAGE_LINES)
    if line_count * MAX_MIME_PARTS > MAX_BOUNDARY_COMPARISONS:
        boundary_count = min(raw_message.lower().count(b"multipart/"), MAX_MIME_PARTS)
        enforce_size_limit(line_count * boundary_count, MAX_BOUNDARY_COMPARISONS)


def _decode_header(source: Message, name: str) -> str:
    values = (value for key, value in source.raw_items() if key.lower() == name)
    return _decode_text_header(next(values, ""))


def _decode_text_header(value: str) -> str:
    # The header parser is slow, and changes only encoded words and raw UTF-8.
    if "=?" in value or not value.isascii():
        value = default_policy.header_fetch_parse("subject", value)
    return " ".join(value.split())


def _read_date(source: Message) -> datetime | None:
    try:
        sent_at = parsedate_to_datetime(_decode_header(source, "date"))
    except (ValueError, OverflowError):
        return None
    return sent_at if sent_at.tzinfo else sent_at.replace(tzinfo=UTC)


def _decode_body(part: Message, content: bytes) -> str:
    with suppress(LookupError, ValueError):
        charset = part.get_content_charset("utf-8")
        # Mail that is labelled ISO-8859-1 has Windows-1252 bytes, such as the euro sign.
        return content.decode({"iso-8859-1": "cp1252", "us-ascii": "utf-8"}.get(charset, charset))
    return content.decode("utf-8", errors="replace")
