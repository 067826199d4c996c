"""Finds what may be a confirmation code, and ranks each candidate by its label."""

from __future__ import annotations

import re
from collections.abc import Iterator
from dataclasses import dataclass
from typing import TYPE_CHECKING

from waylark.core.cities import find_city
from waylark.features.email_parsing.text.grid import Term, TextGrid
from waylark.features.email_parsing.text.labels import iterate_values
from waylark.features.email_parsing.text.spans import Span, get_start, list_between, overlaps_any
from waylark.features.email_parsing.vocabulary.concepts import Concept

if TYPE_CHECKING:
    from waylark.features.email_parsing.document import Document

# The lowest rank is the best. An ambiguous generic label ranks one worse.
BEST_RANK = 0
ORDER_RANK = 2
GENERIC_RANK = 3
UNLABELLED_RANK = 4
TICKET_RANK = 7
RANKS_BY_LABEL = {
    Concept.CONFIRMATION_CODE: BEST_RANK,
    Concept.ORDER_CODE: ORDER_RANK,
    Concept.GENERIC_CODE: GENERIC_RANK,
    Concept.TICKET_NUMBER: TICKET_RANK,
}
CODE_PATTERN = re.compile(
    r"(?:(?P<digit_groups>\d{3,4}(?:[ .]\d{3,4}){2,3})"
    r"|[A-Za-z0-9]{1,24}(?:[-/_][A-Za-z0-9]{1,24}){0,5})(?![\w@]|[.,:]\w)"
)
# What may stand between a label and its code: "is", "(s)", "No.", "AF/", "AMADEUS:".
FILLER_PATTERN = re.compile(
    r"(?:[ :#.°()\[\]=\"'-]|(?:is|ist|est|es|e|ar|s|no|nr|n|lautet)\b|[a-z0-9]{2}/(?=\w{6}\b)"
    r"|(?:amadeus|sabre|galileo|worldspan|airline):){0,8}"
)
# The end of the clause in "Your confirmation number for this stay is 123456".
CLAUSE_PATTERN = re.compile(r".{0,50}?(?:\b(?:is|ist|est|lautet):?|:) ")
MIXED_CODE_PATTERN = re.compile(
    r"\b(?=[A-Z]{0,11}\d)(?=\d{0,11}[A-Z])(?![A-Z]{2}\d{4}\b)[A-Z0-9]{6,12}\b"
)
NEXT_CAPITALS_PATTERN = re.compile(r" [A-Z]{2}")
VAGUE_LABELS = ("#", "n", "no", "nr", "number", "code")
RECORD_LOCATOR_LENGTH = 6
MIN_CODE_LENGTH = 4
MAX_CODE_LENGTH = 32
LETTER_CODE_LENGTHS = range(5, 13)
MAX_UNLABELLED_LINE_INDEX = 30
MAX_LABEL_LINE_LENGTH = 150
MAX_VALUE_LINE_LENGTH = 70


@dataclass(slots=True, eq=False)
class CodeMention(Span):
    code: str
    rank: int


def find_codes(document: Document) -> list[CodeMention]:
    mentions = [
        mention
        for mention in [*_find_labelled_codes(document), *_find_unlabelled_codes(document)]
        if mention.rank == BEST_RANK
        or not overlaps_any(document.flights, mention.start, mention.end)
    ]
    return sorted(mentions, key=get_start)


def _find_labelled_codes(document: Document) -> Iterator[CodeMention]:
    grid = document.grid
    for label in grid.list_terms(*RANKS_BY_LABEL):
        rank = min(rank for concept, rank in RANKS_BY_LABEL.items() if concept in label.concepts)
        matches = _iterate_candidates(grid, label, rank)
        match = next((match for match in matches if _is_code(document, match, label, rank)), None)
        if match is None:
            continue
        if _is_airline_code(document, match):
            rank = BEST_RANK
        elif rank == GENERIC_RANK:
            penalty = _calculate_label_penalty(grid, label, match)
            if penalty > 1:
                continue
            rank += penalty
        elif rank == ORDER_RANK and grid.get_line_length(label) > MAX_LABEL_LINE_LENGTH:
            rank = UNLABELLED_RANK
        code = re.sub(r"\D", "", match[0]) if match["digit_groups"] else match[0]
        yield CodeMention(*match.span(), code, rank)


