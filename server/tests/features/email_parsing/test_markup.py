import json

from tests.features.email_parsing.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    parse_body,
    render_blocks,
    summarize_plans,
)

FLIGHT = {
    "@type": "Flight",
    "flightNumber": "0218",
    "airline": {"iataCode": "TP"},
    "departureAirport": {"iataCode": "BOS"},
    "arrivalAirport": {"iataCode": "LIS"},
    "departureTime": "2027-10-13T18:30:00-04:00",
    "arrivalTime": "2027-10-14T06:00:00+01:00",
}


def create_flight_reservation(**flight_properties):
    return {
        "@type": "FlightReservation",
        "reservationNumber": "K7Q2PL",
        "totalPrice": "1284.40",
        "priceCurrency": "USD",
        "reservationFor": FLIGHT | flight_properties,
    }


def parse_markup(markup, text=""):
    script = f'<script type="application/ld+json">{json.dumps(markup)}</script>'
    return parse_body(script + render_blocks(text), subtype="html")


def test_json_ld_alone_gives_a_flight():
    assert summarize_plans(parse_markup(create_flight_reservation())) == [FLIGHT_SUMMARY]


def test_wrong_utc_offset_does_not_move_the_time():
    markup = create_flight_reservation(departureTime="2027-10-13T18:30:00+09:00")

    assert summarize_plans(parse_markup(markup)) == [FLIGHT_SUMMARY]


def test_printed_time_replaces_a_time_in_utc():
    markup = create_flight_reservation(departureTime="2027-10-13T22:30:00Z")

    assert summarize_plans(parse_markup(markup, FLIGHT_TEXT)) == [FLIGHT_SUMMARY]


def test_time_in_utc_without_a_printed_one_is_flagged():
    markup = create_flight_reservation(departureTime="2027-10-13T18:30:00Z")

    assert parse_markup(markup).plans[0].review_fields == ["startTime"]


def test_printed_text_completes_markup_without_a_departure_time():
    markup = create_flight_reservation(departureTime="13OCT")

    assert summarize_plans(parse_markup(markup, FLIGHT_TEXT)) == [FLIGHT_SUMMARY]


def test_reservation_repeated_for_each_passenger_sets_the_traveler_count():
    parsed_email = parse_markup([create_flight_reservation()] * 3)

    assert [plan.traveler_count for plan in parsed_email.plans] == [3]


def test_invalid_json_ld_leaves_the_text_readable():
    html = '<script type="application/ld+json">{"@type": </script>' + render_blocks(FLIGHT_TEXT)

    assert summarize_plans(parse_body(html, subtype="html")) == [FLIGHT_SUMMARY]


def test_train_and_car_reservations_give_their_places():
    train = {
        "departureStation": {"name": "Roma Termini"},
        "arrivalStation": {"name": "Napoli Centrale"},
        "departureTime": "2027-11-08T10:10",
    }
    markup = [
        {"@type": "TrainReservation", "reservationFor": train},
        {
            "@type": "RentalCarReservation",
            "pickupTime": "2027-11-08T13:00",
            "pickupLocation": {"name": "Naples Airport"},
        },
    ]

    train_plan, car_plan = parse_markup({"@graph": markup}).plans

    assert (train_plan.arr_station, car_plan.pickup_location) == (
        "Napoli Centrale",
        "Naples Airport",
    )


def test_microdata_gives_a_cancelled_stay():
    html = """<div itemscope itemtype="https://schema.org/LodgingReservation">
      <meta itemprop="reservationNumber" content="48291736">
      <link itemprop="reservationStatus" href="https://schema.org/ReservationCancelled">
      <div itemprop="reservationFor" itemscope><span itemprop="name">Casa Azul</span></div>
      <meta itemprop="checkinDate" content="2027-10-14T00:00:00">
      <meta itemprop="checkoutDate" content="2027-10-19"></div>"""

    parsed_email = parse_body(html, subtype="html")

    assert summarize_plans(parsed_email) == ["hotel cancelled 2027-10-14 2027-10-19 48291736"]


def test_order_markup_is_not_a_booking():
    assert parse_markup({"@type": "Order", "orderNumber": "70021884"}).plans == []


def test_hidden_and_struck_out_text_is_ignored():
    html = render_blocks(FLIGHT_TEXT).replace("18:30", "<s>17:05</s> 18:30")

    parsed_email = parse_body(
        f'<p style="display: none">Total: USD 9,000</p>{html}', subtype="html"
    )

    assert summarize_plans(parsed_email) == [FLIGHT_SUMMARY]


def test_adjacent_inline_elements_are_separate_values():
    html = render_blocks(FLIGHT_TEXT).replace("Lisbon (LIS) 06:00", "<b>Lisbon</b><b>06:00</b>")

    assert summarize_plans(parse_body(html, subtype="html")) == [FLIGHT_SUMMARY]


def test_hidden_style_is_recognized_in_any_case():
    html = '<p style="DISPLAY : None">Total: USD 9,000</p>' + FLIGHT_TEXT.replace("\n", "<br>")

    assert summarize_plans(parse_body(html, subtype="html")) == [FLIGHT_SUMMARY]
