"""Builds messages for the fake flight feed and delivers them."""

from datetime import timedelta
from typing import Any

from dev.fakes.flight_status_feed import FakeFlightStatusFeed
from dev.fakes.store import FakeStore
from waylark.features.common.runtime import Runtime
from waylark.features.flights.messages import FlightMessage
from waylark.features.flights.service import request_poll
from waylark.models.plans import Plan

Message = dict[str, Any]


def build_message(
    plan: Plan,
    status: str,
    *,
    shift_minutes: int = 0,
    delay_minutes: tuple[int, int] = (0, 0),
    gate: str | None = None,
    terminal: str | None = None,
    arrival_gate: str | None = None,
) -> Message:
    """`shift_minutes` moves the schedule; `delay_minutes` is for the departure and the arrival."""
    departure, arrival = (
        {
            "sched": (time + timedelta(minutes=shift_minutes)).isoformat(),
            "est": (time + timedelta(minutes=shift_minutes + delay)).isoformat(),
        }
        for time, delay in zip((plan.starts_at, plan.ends_at), delay_minutes, strict=True)
    )
    return {
        "flight": f"{plan.carrier_code}{plan.flight_number}",
        "date": plan.date.isoformat(),
        "dep": departure | {"iata": plan.dep_airport, "gate": gate, "terminal": terminal},
        "arr": arrival | {"iata": plan.arr_airport, "gate": arrival_gate, "terminal": "1"},
        "status": status,
    }


def build_whole_flight(plan: Plan) -> list[Message]:
    """A schedule change, a gate, a delay, a gate change, boarding, takeoff and landing."""
    steps: list[tuple[str, dict[str, Any]]] = [
        ("scheduled", {}),
        ("scheduled", {"gate": "B4", "terminal": "B"}),
        ("delayed", {"delay_minutes": (45, 35)}),
        ("delayed", {"delay_minutes": (45, 35), "gate": "B17"}),
        ("boarding", {"delay_minutes": (45, 35)}),
        ("departed", {"delay_minutes": (45, 35)}),
        ("departed", {"delay_minutes": (45, 15), "arrival_gate": "42"}),
        ("landed", {"delay_minutes": (45, 15)}),
    ]
    return [build_message(plan, status, shift_minutes=20, **fields) for status, fields in steps]


def deliver_message(runtime: Runtime, store: FakeStore, message: Message) -> None:
    """Add `message` to the fake feed and poll its flight at once, as a webhook would."""
    parsed = FlightMessage.model_validate(message)
    flight_key = (parsed.flight, parsed.date, parsed.dep.iata or "")
    FakeFlightStatusFeed(store).add_message(*flight_key, message)
    with runtime.begin_transaction() as transaction:
        request_poll(transaction, *flight_key)
