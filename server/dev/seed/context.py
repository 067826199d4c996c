from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5

from waylark.features.common.runtime import Runtime
from waylark.features.plans.schemas import PlanChanges
from waylark.features.plans.service import create_plan
from waylark.features.sync.conflicts import Edit
from waylark.features.trips.schemas import TripChanges
from waylark.features.trips.service import create_trip
from waylark.models.plans import Plan
from waylark.models.trips import Source, Trip
from waylark.models.users import User

# A trip's gradient depends on its id. In this namespace Lisbon is blue and the others differ.
TRIP_ID_NAMESPACE = UUID("25f42350-fe5a-4d91-b6bd-166703a0b2d0")


@dataclass
class SeedContext:
    """The accounts, and the trips (by name) and plans (by title) seeded so far."""

    runtime: Runtime
    now: datetime
    free_user: User
    pro_user: User
    trips: dict[str, Trip] = field(default_factory=dict)
    plans: dict[str, Plan] = field(default_factory=dict)

    def add_trip(self, owner: User, name: str, start_date: date, day_count: int) -> Trip:
        end_date = start_date + timedelta(days=day_count - 1)
        changes = TripChanges(name=name, start_date=start_date, end_date=end_date)
        trip_id = uuid5(TRIP_ID_NAMESPACE, name)
        with self.runtime.begin_transaction() as transaction:
            edit = Edit(owner.id, self.now)
            self.trips[name] = create_trip(transaction, edit, trip_id, changes, Source.EMAIL)
        return self.trips[name]

    def add_plan(self, trip: Trip, plan_type: str, title: str, **fields: Any) -> Plan:
        changes = PlanChanges(trip_id=trip.id, type=plan_type, title=title, **fields)
        is_imported = changes.confirmation_code or changes.review_fields
        source = Source.EMAIL if is_imported else Source.MANUAL
        with self.runtime.begin_transaction() as transaction:
            edit = Edit(trip.owner_id, self.now)
            self.plans[title] = create_plan(transaction, edit, uuid4(), changes, source)
        return self.plans[title]
