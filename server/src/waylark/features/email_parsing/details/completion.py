"""Adds the details that a document states to the drafts that were found in it."""

from waylark.features.email_parsing.details.addresses import (
    find_address,
    find_phone_number,
    format_address,
)
from waylark.features.email_parsing.details.attributes import (
    COACH_PATTERN,
    FLIGHT_SEAT_PATTERN,
    TRAIN_SEAT_PATTERN,
    count_travelers,
    find_booking_time,
    find_cabin,
    find_description,
    find_labelled_value,
    find_rate_name,
)
from waylark.features.email_parsing.details.codes import assign_codes
from waylark.features.email_parsing.details.names import find_venue_name
from waylark.features.email_parsing.details.payment import add_section_totals
from waylark.features.email_parsing.details.policies import add_cancellation_policy
from waylark.features.email_parsing.details.providers import find_brand, find_provider
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.spans import Span
from waylark.features.email_parsing.vocabulary.concepts import Concept

LEG_DETAILS_LENGTH = 400
# In a message with several bookings, a booking's heading is at most this far above its dates.
SECTION_HEAD_LENGTH = 400


def complete_drafts(document: Document, drafts: list[Draft]) -> list[Draft]:
    """Add the details to `drafts`, and return those that are not advertisements."""
    enforce_size_limit(len(drafts), MAX_PLANS)
    if drafts:
        _add_details(document, drafts)
    return [draft for draft in drafts if not _is_offer(draft.plan, drafts[0].plan)]


def _is_offer(plan: ParsedPlan, main_plan: ParsedPlan) -> bool:
    """Return True for a hotel or a car that is advertised for the dates of the real booking."""
    has_own_code = plan.confirmation_code != main_plan.confirmation_code
    return plan.type != main_plan.type and not has_own_code and not plan.address


def _add_details(document: Document, drafts: list[Draft]) -> None:
    drafts = sorted(drafts, key=lambda draft: draft.span.start)
    assign_codes(document.codes, drafts)
    add_section_totals(document, drafts)
    provider = find_provider(document)
    traveler_count = count_travelers(document)
    booked_at = find_booking_time(document)
    for index, draft in enumerate(drafts):
        plan = draft.plan
        plan.provider, plan.traveler_count, plan.booked_at = provider, traveler_count, booked_at
        add_cancellation_policy(document, plan)
        if plan.type in ("flight", "train"):
            next_start = (
                drafts[index + 1].span.start if drafts[index + 1 :] else len(document.grid.text)
            )
            region = Span(draft.span.start, min(next_start, draft.span.end + LEG_DETAILS_LENGTH))
            _add_leg_details(document, plan, document.body if len(drafts) == 1 else region)
        else:
            section_start = max(drafts[index - 1].span.end, draft.span.start - SECTION_HEAD_LENGTH)
            _add_venue_details(document, plan, section_start if index else document.body.start)


def _add_leg_details(document: Document, plan: ParsedPlan, region: Span) -> None:
    grid = document.grid
    plan.fare_class = find_cabin(grid, region)
    if plan.type == "flight":
        plan.seat = find_labelled_value(grid, Concept.SEAT, FLIGHT_SEAT_PATTERN, region)
        return
    plan.seat = find_labelled_value(grid, Concept.SEAT, TRAIN_SEAT_PATTERN, region)
    plan.coach_number = find_labelled_value(grid, Concept.COACH, COACH_PATTERN, region)
    plan.operator_name = find_brand(document, Concept.RAIL_BRAND, plan.provider)


def _add_venue_details(document: Document, plan: ParsedPlan, start: int) -> None:
    grid = document.grid
    address = find_address(document, start)
    plan.address = format_address(document, address) if address else None
    plan.phone_number = find_phone_number(document, address)
    if plan.type == "car":
        plan.company = find_brand(document, Concept.CAR_BRAND, plan.provider) or plan.provider
        plan.car_class = find_description(
            grid, Concept.CAR_LABEL, start, Concept.CAR_CLASS, Concept.SIMILAR_MODEL
        )
    elif plan.type == "hotel":
        plan.property_name = find_venue_name(document, plan, address, start)
        plan.room_type = find_description(grid, Concept.ROOM_LABEL, start, Concept.ROOM_KIND)
        plan.rate_name = find_rate_name(grid, start)
    else:
        plan.title = find_venue_name(document, plan, address, start)
