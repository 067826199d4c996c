"""Chooses among the readings of each leg, so that all legs have one style."""

from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import Generic, TypeVar

# Costs are in the unit of TextGrid.measure_distance.
OTHER_STYLE_COST = 700
SEQUENCE_BREAK_COST = 300

ValueT = TypeVar("ValueT")


@dataclass(slots=True)
class Option(Generic[ValueT]):
    """One way to read a leg. `style` says where the value is in relation to the leg's times."""

    value: ValueT
    style: Hashable
    cost: float

    def calculate_cost(self, expected_style: Hashable) -> float:
        return self.cost + (0 if self.style == expected_style else OTHER_STYLE_COST)


def choose_consistent_options(
    options_by_leg: Sequence[Sequence[Option[ValueT]]],
    is_sequence: Callable[[ValueT, ValueT], bool] = lambda _previous, _value: True,
) -> list[ValueT | None]:
    """Choose one option for each leg, in the style that costs the least over all legs.

    A template prints every leg the same way, which settles whether a date or a place between two
    legs belongs to the one before or the one after. `is_sequence` says whether the value of one
    leg can follow that of the previous leg.
    """
    candidates_by_leg = [_list_cheapest_per_style(options) for options in options_by_leg]

    def choose_options(style: Hashable) -> list[Option[ValueT] | None]:
        return [
            min(options, key=lambda option: option.calculate_cost(style), default=None)
            for options in candidates_by_leg
        ]

    def calculate_total_cost(style: Hashable) -> float:
        chosen = list(filter(None, choose_options(style)))
        break_count = sum(
            not is_sequence(first.value, second.value) for first, second in pairwise(chosen)
        )
        return (
            sum(option.calculate_cost(style) for option in chosen)
            + SEQUENCE_BREAK_COST * break_count
        )

    styles = dict.fromkeys(option.style for options in options_by_leg for option in options)
    best_style = min(styles, key=calculate_total_cost, default=None)
    return [option.value if option else None for option in choose_options(best_style)]


def _list_cheapest_per_style(options: Sequence[Option[ValueT]]) -> list[Option[ValueT]]:
    cheapest: dict[Hashable, Option[ValueT]] = {}
    for option in options:
        if option.style not in cheapest or option.cost < cheapest[option.style].cost:
            cheapest[option.style] = option
    return list(cheapest.values())
