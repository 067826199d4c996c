from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from waylark.core.field_types import Instant
from waylark.core.schemas import ApiInput, ApiModel
from waylark.features.accounts.schemas import Account
from waylark.features.attachments.schemas import AttachmentChanges, AttachmentRecord
from waylark.features.email_import.schemas import InboundEmailRecord
from waylark.features.flights.schemas import (
    FlightEventChanges,
    FlightEventRecord,
    FlightStatusRecord,
)
from waylark.features.notices.schemas import NoticeChanges, NoticeRecord
from waylark.features.plans.schemas import PlanChanges, PlanRecord
from waylark.features.price_watch.schemas import (
    PriceAlertChanges,
    PriceAlertRecord,
    PriceWatchRecord,
)
from waylark.features.sharing.schemas import InviteRecord
from waylark.features.travel_credits.schemas import TravelCreditChanges, TravelCreditRecord
from waylark.features.trips.schemas import TripChanges, TripRecord
from waylark.models.sync import Collection

Version = Annotated[int, Field(ge=0, lt=2**31)]


class PullRequest(ApiInput):
    """The versions that the device has. A first pull sends no trips and `userVersion` 0."""

    trip_versions: dict[UUID, Version]
    user_version: Version


class RemovedRecord(ApiModel):
    collection: Collection
    id: UUID


class PullResponse(ApiModel):
    """What changed since the request's versions. Apply removals first, then upserts."""

    user_version: int
    is_user_snapshot: bool = Field(description="The per-user collections replace the local ones")
    snapshot_trip_ids: list[UUID] = Field(description="Trips that replace their local copy")
    removed_trip_ids: list[UUID]
    removed_records: list[RemovedRecord]
    account: Account | None = None

    trips: list[TripRecord]
    plans: list[PlanRecord]
    attachments: list[AttachmentRecord]

    notices: list[NoticeRecord]
    inbound_emails: list[InboundEmailRecord]
    invites: list[InviteRecord]
    price_watches: list[PriceWatchRecord]
    price_alerts: list[PriceAlertRecord]
    travel_credits: list[TravelCreditRecord]
    flight_statuses: list[FlightStatusRecord]
    flight_events: list[FlightEventRecord]


class UpdateChange(ApiInput):
    operation: Literal["update"]
    record_id: UUID


class CreateOrUpdateChange(ApiInput):
    operation: Literal["create", "update"]
    record_id: UUID


class TripChange(CreateOrUpdateChange):
    collection: Literal["trips"]
    fields: TripChanges


class PlanChange(CreateOrUpdateChange):
    collection: Literal["plans"]
    fields: PlanChanges


class AttachmentChange(UpdateChange):
    collection: Literal["attachments"]
    fields: AttachmentChanges


class NoticeChange(UpdateChange):
    collection: Literal["notices"]
    fields: NoticeChanges


class PriceAlertChange(UpdateChange):
    collection: Literal["priceAlerts"]
    fields: PriceAlertChanges


class TravelCreditChange(CreateOrUpdateChange):
    collection: Literal["travelCredits"]
    fields: TravelCreditChanges


class FlightEventChange(UpdateChange):
    collection: Literal["flightEvents"]
    fields: FlightEventChanges


Change = (
    TripChange
    | PlanChange
    | AttachmentChange
    | NoticeChange
    | PriceAlertChange
    | TravelCreditChange
    | FlightEventChange
)


class Mutation(ApiInput):
    id: UUID = Field(description="Chosen by the device. A replay of the same id changes nothing")
    edited_at: Instant = Field(description="The device's clock when the traveler made the edit")
    sent_at: Instant = Field(description="The device's clock when it sent this request")
    change: Change = Field(discriminator="collection")