def _find_unlabelled_codes(document: Document) -> Iterator[CodeMention]:
    """Find a code in the subject or alone on a line near the top, whose label may be an image."""
    text, subject = document.grid.text, document.subject
    lines = document.grid.segments[subject.index + 1 : MAX_UNLABELLED_LINE_INDEX]
    matches = [
        *MIXED_CODE_PATTERN.finditer(text, subject.start, subject.end),
        *(MIXED_CODE_PATTERN.fullmatch(text, line.start, line.end) for line in lines),
    ]
    for match in filter(None, matches):
        if not overlaps_any(document.dates, *match.span()):
            yield CodeMention(*match.span(), match[0], UNLABELLED_RANK)


def _iterate_candidates(grid: TextGrid, label: Term, rank: int) -> Iterator[re.Match[str]]:
    line = grid.get_segment(label.start)
    values = list(iterate_values(grid, label))
    if rank == BEST_RANK:
        # A note such as "(needed at check-in)" may stand between a label and its code.
        following = grid.segments[line.index + 1 : line.index + 3]
        values += [segment for segment in following if " " not in segment.text]
    for value in values:
        is_on_label_line = value.start < line.end
        if not is_on_label_line and value.end - value.start > MAX_VALUE_LINE_LENGTH:
            continue
        prefixes = [FILLER_PATTERN.match(grid.folded, value.start, value.end)]
        if is_on_label_line and rank == BEST_RANK:
            prefixes.append(CLAUSE_PATTERN.match(grid.folded, value.start, value.end))
        starts = [prefix.end() for prefix in prefixes if prefix]
        yield from filter(
            None, (CODE_PATTERN.match(grid.text, start, value.end) for start in starts)
        )


def _is_code(document: Document, match: re.Match[str], label: Term, rank: int) -> bool:
    code = match[0]
    is_specific_label = rank < GENERIC_RANK
    min_length = MIN_CODE_LENGTH if is_specific_label else MIN_CODE_LENGTH + 1
    is_word_ending = (
        match.start() == label.end
        and code[0].isalpha()
        and document.grid.text[label.end - 1].isalpha()
    )
    if (
        not min_length <= len(code) <= MAX_CODE_LENGTH
        or is_word_ending
        or document.has_entity(Span(*match.span()))
    ):
        return False
    if any(map(str.isdigit, code)):
        return is_specific_label or code == code.upper()
    is_capitals = code.isupper() and len(code) in LETTER_CODE_LENGTHS
    return is_capitals and _is_letter_code(document.grid, match, label, rank)


def _is_letter_code(grid: TextGrid, match: re.Match[str], label: Term, rank: int) -> bool:
    """Tell a code without digits from a word in capitals."""
    line = grid.get_segment(match.start())
    has_colon = any(mark in grid.text[label.end : match.start()] for mark in ":#")
    if rank == BEST_RANK and has_colon and not line.text.isupper():
        return True
    if overlaps_any(grid.terms, *match.span()) or (not has_colon and find_city(match[0])):
        return False
    if NEXT_CAPITALS_PATTERN.match(grid.text, match.end()):
        return rank == BEST_RANK and has_colon
    if rank == BEST_RANK or has_colon:
        return True
    if line.text.strip("# ") == match[0]:
        return len(match[0]) == RECORD_LOCATOR_LENGTH
    return not grid.get_text(label).isupper()


def _is_airline_code(document: Document, match: re.Match[str]) -> bool:
    """An agency prints the airline's own code as `K7Q2PL (TAP Air Portugal)`."""
    return (
        len(match[0]) == RECORD_LOCATOR_LENGTH
        and document.grid.text.startswith(" (", match.end())
        and bool(list_between(document.airlines, match.end(), match.end() + 3))
    )


def _calculate_label_penalty(grid: TextGrid, label: Term, code: re.Match[str]) -> int:
    """Count the signs that a word such as "booking" is not the label of the code after it."""
    line = grid.get_segment(label.start)
    is_heading = line.end < code.start() and not line.text.endswith((":", "#"))
    is_vague = grid.folded[label.start : label.end] in VAGUE_LABELS
    return (is_heading and code[0].isalpha()) + is_vague + (len(line.text) > MAX_LABEL_LINE_LENGTH)
