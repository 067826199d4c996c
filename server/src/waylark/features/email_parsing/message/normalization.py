"""Removes the decoration that mail clients and templates add to text."""

import html
import re
import unicodedata

from waylark.features.email_parsing.limits import MAX_TEXT_LENGTH, enforce_size_limit

INVISIBLE_PATTERN = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f\xad\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff"
    "\ud800-\udfff®™℠]"
)
LINE_BREAK_PATTERN = re.compile("[\r\f\x85\u2028\u2029]")
LINK_PATTERN = re.compile(
    r"(?=[<(\[htc])(?:[<(\[] ?)?(?:https?://|(?<=[<\[])(?:tel|cid):)[^\s<>]*>?(?: [)\]])?"
    r"|\[image:[^\]\n]{0,200}\]"
)
# Every match of LINK_PATTERN has one of these, and they are much faster to search for.
LINK_MARKERS = ("://", "tel:", "cid:", "[image:")
# A pattern that starts with a repetition, such as ` {2,}`, is several times slower to search for.
RULE_PATTERN = re.compile(r"[-=_~.][-=_~.]{3,}")
DASHED_RULE_PATTERN = re.compile(r"- - (?:- )+-?")
SPACES_PATTERN = re.compile("  +")
# In plain text, a wide gap or a vertical bar separates columns.
COLUMN_GAP_PATTERN = re.compile(r"   +|\|")
# A line this long that continues in lowercase was wrapped by the mail client.
MIN_WRAPPED_LINE_LENGTH = 60
MAX_LINE_LENGTH = 300


def normalize_plain_text(text: str) -> str:
    """Return `text` with one row on each line and a tab between columns."""
    unquoted = _remove_quoting_and_links(text)
    return _normalize_rows(COLUMN_GAP_PATTERN.sub("\t", _join_wrapped_lines(unquoted)))


def normalize_rendered_html(text: str) -> str:
    return _normalize_rows(_remove_quoting_and_links(text))


def normalize_line(text: str) -> str:
    """Return a header or a markup value as one line of at most MAX_LINE_LENGTH characters."""
    return " ".join(_normalize_characters(html.unescape(text[:MAX_LINE_LENGTH])).split())


def _remove_quoting_and_links(text: str) -> str:
    text = _normalize_characters(text)
    if any(marker in text for marker in LINK_MARKERS):
        text = LINK_PATTERN.sub(" ", text)
    return "\n".join(line.lstrip("> ") for line in text.split("\n"))


def _normalize_characters(text: str) -> str:
    enforce_size_limit(len(text), MAX_TEXT_LENGTH)
    visible = INVISIBLE_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text.replace("\r\n", "\n")))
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
    text = DASHED_RULE_PATTERN.sub(" ", RULE_PATTERN.sub(" ", text)).replace("*", " ")
    rows = SPACES_PATTERN.sub(" ", text).split("\n")
    return "\n".join(filter(None, map(_normalize_row, rows)))


def _normalize_row(row: str) -> str:
    return "\t".join(filter(None, map(_normalize_cell, row.split("\t"))))


def _normalize_cell(cell: str) -> str:
    if "\v" in cell:
        return "\v".join(filter(None, map(_normalize_cell, cell.split("\v"))))
    return cell.strip(" •●·|")
