from datetime import date
from decimal import Decimal

import pytest

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateReference

SENT_ON = date(2027, 9, 1)
FRENCH = "Merci pour votre réservation. "


def create_document(text, is_sent_date=True):
    return Document("", "", text, DateReference(SENT_ON, is_sent_date))


@pytest.mark.parametrize(
    "text",
    [
        "2027-10-13",
        "13OCT27",
        "Wed, 13OCT",
        "13-Oct-2027",
        "October 13th, 2027",
        "Oct 13 2027: Boston",
        "2027 Oct 13",
        "13 de out. de 2027",
        "13. Oktober 2027",
        "13.10.27",
        "10/13/2027",
        "13/10/2027",
        "WED\n13\nOCT",
        "Terminal 5 Oct 13, 2027",
    ],
)
def test_date_format_is_read(text):
    assert [(token.value, token.is_uncertain) for token in create_document(text).dates] == [
        (date(2027, 10, 13), False)
    ]


@pytest.mark.parametrize("text", ["31 Feb 2027", "Check out 12", "Gate 12 LIS", "open 24/7"])
def test_text_is_not_a_date(text):
    assert create_document(text).dates == []


def test_missing_year_is_the_next_occurrence_after_the_sent_date():
    assert create_document("5 January").dates[0].value == date(2028, 1, 5)


def test_missing_year_is_uncertain_without_a_sent_date_or_a_weekday():
    assert create_document("5 January", is_sent_date=False).dates[0].is_uncertain


def test_numeric_date_with_two_readings_is_uncertain():
    assert create_document("10/11/2027").dates[0].is_uncertain


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mon 10/11/2027", date(2027, 10, 11)),
        ("Wed 10/11/2027", date(2027, 11, 10)),
        ("10/11/2027 to 10/15/2027", date(2027, 10, 11)),
        (f"{FRENCH}10/11/2027", date(2027, 11, 10)),
    ],
)
def test_context_decides_the_order_of_a_numeric_date(text, expected):
    token = create_document(text).dates[0]

    assert (token.value, token.is_uncertain) == (expected, False)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("11:10 AM → 1:45 PM", ["11:10", "13:45"]),
        ("12:05 a.m.", ["00:05"]),
        ("12 noon", ["12:00"]),
        ("7:00 - 9:00 PM", ["19:00", "21:00"]),
        ("18h05", ["18:05"]),
        ("19.30 Uhr", ["19:30"]),
        ("10NOV 1905", ["19:05"]),
        ("559P", ["17:59"]),
        ("25:99", []),
        ("2h 15m", []),
        ("EUR 19.30", []),
        ("Bruxelles-Midi", []),
    ],
)
def test_time_format_is_read(text, expected):
    assert [f"{token.value:%H:%M}" for token in create_document(text).times] == expected


@pytest.mark.parametrize(
    ("text", "amount", "currency"),
    [
        ("1.721,49 EUR", "1721.49", "EUR"),
        ("3 132 SEK", "3132", "SEK"),
        ("SEK 5,828", "5828", "SEK"),
        ("R$ 713,94", "713.94", "BRL"),
        ("AU$700.00", "700.00", "AUD"),
        ("$239.20 CAD", "239.20", "CAD"),
        ("CHF 1'240.50", "1240.50", "CHF"),
        ("₹1,23,450.00", "123450.00", "INR"),
        ("KWD 120.500", "120.500", "KWD"),
        ("$\t389.96", "389.96", "$"),
    ],
)
def test_price_format_is_read(text, amount, currency):
    assert [(token.amount, token.currency) for token in create_document(text).prices] == [
        (Decimal(amount), currency)
    ]
