"""Chooses each plan's confirmation code."""

import re

from waylark.features.email_parsing.entities.codes import (
    BEST_RANK,
    GENERIC_RANK,
    TICKET_RANK,
    CodeMention,
)
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.result import ParsedPlan, PlanTypeName
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import find_next, find_previous, list_between

RECORD_LOCATOR_PATTERN = re.compile(r"[A-Z0-9]{5,7}")
# For a flight, the airline's record locator is worth more than an agency's order number.
NOT_A_RECORD_LOCATOR_PENALTY = 4
TYPES_IDENTIFIED_BY_TICKET = ("train", "activity")


def choose_code(mentions: list[CodeMention], plan_type: PlanTypeName | None) -> CodeMention | None:
    return min(mentions, key=lambda mention: _rank_code(mention, plan_type), default=None)


def set_code(plan: ParsedPlan, mention: CodeMention) -> None:
    plan.confirmation_code = mention.code
    is_ticket = mention.rank == TICKET_RANK and plan.type in TYPES_IDENTIFIED_BY_TICKET
    if mention.rank > GENERIC_RANK and not is_ticket:
        flag_field(plan, "confirmation_code")


def assign_codes(mentions: list[CodeMention], drafts: list[Draft]) -> None:
    """Give each draft the best code, or the nearest of the best when there are several bookings.

    `drafts` are in printed order.
    """
    if not mentions:
        return
    plan_types = {draft.plan.type for draft in drafts}
    is_package = len(plan_types) > 1
    plan_type = None if is_package else drafts[0].plan.type
    best_rank = min(_rank_code(mention, plan_type) for mention in mentions)
    candidates = [mention for mention in mentions if _rank_code(mention, plan_type) == best_rank]
    has_several_codes = len({mention.code for mention in candidates}) > 1
    is_interleaved = list_between(candidates, drafts[0].span.start, drafts[-1].span.start)
    for draft in drafts:
        if has_several_codes and (is_package or is_interleaved):
            set_code(draft.plan, _find_nearest_code(candidates, draft, drafts))
            continue
        set_code(draft.plan, candidates[0])
        if has_several_codes and best_rank == BEST_RANK:
            flag_field(draft.plan, "confirmation_code")


def _rank_code(mention: CodeMention, plan_type: PlanTypeName | None) -> int:
    is_unusual = plan_type == "flight" and not RECORD_LOCATOR_PATTERN.fullmatch(mention.code)
    return mention.rank + NOT_A_RECORD_LOCATOR_PENALTY * is_unusual


def _find_nearest_code(
    mentions: list[CodeMention], draft: Draft, drafts: list[Draft]
) -> CodeMention:
    """Return the code above `draft` if the template puts codes first, else the one below it."""
    last = mentions[-1]
    has_new_code_below = last.start > drafts[-1].span.start and all(
        mention.code != last.code for mention in mentions[:-1]
    )
    are_codes_first = mentions[0].start < drafts[0].span.start and not has_new_code_below
    above, below = find_previous(mentions, draft.span.start), find_next(mentions, draft.span.start)
    return (above if are_codes_first else below) or last
