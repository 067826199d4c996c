"""A plan under construction."""

from dataclasses import dataclass

from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.spans import Span


@dataclass(frozen=True)
class Draft:
    plan: ParsedPlan
    span: Span
    """Where the plan is printed, so that its details can be looked for nearby."""
