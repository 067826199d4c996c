from waylark.features.assistants.tokens import create_token
from waylark.models.users import User


def export_account(traveler):
    return traveler.send_request("GET", "/account/export")


def test_export_holds_the_account_and_its_records(traveler, trip_id):
    plan_id = traveler.create_hotel(trip_id, pricePaid="200", currency="EUR")
    traveler.upload_attachment(plan_id)

    export = export_account(traveler).json()

    assert export["account"]["email"] == traveler.email
    assert [trip["name"] for trip in export["trips"]] == ["Lisbon"]
    assert [plan["pricePaid"] for plan in export["plans"]] == ["200.00"]
    assert [item["fileName"] for item in export["attachments"]] == ["ticket.pdf"]
    assert len(export["sessions"]) == 1


def test_export_holds_no_credential(runtime, sign_up):
    traveler = sign_up()
    push_id = traveler.register_device()
    with runtime.begin_transaction() as transaction:
        user = transaction.session.get(User, traveler.id)
        token, _ = create_token(transaction, user.id, "Laptop", can_read_trips=True)

    export_text = export_account(traveler).text

    assert token.label in export_text
    for credential in (user.password_hash, user.calendar_token, token.token_hash, push_id):
        assert credential not in export_text


def test_export_omits_a_companions_private_file(traveler, trip_id, add_companion):
    add_companion(trip_id).upload_attachment(traveler.create_plan(trip_id), kind="visa")

    assert export_account(traveler).json()["attachments"] == []
