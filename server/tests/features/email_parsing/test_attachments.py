import io
import json
import zipfile

from tests.features.email_parsing.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    create_message,
    parse_message,
    summarize_plans,
)


def create_pdf(text_runs):
    """Return a one-page PDF that draws each (x, y, text) in the order given."""
    stream = "\n".join(f"BT /F1 10 Tf {x} {y} Td ({text}) Tj ET" for x, y, text in text_runs)
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources"
        " << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>",
        f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream",
    ]
    body = "".join(f"{number} 0 obj\n{item}\nendobj\n" for number, item in enumerate(objects, 1))
    return f"%PDF-1.4\n{body}trailer\n<< /Root 1 0 R >>\n%%EOF".encode()


def create_wallet_pass(content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr("pass.json", json.dumps(content))
    return buffer.getvalue()


def create_calendar(*properties):
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", "BEGIN:VEVENT", *properties]
    return "\r\n".join([*lines, "END:VEVENT", "END:VCALENDAR", ""]).encode()


def parse_attachment(content, file_name, body="Your documents are attached."):
    message = create_message(body)
    message.add_attachment(content, "application", "octet-stream", filename=file_name)
    return parse_message(message)


def test_pdf_is_read_by_position_and_not_in_drawing_order():
    labels = [(50, 700, "Booking reference:"), (50, 680, "Flight"), (50, 660, "Departure")]
    labels += [(50, 640, "Arrival"), (50, 620, "Total")]
    values = [(200, 620, "USD 1,284.40"), (200, 640, "Lisbon 06:00"), (200, 700, "K7Q2PL")]
    values += [(200, 660, "Boston 18:30"), (200, 680, "TP 218, 13 Oct 2027")]

    parsed_email = parse_attachment(create_pdf(labels + values), "ticket.pdf")

    assert summarize_plans(parsed_email) == [FLIGHT_SUMMARY]


def test_code_in_the_body_completes_an_itinerary_in_a_pdf():
    pdf = create_pdf([(50, 700, "Flight TP 218 13 Oct 2027 Boston 18:30 Lisbon 06:00")])

    parsed_email = parse_attachment(pdf, "ticket.pdf", body="Booking reference: K7Q2PL")

    assert parsed_email.plans[0].confirmation_code == "K7Q2PL"


def test_damaged_pdf_is_kept_and_the_body_is_read():
    parsed_email = parse_attachment(b"%PDF-damaged", "ticket.pdf", body=FLIGHT_TEXT)

    assert summarize_plans(parsed_email) == [FLIGHT_SUMMARY]
    assert [(file.mime_type, file.content) for file in parsed_email.documents] == [
        ("application/pdf", b"%PDF-damaged")
    ]


def test_document_name_has_no_directory():
    parsed_email = parse_attachment(b"%PDF", "../../Billet été.pdf", body=FLIGHT_TEXT)

    assert parsed_email.documents[0].file_name == "Billet été.pdf"


def test_calendar_flight_in_utc_gets_local_times():
    calendar = create_calendar(
        "SUMMARY:Flight TP 218 Boston (BOS) to Lisbon (LIS)",
        "DTSTART:20271013T223000Z",
        "DTEND:20271014T050000Z",
        "DESCRIPTION:Booking reference: K7Q2PL\\nTotal: USD 1284.40",
    )

    assert summarize_plans(parse_attachment(calendar, "flight.ics")) == [FLIGHT_SUMMARY]


def test_calendar_stay_with_whole_days_has_no_times():
    calendar = create_calendar(
        "SUMMARY:Hotel Miramar",
        "DTSTART;VALUE=DATE:20271014",
        "DTEND;VALUE=DATE:20271019",
        "DESCRIPTION:Booking number: 48291736",
    )

    parsed_email = parse_attachment(calendar, "stay.ics")

    assert summarize_plans(parsed_email) == ["hotel 2027-10-14 2027-10-19 48291736"]


def test_calendar_table_keeps_the_time_of_its_own_zone():
    calendar = create_calendar(
        "SUMMARY:Dinner at Osteria Lume",
        "DTSTART;TZID=Europe/Rome:20271105T200000",
        "DESCRIPTION:Table for 2",
    )

    assert summarize_plans(parse_attachment(calendar, "table.ics")) == [
        "restaurant 2027-11-05 20:00"
    ]


def test_meeting_invitation_is_not_a_booking():
    calendar = create_calendar("SUMMARY:Quarterly review", "DTSTART:20271105T090000")

    assert parse_attachment(calendar, "invite.ics").plans == []


def test_boarding_pass_gives_its_flight():
    fields = {
        "transitType": "PKTransitTypeAir",
        "headerFields": [{"key": "flight", "label": "FLIGHT", "value": "TP218"}],
        "primaryFields": [
            {"key": "origin", "label": "Boston", "value": "BOS"},
            {"key": "destination", "label": "Lisbon", "value": "LIS"},
        ],
        "auxiliaryFields": [
            {"key": "boarding", "label": "BOARDING", "value": "17:45"},
            {"key": "departs", "label": "DEPARTS", "value": "2027-10-13T18:30-04:00"},
        ],
    }
    barcode = {"message": "M1WHITLOCK/DANA       EK7Q2PL BOSLISTP 0218 286Y024A0031 100"}
    wallet_pass = create_wallet_pass({"boardingPass": fields, "barcode": barcode})

    parsed_email = parse_attachment(wallet_pass, "boarding.pkpass")

    assert summarize_plans(parsed_email) == ["flight 2027-10-13 18:30 K7Q2PL TP218 BOS LIS"]


def test_loyalty_card_is_not_a_booking():
    wallet_pass = create_wallet_pass({"storeCard": {}, "relevantDate": "2027-10-13T18:30Z"})

    assert parse_attachment(wallet_pass, "card.pkpass").plans == []
