"""Finds confirmation codes."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from waylark.core.cities import find_city
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.flight_numbers import (
    find_airline_mentions,
    find_flight_mentions,
)
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.text.grid import Term, TextGrid
from waylark.features.email_parsing.text.labels import iterate_values
from waylark.features.email_parsing.text.spans import (
    Span,
    find_next,
    find_previous,
    get_start,
    list_between,
    overlaps_any,
)
from waylark.features.email_parsing.vocabulary.concepts import Concept

LABEL_RANKS = {
    Concept.CONFIRMATION_CODE: 0,
    Concept.ORDER_CODE: 2,
    Concept.GENERIC_CODE: 3,
    Concept.TICKET_NUMBER: 7,
}
CODE_PATTERN = re.compile(
    r"(?<![\w@.+/-])(?:\d{3,4}(?:[ .]\d{3,4}){2,3}|[A-Za-z0-9]{1,24}(?:[-/_][A-Za-z0-9]{1,24}){0,5})(?![\w@]|[.,:]\w)"
)
# What may stand between a label and its code: "is", "(s)", "AMADEUS:", "AF/", "No."
FILLER_PATTERN = re.compile(
    r"(?:[ :#.°()\[\]=\"'-]|(?:is|ist|est|es|e|ar|s|no|nr|n|lautet)\b|[a-z0-9]{2}/(?=\w{6}\b)"
    r"|(?:amadeus|sabre|galileo|worldspan|airline):){0,8}"
)
GROUPED_DIGITS_PATTERN = re.compile(r"[\d .]+")
RECORD_LOCATOR_PATTERN = re.compile(r"[A-Z0-9]{6,7}")
MIXED_CODE_PATTERN = re.compile(r"\b(?=[A-Z]{0,11}\d)(?=\d{0,11}[A-Z])[A-Z0-9]{6,12}\b")
FLIGHT_LIKE_PATTERN = re.compile(r"[A-Z]{2}\d{4}")
UNLABELLED_RANK = 4
MAX_UNLABELLED_LINE_INDEX = 30
MAX_LABEL_LINE_LENGTH = 150
MIN_CODE_LENGTH = 4
MAX_CODE_LENGTH = 32
MAX_VALUE_LINE_LENGTH = 70


@dataclass(frozen=True, slots=True)
class CodeMention(Span):
    code: str
    rank: int


def find_codes(document: Document) -> list[CodeMention]:
    grid = document.grid
    airlines = find_airline_mentions(grid)
    flights = find_flight_mentions(document)
    mentions = [
        code
        for code in _find_unlabelled_codes(document)
        if not overlaps_any(flights, code.start, code.end)
    ]
    for label in grid.list_terms(*LABEL_RANKS):
        rank = min(rank for concept, rank in LABEL_RANKS.items() if concept in label.concepts)
        match = next(_iterate_label_codes(document, label, rank), None)
        if match is None or (rank and overlaps_any(flights, *match.span())):
            continue
        # An agency prints the airline's own code beside the airline's name.
        if (
            len(match[0]) == 6
            and grid.text.startswith(" (", match.end())
            and list_between(airlines, match.end(), match.end() + 3)
        ):
            rank = 0
        elif rank == LABEL_RANKS[Concept.GENERIC_CODE]:
            rank += _count_doubts(grid, label, match)
        is_grouped = GROUPED_DIGITS_PATTERN.fullmatch(match[0])
        code = re.sub(r"\D", "", match[0]) if is_grouped else match[0]
        mentions.append(CodeMention(*match.span(), code, rank))
    return sorted(mentions, key=get_start)


def _count_doubts(grid: TextGrid, label: Term, code: re.Match[str]) -> int:
    """Count the signs that a word such as "booking" is not the label of the code after it."""
    line = grid.get_segment(label.start)
    label_text = grid.folded[label.start : label.end]
    is_heading_only = (
        line.end < code.start() and not line.text.endswith((":", "#")) and code[0].isalpha()
    )
    is_vague = len(label_text) <= 2 or label_text in ("number", "code")
    return is_heading_only + is_vague + (len(line.text) > MAX_LABEL_LINE_LENGTH)


def _find_unlabelled_codes(document: Document) -> Iterator[CodeMention]:
    """Find a code in the subject or alone on a line near the top, whose label may be an image."""
    subject = document.subject
    matches = list(MIXED_CODE_PATTERN.finditer(document.grid.text, subject.start, subject.end))
    for line in document.grid.segments[2:MAX_UNLABELLED_LINE_INDEX]:
        if match := MIXED_CODE_PATTERN.fullmatch(document.grid.text, line.start, line.end):
            matches.append(match)
    for match in matches:
        if not overlaps_any(document.dates, *match.span()) and not FLIGHT_LIKE_PATTERN.fullmatch(
            match[0]
        ):
            yield CodeMention(*match.span(), match[0], UNLABELLED_RANK)


def choose_code(mentions: list[CodeMention], plan_type: PlanTypeName | None) -> CodeMention | None:
    return min(mentions, key=lambda mention: _rank_code(mention, plan_type), default=None)


def assign_codes(mentions: list[CodeMention], drafts: list[Draft]) -> None:
    """Give each draft the best code, or the nearest when the text holds several bookings."""
    has_several_types = len({draft.plan.type for draft in drafts}) > 1
    for draft in drafts:
        plan = draft.plan
        best = choose_code(mentions, plan.type)
        if best is None:
            continue
        rivals = [
            mention
            for mention in mentions
            if (
                mention.rank == best.rank
                if has_several_types
                else _is_rival(mention, best, plan.type)
            )
        ]
        if len({mention.code for mention in rivals}) > 1:
            best = _find_own_code(rivals, draft, drafts) or best
            if not has_several_types and not _is_interleaved(rivals, drafts):
                best = rivals[0]
                if best.rank == 0:
                    flag_field(plan, "confirmation_code")
        set_code(plan, best)


def set_code(plan: ParsedPlan, mention: CodeMention) -> None:
    plan.confirmation_code = mention.code
    is_ticket = mention.rank == LABEL_RANKS[Concept.TICKET_NUMBER] and plan.type in (
        "train",
        "activity",
    )
    if mention.rank > LABEL_RANKS[Concept.GENERIC_CODE] and not is_ticket:
        flag_field(plan, "confirmation_code")


def _rank_code(mention: CodeMention, plan_type: PlanTypeName | None) -> int:
    is_record_locator = RECORD_LOCATOR_PATTERN.fullmatch(mention.code) is not None
    return mention.rank + 4 * (plan_type == "flight" and not is_record_locator)


def _is_rival(mention: CodeMention, best: CodeMention, plan_type: PlanTypeName) -> bool:
    return _rank_code(mention, plan_type) == _rank_code(best, plan_type)


def _is_interleaved(mentions: list[CodeMention], drafts: list[Draft]) -> bool:
    return bool(list_between(mentions, drafts[0].span.start, drafts[-1].span.start))


def _find_own_code(
    mentions: list[CodeMention], draft: Draft, drafts: list[Draft]
) -> CodeMention | None:
    first_start = min(other.span.start for other in drafts)
    previous = find_previous(mentions, draft.span.start)
    following = find_next(mentions, draft.span.start)
    last_start = max(other.span.start for other in drafts)
    are_codes_leading = mentions[0].start < first_start and (
        mentions[-1].start < last_start
        or mentions[-1].code in {other.code for other in mentions[:-1]}
    )
    return previous or following if are_codes_leading else following or previous


def _iterate_label_codes(document: Document, label: Term, rank: int) -> Iterator[re.Match[str]]:
    grid = document.grid
    label_segment = grid.get_segment(label.start)
    values = list(iterate_values(grid, label))
    if rank == 0 and (
        following := grid.segments[label_segment.index + 1 : label_segment.index + 3]
    ):
        # A note such as "(needed at check-in)" may stand between a label and its code.
        values += [segment for segment in following if " " not in segment.text]
    for value in values:
        is_on_label_line = value.start < label_segment.end
        if not is_on_label_line and value.end - value.start > MAX_VALUE_LINE_LENGTH:
            continue
        filler = FILLER_PATTERN.match(grid.folded, value.start, value.end)
        starts = [filler.end() if filler else value.start, value.start]
        if is_on_label_line and rank == 0:
            # "Your confirmation number for this stay is 123456"
            tail = re.compile(r"(?:\bis|:) ").search(
                grid.folded, value.start, min(value.end, value.start + 50)
            )
            starts += [tail.end()] if tail else []
        for start in starts:
            match = CODE_PATTERN.match(grid.text, start, value.end) or re.compile(
                r"\w{6,12}\b"
            ).match(grid.text, start, value.end if grid.text[start - 1] in "./-" else start)
            if match and _is_code(document, match, label, rank):
                yield match


def _is_code(document: Document, match: re.Match[str], label: Term, rank: int) -> bool:
    grid, code = document.grid, match[0]
    entities = (document.dates, document.times, document.prices)
    if not MIN_CODE_LENGTH + (rank > 2) <= len(code) <= MAX_CODE_LENGTH:
        return False
    if any(overlaps_any(spans, *match.span()) for spans in entities):
        return False
    if any(character.isdigit() for character in code):
        return rank < 3 or code == code.upper()
    return code.isupper() and 5 <= len(code) <= 12 and _is_letter_code(grid, match, label, rank)


def _is_letter_code(grid: TextGrid, match: re.Match[str], label: Term, rank: int) -> bool:
    """Tell a code without digits from a word in capitals."""
    segment = grid.get_segment(match.start())
    has_colon = any(mark in grid.text[label.end : match.start()] for mark in ":#")
    is_followed_by_capitals = re.match(r" [A-Z]{2}", grid.text[match.end() : match.end() + 3])
    if rank == 0 and has_colon and not segment.text.isupper():
        return True
    is_word = overlaps_any(grid.terms, *match.span()) or (not has_colon and find_city(match[0]))
    if is_word:
        return False
    is_own_line = segment.text.strip("# ") == match[0]
    if rank == 0:
        return has_colon or not is_followed_by_capitals
    is_label_in_capitals = grid.get_text(label).isupper()
    return not is_followed_by_capitals and (
        has_colon
        or not (is_own_line or is_label_in_capitals)
        or (is_own_line and len(match[0]) == 6)
    )
