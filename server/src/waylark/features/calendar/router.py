from typing import Annotated

from fastapi import APIRouter, Header, Path, Response

from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.calendar import service
from waylark.features.calendar.rendering import render_calendar
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter(prefix="/calendar", tags=["calendar"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.post("/regenerate", status_code=204)
def regenerate_calendar_url(user_id: CurrentUserId, runtime: RuntimeDependency) -> None:
    """Replace the feed's address. The previous one answers 404 from now on."""
    with runtime.begin_transaction() as transaction:
        service.regenerate_token(transaction, user_id)


# Not in the OpenAPI description: only calendar apps call it, and some send HEAD first.
@router.api_route("/{token}.ics", methods=["GET", "HEAD"], include_in_schema=False)
def get_calendar_feed(
    token: Annotated[str, Path(pattern=r"^[\w-]+$")],
    runtime: RuntimeDependency,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    with runtime.begin_transaction() as transaction:
        # The versions are read before the plans, so the ETag is never newer than the body.
        trip_versions = service.get_feed_trip_versions(transaction, token)
        etag = service.build_etag(trip_versions)
        # Weak, because the body may be compressed.
        headers = {"ETag": f"W/{etag}", "Cache-Control": "private, no-cache"}
        if etag in if_none_match:
            return Response(status_code=304, headers=headers)
        plans = service.list_feed_plans(transaction, list(trip_versions))
    return CalendarResponse(render_calendar(plans), headers=headers)
