from datetime import UTC, datetime

import pytest

CREDIT = {
    "airlineName": "Delta",
    "amount": "50",
    "currency": "USD",
    "code": "0062345",
    "expiresOn": "2027-06-30",
    "timezone": "America/New_York",
}


@pytest.fixture
def credit_id(traveler):
    return traveler.create_record("travelCredits", CREDIT)


@pytest.fixture
def count_pushes_on(traveler, integrations, clock, run_scans):
    """Run the scans at 10:00 in New York on a day of 2027, and count all pushes so far."""
    push_id = traveler.register_device()

    def advance_and_count(month, day):
        clock.now = datetime(2027, month, day, 14, tzinfo=UTC)
        run_scans()
        return len(integrations.push_sender.list_pushes(push_id))

    return advance_and_count


def test_credit_is_recorded(traveler, credit_id):
    credit = traveler.get_record("travelCredits", credit_id)

    assert credit.items() >= (CREDIT | {"amount": "50.00", "usedAmount": "0"}).items()


def test_reminders_arrive_30_and_7_days_before_expiry(credit_id, count_pushes_on):
    days = [(5, 30), (5, 31), (6, 22), (6, 23), (6, 29)]

    assert [count_pushes_on(*day) for day in days] == [0, 1, 1, 2, 2]


def test_downtime_across_both_reminders_gives_one(credit_id, count_pushes_on):
    assert [count_pushes_on(6, 25), count_pushes_on(6, 26)] == [1, 1]


def test_expired_credit_gets_no_reminder(credit_id, count_pushes_on):
    assert count_pushes_on(7, 1) == 0


def test_reminder_names_the_balance_of_a_partly_used_credit(traveler, credit_id, count_pushes_on):
    traveler.update_record("travelCredits", credit_id, usedAmount="20.50")

    count_pushes_on(5, 31)

    [notice] = traveler.list_records("notices")
    assert (notice["title"], notice["body"]) == (
        "$29.50 of credit expires soon",
        "Use your Delta credit by Jun 30.",
    )


@pytest.mark.parametrize(
    "fields", [{"usedAmount": "50"}, {"deletedAt": "2027-04-01T12:00:00Z"}, {"expiresOn": None}]
)
def test_used_deleted_or_undated_credit_gets_no_reminder(
    traveler, credit_id, count_pushes_on, fields
):
    traveler.update_record("travelCredits", credit_id, **fields)

    assert count_pushes_on(5, 31) == 0


def test_using_more_than_the_credit_is_refused(traveler, credit_id):
    response = traveler.send_mutation("travelCredits", "update", credit_id, {"usedAmount": "50.01"})

    assert (response.status_code, response.json()["code"]) == (422, "amount_too_large")


def test_another_traveler_cannot_change_the_credit(create_traveler, credit_id):
    response = create_traveler().send_mutation("travelCredits", "update", credit_id, {"code": "X"})

    assert response.status_code == 404
