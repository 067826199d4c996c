"""The MCP tools. An assistant reads each docstring as the tool's description."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from mcp.server.auth.middleware.auth_context import get_access_token
from mcp.server.auth.provider import AccessToken
from mcp.server.mcpserver import MCPServer
from mcp.server.mcpserver.exceptions import ToolError
from mcp.types import CallToolResult, TextContent, ToolAnnotations
from pydantic import BaseModel, Field

from waylark.core.errors import WaylarkError
from waylark.core.field_types import LocalDate, Timezone
from waylark.features.assistants import reading, writing
from waylark.features.assistants.schemas import (
    NewPlan,
    NewTrip,
    PlanCorrection,
    PlanList,
    PlanView,
    TripCorrection,
    TripList,
    TripSummary,
    TripView,
)
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.trips.limits import MAX_PLAN_COUNT
from waylark.models.assistants import AssistantToken

CALL_LIMIT_PER_USER = "120/minute"

READ_HINTS = ToolAnnotations(read_only_hint=True, open_world_hint=False)
CREATE_HINTS = ToolAnnotations(destructive_hint=False, idempotent_hint=True, open_world_hint=False)
UPDATE_HINTS = ToolAnnotations(idempotent_hint=True, open_world_hint=False)

RECOVERY_HINTS = {
    "trip_not_found": "Call list_trips for the trips that this connection can use.",
    "plan_not_found": "Call get_trip for the plans that this connection can use.",
    "end_before_start": "Times are local at each end; set endDate when the end is on another day.",
    "rate_limited": "Wait a minute, and add several plans in one call.",
}

TripId = Annotated[UUID, Field(validation_alias="tripId", description="From list_trips")]
PlanId = Annotated[UUID, Field(validation_alias="planId", description="From get_trip")]
NewPlans = Annotated[tuple[NewPlan, ...], Field(max_length=reading.PAGE_SIZE)]
DefaultTimezone = Annotated[
    Timezone | None,
    Field(description="IANA zone of the destination, for each plan with no airport or timezone"),
]


class AssistantAccessToken(AccessToken):
    record: AssistantToken


def build_result(output: BaseModel) -> CallToolResult:
    """Omit null fields and indentation, which would be most of what the assistant reads."""
    text = output.model_dump_json(by_alias=True, exclude_none=True)
    return CallToolResult(
        content=[TextContent(type="text", text=text)],
        structured_content=output.model_dump(mode="json", by_alias=True, exclude_none=True),
    )


class TripTools:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    def register_tools(self, server: MCPServer) -> None:
        server.add_tool(self.create_trip, title="Create a trip", annotations=CREATE_HINTS)
        server.add_tool(self.add_plans, title="Add plans to a trip", annotations=CREATE_HINTS)
        server.add_tool(self.update_trip, title="Correct a trip", annotations=UPDATE_HINTS)
        server.add_tool(self.update_plan, title="Correct a plan", annotations=UPDATE_HINTS)
        server.add_tool(self.list_trips, title="List trips", annotations=READ_HINTS)
        server.add_tool(self.get_trip, title="Read a trip", annotations=READ_HINTS)

    def create_trip(
        self, trip: NewTrip, plans: NewPlans = (), timezone: DefaultTimezone = None
    ) -> Annotated[CallToolResult, TripView]:
        """Save a new trip with its plans. Call list_trips first: to extend a trip, use add_plans.

        Everything is saved or nothing is. Repeating the call creates no duplicate: the same name
        and dates give the same trip.
        """
        with self._begin_call() as (transaction, token):
            trip_id = writing.create_trip(transaction, token, trip).id
            writing.add_plans(transaction, token, trip_id, plans, timezone)
            return build_result(reading.read_trip(transaction, token, trip_id))

    def add_plans(
        self, trip_id: TripId, plans: NewPlans, timezone: DefaultTimezone = None
    ) -> Annotated[CallToolResult, PlanList]:
        """Add plans to an existing trip, and return them in the order given.

        Everything is saved or nothing is. A plan that you already added with the same fields is
        returned instead of added again.
        """
        with self._begin_call() as (transaction, token):
            saved_plans = writing.add_plans(transaction, token, trip_id, plans, timezone)
            views = reading.build_plan_views(transaction, token, saved_plans)
            return build_result(PlanList(plans=views))

    def update_trip(
        self, trip_id: TripId, changes: TripCorrection
    ) -> Annotated[CallToolResult, TripSummary]:
        """Change the name or dates of a trip that you created. Its plans do not move."""
        with self._begin_call() as (transaction, token):
            trip = writing.update_trip(transaction, token, trip_id, changes)
            return build_result(reading.summarize_trips(transaction, token, [trip])[0])

    def update_plan(
        self, plan_id: PlanId, changes: PlanCorrection
    ) -> Annotated[CallToolResult, PlanView]:
        """Change a plan that you added (isEditable). A new date alone keeps its duration.

        You cannot delete a plan or clear a field. To withdraw a plan, set status to cancelled.
        This never changes a booking with its provider.
        """
        with self._begin_call() as (transaction, token):
            plan = writing.update_plan(transaction, token, plan_id, changes)
            return build_result(reading.build_plan_views(transaction, token, [plan])[0])

    def list_trips(self) -> Annotated[CallToolResult, TripList]:
        """List the trips that this connection can see, latest first, without their plans."""
        with self._begin_call() as (transaction, token):
            return build_result(reading.list_trips(transaction, token))

    def get_trip(
        self,
        trip_id: TripId,
        from_date: Annotated[LocalDate | None, Field(validation_alias="fromDate")] = None,
        to_date: Annotated[LocalDate | None, Field(validation_alias="toDate")] = None,
        offset: Annotated[int, Field(ge=0, le=MAX_PLAN_COUNT)] = 0,
    ) -> Annotated[CallToolResult, TripView]:
        """Read a trip with its plans in time order. fromDate and toDate narrow a long trip.

        When the result has nextOffset, call again with it as offset for the remaining plans.
        """
        with self._begin_call() as (transaction, token):
            trip = reading.read_trip(transaction, token, trip_id, from_date, to_date, offset)
            return build_result(trip)

    @contextmanager
    def _begin_call(self) -> Iterator[tuple[Transaction, AssistantToken]]:
        """Only the text of a ToolError reaches the assistant."""
        access_token = get_access_token()
        assert isinstance(access_token, AssistantAccessToken)
        token = access_token.record
        try:
            self._runtime.rate_limiter.record_attempt(
                CALL_LIMIT_PER_USER, "tool use", str(token.user_id)
            )
            with self._runtime.begin_transaction() as transaction:
                yield transaction, token
        except WaylarkError as error:
            hint = RECOVERY_HINTS.get(error.code, "")
            raise ToolError(f"{error.message}. Nothing was changed. {hint}".strip()) from error
