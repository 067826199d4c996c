import pytest

from tests.support.mail import build_message
from waylark.features.email_import import tasks
from waylark.features.email_parsing.result import ParsedEmail


@pytest.fixture
def address(traveler):
    return traveler.account["forwardingAddress"]


@pytest.fixture
def message(traveler, address):
    return build_message(traveler.email, address)


@pytest.fixture
def import_result(traveler, run_tasks, monkeypatch):
    """Import a given parser result, and return the inbox entry."""

    def run_import(*plans, importer=traveler, **fields):
        parsed_email = ParsedEmail(parse_status="parsed", plans=plans, **fields)
        monkeypatch.setattr(tasks, "parse_pasted_text", lambda *_: parsed_email)
        email = importer.send_request("POST", "/imports", json={"text": "A booking"}).json()
        run_tasks()
        return importer.get_record("inboundEmails", email["id"])

    return run_import
