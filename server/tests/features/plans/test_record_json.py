from uuid import UUID

from waylark.features.plans.schemas import PlanRecord
from waylark.models.plans import Plan


def test_pulled_plan_equals_its_serialized_record(traveler, trip_id, runtime, clock):
    clock.advance_time(milliseconds=120)
    plan_id = traveler.create_flight(
        trip_id,
        pricePaid="1284.4",
        currency="USD",
        refundable=False,
        freeCancelUntil="2027-05-01T18:00:00+02:00",
        bookedAt="2027-03-01T09:30:00Z",
        travelerCount=2,
        latitude=38.7089,
        notes='Say "olá"\\ \n🙂',
        reviewFields=["date"],
    )
    with runtime.begin_transaction() as transaction:
        record = PlanRecord.model_validate(transaction.session.get(Plan, UUID(plan_id)))

    expected = record.model_dump(mode="json", by_alias=True, exclude_none=True)
    assert traveler.get_record("plans", plan_id) == expected
