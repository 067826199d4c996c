"""Unwraps a message into the provider's original: its headers, texts and markup."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime

from waylark.features.email_parsing.limits import MAX_TEXT_LENGTH
from waylark.features.email_parsing.message.forwards import (
    parse_header_date,
    split_forwarded_sections,
    strip_subject_prefix,
)
from waylark.features.email_parsing.message.html_text import parse_html, render_html
from waylark.features.email_parsing.message.mime import PDF_TYPE, MailMessage
from waylark.features.email_parsing.message.normalization import (
    normalize_line,
    normalize_plain_text,
    normalize_rendered_html,
)
from waylark.features.email_parsing.message.pdf_text import extract_pdf_text
from waylark.features.email_parsing.structured.calendars import render_calendar
from waylark.features.email_parsing.structured.markup import JsonObject, read_markup_items
from waylark.features.email_parsing.structured.wallet_passes import render_wallet_pass

MAX_INLINE_FORWARDS = 6
MAX_READ_ATTACHMENTS = 12


@dataclass(frozen=True)
class Source:
    """One candidate for the provider's message."""

    sender: str
    subject: str
    sent_at: datetime | None
    forwarded_at: datetime
    body: str
    attachment_texts: list[str] = field(default_factory=list)
    markup_items: list[JsonObject] = field(default_factory=list)


def iterate_sources(message: MailMessage, received_at: datetime) -> Iterator[Source]:
    """Yield the HTML body, then the plain one; of each, the innermost inline forward first."""
    attachment_texts = _read_attachments(message)
    markup_items: list[JsonObject] = []
    if message.html:
        tree = parse_html(message.html)
        markup_items = read_markup_items(tree)
        text = normalize_rendered_html(render_html(tree))
        yield from _split_sources(message, text, received_at, attachment_texts, markup_items)
    if message.plain_text.strip() or not message.html:
        text = normalize_plain_text(message.plain_text)
        yield from _split_sources(message, text, received_at, attachment_texts, markup_items)


def _split_sources(
    message: MailMessage,
    text: str,
    received_at: datetime,
    attachment_texts: list[str],
    markup_items: list[JsonObject],
) -> Iterator[Source]:
    forwarded_at = message.sent_at or received_at
    subject = strip_subject_prefix(message.subject)
    sections = split_forwarded_sections(text)
    # Without a header in the body, a forward's own sender and date are the traveler's.
    is_original = subject == message.subject and len(sections) == 1
    for section in sections[:MAX_INLINE_FORWARDS]:
        if section is not sections[0] and not section.text:
            continue
        sent_at = (
            message.sent_at if is_original else parse_header_date(section.date_text, forwarded_at)
        )
        yield Source(
            sender=normalize_line(message.sender if is_original else section.sender),
            subject=normalize_line(strip_subject_prefix(section.subject) or subject),
            sent_at=sent_at,
            forwarded_at=forwarded_at,
            body=section.text,
            attachment_texts=attachment_texts,
            markup_items=markup_items,
        )


def _read_attachments(message: MailMessage) -> list[str]:
    """Return one text for each kind of attachment, since a booking may have a file for each leg."""
    documents = message.documents[:MAX_READ_ATTACHMENTS]
    groups = [
        [extract_pdf_text(file.content) for file in documents if file.mime_type == PDF_TYPE],
        [
            render_calendar(content)
            for content in dict.fromkeys(message.calendars[:MAX_READ_ATTACHMENTS])
        ],
        [render_wallet_pass(file.content) for file in documents if file.mime_type != PDF_TYPE],
    ]
    texts = (normalize_plain_text("\n".join(group)[:MAX_TEXT_LENGTH]) for group in groups if group)
    return list(filter(None, texts))
