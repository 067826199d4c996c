"""Removes the decoration that mail clients and templates add to text."""

import html
import re
import unicodedata

from waylark.features.email_parsing.limits import MAX_TEXT_LENGTH, enforce_size_limit

INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff"
    "\ud800-\udfff®™℠]"
)
LINE_BREAK_PATTERN = re.compile("\r\n?|[\f\x85\u2028\u2029]")
LINK_PATTERN = re.compile(
    r"(?=[<(\[htc])(?:[<(\[] ?)?(?:https?://|(?<=[<\[])(?:tel|cid):)[^\s<>]*>?(?: [)\]])?"
    r"|\[image:[^\]\n]{0,200}\]"
)
QUOTE_PATTERN = re.compile(r"^[> ]+", re.MULTILINE)
DECORATION_PATTERN = re.compile(r"\*+|[-=_~.]{4,}|(?:- ){3,}-?")
# In plain text, a wide gap or a vertical bar separates columns.
COLUMN_GAP_PATTERN = re.compile(r" {3,}|\|")
SPACES_PATTERN = re.compile(r" {2,}")
# A line this long that continues in lowercase was wrapped by the mail client.
MIN_WRAPPED_LINE_LENGTH = 60
MAX_LINE_LENGTH = 300


def normalize_plain_text(text: str) -> str:
    """Return `text` with one row on each line and a tab between columns."""
    unquoted = _remove_quoting_and_links(text)
    return _normalize_rows(COLUMN_GAP_PATTERN.sub("\t", _join_wrapped_lines(unquoted)))


def normalize_rendered_html(text: str) -> str:
    unquoted = _remove_quoting_and_links(text)
    return _normalize_rows(unquoted)


def normalize_line(text: str) -> str:
    """Return a header or a markup value as one line of at most MAX_LINE_LENGTH characters."""
    return " ".join(_normalize_characters(html.unescape(text[:MAX_LINE_LENGTH])).split())


def _remove_quoting_and_links(text: str) -> str:
    return QUOTE_PATTERN.sub("", LINK_PATTERN.sub(" ", _normalize_characters(text)))


def _normalize_characters(text: str) -> str:
    enforce_size_limit(len(text), MAX_TEXT_LENGTH)
    visible = INVISIBLE_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text))
    return unicodedata.normalize("NFKC", visible)


def _join_wrapped_lines(text: str) -> str:
    fragments: list[str] = []
    previous_line = ""
    for line in map(str.rstrip, text.split("\n")):
        is_continuation = (
            len(previous_line) >= MIN_WRAPPED_LINE_LENGTH
            and "   " not in previous_line
            and line[:1].islower()
        )
        fragments += [" " if is_continuation else "\n", line]
        previous_line = line
    return "".join(fragments)


def _normalize_rows(text: str) -> str:
    undecorated = SPACES_PATTERN.sub(" ", DECORATION_PATTERN.sub(" ", text))
    rows = (
        "\t".join(filter(None, map(_normalize_cell, row.split("\t"))))
        for row in undecorated.split("\n")
    )
    return "\n".join(filter(None, rows))


def _normalize_cell(cell: str) -> str:
    return "\v".join(filter(None, (line.strip(" •●·|") for line in cell.split("\v"))))
