import pytest

from tests.support.parsed_plans import build_leg, build_stay

STAY_TITLE = build_stay().title


def build_round_trip(outbound_day, return_day, **fields):
    return [
        build_leg("BOS-LIS", outbound_day, 1, **fields),
        build_leg("LIS-BOS", return_day, 2, **fields),
    ]


def list_notices(traveler):
    return [(notice["title"], notice["body"]) for notice in traveler.list_records("notices")]


@pytest.fixture(autouse=True)
def import_trip(import_result):
    import_result(*build_round_trip(13, 18))
    import_result(build_stay())


@pytest.mark.parametrize("days", [(20, 25), (13, 16)], ids=["a week later", "an earlier return"])
def test_moved_flights_name_the_stay_on_the_old_dates(import_result, traveler, days):
    import_result(*build_round_trip(*days), is_change=True)

    assert list_notices(traveler) == [
        ("Your flight dates changed", f"Check your plans for the old dates: {STAY_TITLE}.")
    ]


def test_cancelled_flights_name_the_stay_that_is_still_planned(import_result, traveler):
    import_result(*build_round_trip(13, 18, status="cancelled"))

    assert list_notices(traveler) == [
        ("Your flight is cancelled", f"Check your plans for those dates: {STAY_TITLE}.")
    ]


def test_flights_that_still_enclose_the_stay_give_no_notice(import_result, traveler):
    import_result(*build_round_trip(12, 18), is_change=True)

    assert list_notices(traveler) == []


def test_cancelled_return_alone_gives_no_notice(import_result, traveler):
    import_result(build_leg("LIS-BOS", 18, 2, status="cancelled"))

    assert list_notices(traveler) == []
