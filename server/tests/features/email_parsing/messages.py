"""Builds the messages that the parser's tests read."""

import html
import tomllib
from datetime import UTC, datetime
from email.message import EmailMessage
from email.utils import format_datetime
from pathlib import Path

from waylark.features.email_parsing.pipeline import parse_email

SENT_AT = datetime(2027, 9, 1, 12, tzinfo=UTC)
RECEIVED_AT = datetime(2027, 9, 2, 8, tzinfo=UTC)
SAMPLES_DIRECTORY = Path(__file__).parent / "samples"
# In a sample's body, these separate the cells of a row and the lines of a cell.
CELL_SEPARATOR = " | "
LINE_SEPARATOR = " ¦ "

FLIGHT_TEXT = """Booking reference: K7Q2PL
Flight TP 218, Wed 13 Oct 2027
Boston (BOS) 18:30
Lisbon (LIS) 06:00
Total: USD 1,284.40"""
FLIGHT_SUMMARY = "flight 2027-10-13 18:30 2027-10-14 06:00 K7Q2PL TP218 BOS LIS 1284.40 USD"


def load_samples():
    return {
        f"{path.stem}.{name}": sample
        for path in sorted(SAMPLES_DIRECTORY.glob("*.toml"))
        for name, sample in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def render_table(body):
    def render_row(row):
        cells = html.escape(row).replace(LINE_SEPARATOR, "<br>").split(CELL_SEPARATOR)
        return "<tr>" + "".join(f"<td>{cell}</td>" for cell in cells) + "</tr>"

    return "<table>" + "\n".join(map(render_row, body.splitlines())) + "</table>"


def render_blocks(body):
    """Render each cell as its own block, as a responsive template does."""
    lines = body.replace(CELL_SEPARATOR, "\n").replace(LINE_SEPARATOR, "\n").splitlines()
    return "\n".join(f"<div>{html.escape(line)}</div>" for line in lines)


def render_plain_text(body):
    """Render the table as a mail client does for the text part of a forward."""
    return body.replace(CELL_SEPARATOR, " ").replace(LINE_SEPARATOR, "\n")


def create_message(
    body="",
    subtype="plain",
    subject="Your booking",
    sender="Reservations <reservations@provider.example>",
    sent_at=SENT_AT,
):
    message = EmailMessage()
    message["From"] = sender
    message["Subject"] = subject
    message["Date"] = format_datetime(sent_at)
    message.set_content(body, subtype=subtype)
    return message


def parse_message(message):
    return parse_email(message.as_bytes(), RECEIVED_AT)


def parse_body(body, **options):
    return parse_message(create_message(body, **options))


def summarize_plans(parsed_email):
    """Return each plan's schedule, code, route and price on one line."""
    summaries = []
    for plan in parsed_email.plans:
        values = [
            plan.type,
            "cancelled" if plan.status == "cancelled" else None,
            plan.date,
            plan.start_time and f"{plan.start_time:%H:%M}",
            plan.end_date,
            plan.end_time and f"{plan.end_time:%H:%M}",
            plan.confirmation_code,
            plan.flight_number and f"{plan.carrier_code}{plan.flight_number}",
            plan.dep_airport,
            plan.arr_airport,
            plan.price_paid,
            plan.currency,
        ]
        summaries.append(" ".join(str(value) for value in values if value))
    return summaries
