import pytest
from sqlmodel import Session, delete, select

from tests.support.mail import build_message
from waylark.features.email_parsing.result import CancelledCode, ParsedPlan
from waylark.models.inbound_emails import InboundEmail, StoredMessage
from waylark.models.provider_states import ProviderCancellation, ProviderState
from waylark.models.users import User

MUSEUM = ParsedPlan(type="activity", title="Museum", date="2027-05-14", timezone="Europe/Lisbon")


def count_rows(engine, table):
    with Session(engine) as session:
        return len(session.exec(select(table)).all())


def test_failures_share_one_notice_and_one_push(
    send_message, traveler, address, run_tasks, integrations
):
    push_id = traveler.register_device()

    for _ in range(3):
        send_message(build_message(traveler.email, address))
    run_tasks()

    [notice] = traveler.list_records("notices")
    assert (notice["kind"], notice["occurrenceCount"]) == ("import_failed", 3)
    assert len(integrations.push_sender.list_pushes(push_id)) == 1


def test_text_of_a_failed_email_is_private(
    send_message, traveler, address, run_tasks, pro_traveler
):
    send_message(build_message(traveler.email, address, text="Lunch on Friday?"))
    run_tasks()
    path = f"/imports/{traveler.list_records('inboundEmails')[0]['id']}/text"

    assert "Lunch on Friday?" in traveler.send_request("GET", path).json()["text"]
    assert pro_traveler.send_request("GET", path).status_code == 404


def test_deleting_an_email_keeps_its_plans(import_result, traveler, engine):
    email = import_result(MUSEUM)

    traveler.send_request("DELETE", f"/imports/{email['id']}")

    changes = traveler.pull_changes()
    assert (len(changes["inboundEmails"]), len(changes["plans"])) == (0, 1)
    assert count_rows(engine, StoredMessage) == 0


def test_another_user_cannot_delete_an_email(import_result, pro_traveler):
    email = import_result(MUSEUM)

    assert pro_traveler.send_request("DELETE", f"/imports/{email['id']}").status_code == 404


@pytest.mark.parametrize("text", ["  ", "x" * 100_001], ids=["blank", "too long"])
def test_invalid_pasted_text_is_refused(traveler, text):
    assert traveler.send_request("POST", "/imports", json={"text": text}).status_code == 422


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 0)])
def test_mail_is_purged_after_30_days(
    send_message, message, run_tasks, run_scans, clock, engine, day_count, expected_count
):
    send_message(message)
    run_tasks()

    clock.advance_time(days=day_count)
    run_scans()

    assert count_rows(engine, StoredMessage) == expected_count


def test_all_mail_data_is_deleted_with_the_user(import_result, engine):
    import_result(MUSEUM, cancelled_codes=[CancelledCode(confirmation_code="K7Q2PL")])

    with engine.begin() as connection:
        connection.execute(delete(User))

    tables = (InboundEmail, StoredMessage, ProviderState, ProviderCancellation)
    assert [count_rows(engine, table) for table in tables] == [0, 0, 0, 0]
