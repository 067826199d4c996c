import pytest

from tests.support.parsed_plans import FIRST_DATE, SECOND_DATE, build_leg, build_stay, list_plans
from waylark.features.email_parsing.result import ParsedDocument


def test_missing_field_keeps_the_known_value(import_result, traveler):
    import_result(build_stay(room_type="Double"))

    import_result(build_stay(price_paid=None, end_date="2027-05-19"), is_change=True)

    [plan] = list_plans(traveler)
    assert (plan["roomType"], plan["pricePaid"]) == ("Double", "600.00")


@pytest.mark.parametrize(("room_type", "expected"), [("Double", "Twin"), ("Suite", "Suite")])
def test_correction_stays_unless_the_provider_changed_the_field(
    import_result, traveler, room_type, expected
):
    [plan_id] = import_result(build_stay(room_type="Double"), sent_at=FIRST_DATE)["planIds"]
    traveler.update_record("plans", plan_id, roomType="Twin")

    import_result(build_stay(room_type=room_type), is_change=True, sent_at=SECOND_DATE)

    assert list_plans(traveler)[0]["roomType"] == expected


def test_corrected_code_date_and_price_survive_a_second_forward(import_result, traveler):
    [plan_id] = import_result(build_stay())["planIds"]
    corrections = {"confirmationCode": "X1", "date": "2027-05-15", "pricePaid": "550.00"}
    traveler.update_record("plans", plan_id, **corrections)

    import_result(build_stay())

    [plan] = list_plans(traveler)
    assert corrections.items() <= plan.items()


def test_title_written_by_the_traveler_stays(import_result, traveler, trip_id):
    traveler.create_hotel(trip_id, title="Our place in Lisbon")

    import_result(build_stay())

    assert [plan["title"] for plan in list_plans(traveler)] == ["Our place in Lisbon"]


def test_older_message_does_not_add_the_seat_of_a_replaced_flight(import_result, traveler):
    import_result(build_leg("BOS-LAX", 15, 200), is_change=True, sent_at=SECOND_DATE)

    import_result(build_leg("BOS-LAX", 13, 100, seat="14A", fare_class="Main"), sent_at=FIRST_DATE)

    [plan] = list_plans(traveler)
    assert (plan.get("seat"), plan["fareClass"]) == (None, "Main")


@pytest.mark.parametrize(("stated", "expected"), [("750", "750.00"), ("40", "600.00")])
def test_changed_stay_takes_a_restated_total_but_not_a_fee(
    import_result, traveler, stated, expected
):
    import_result(build_stay())

    import_result(build_stay(price_paid=stated), is_change=True)

    [plan] = list_plans(traveler)
    assert (plan["pricePaid"], plan["reviewFields"]) == (expected, ["pricePaid"])


def test_moved_start_without_an_end_keeps_the_duration(import_result, traveler):
    import_result(build_stay())

    import_result(build_stay(date="2027-05-21", end_date=None), is_change=True)

    [plan] = list_plans(traveler)
    assert (plan["endDate"], plan["reviewFields"]) == ("2027-05-25", ["endDate"])


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"traveler_count": 500}, ["travelerCount"]),
        ({"address": "Rua\x00"}, ["address"]),
        ({"end_date": "2027-05-01"}, ["endDate", "endTime"]),
        ({"currency": "ZZZ"}, ["currency", "pricePaid"]),
        ({"timezone": "Mars/Olympus"}, ["timezone"]),
        ({"free_cancel_until": "1970-01-01T00:00"}, ["freeCancelUntil"]),
    ],
)
def test_invalid_value_is_dropped_and_flagged(import_result, traveler, fields, expected):
    email = import_result(build_stay(end_time="11:00", **fields))

    assert email["parseStatus"] == "partial"
    assert list_plans(traveler)[0]["reviewFields"] == expected


def test_confirmed_details_stay_confirmed_after_a_second_forward(import_result, traveler):
    uncertain_stay = build_stay(review_fields=["date", "pricePaid"])
    [plan_id] = import_result(uncertain_stay)["planIds"]
    traveler.update_record("plans", plan_id, reviewFields=[])

    import_result(uncertain_stay)

    assert list_plans(traveler)[0]["needsReview"] is False


def test_certain_value_clears_an_earlier_doubt(import_result, traveler):
    import_result(build_stay(review_fields=["date"]), sent_at=FIRST_DATE)

    import_result(build_stay(), sent_at=SECOND_DATE)

    assert list_plans(traveler)[0]["needsReview"] is False


def test_uncertain_price_is_flagged_on_the_leg_that_holds_it(import_result, traveler):
    import_result(
        build_leg("BOS-LAX", 13, 100, price_paid="300", currency="USD", review_fields=["currency"])
    )

    assert list_plans(traveler)[0]["reviewFields"] == ["currency"]


def test_oversized_document_is_named_and_the_plan_is_saved(import_result, traveler):
    content = b"x" * (10 * 1024 * 1024 + 1)
    document = ParsedDocument(file_name="scan.pdf", mime_type="application/pdf", content=content)

    email = import_result(build_stay(), documents=[document])

    assert (email["skippedFileNames"], len(email["planIds"])) == (["scan.pdf"], 1)
    assert traveler.list_records("attachments") == []
