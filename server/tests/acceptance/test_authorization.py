"""Every route, mutation, MCP tool and socket event, for every relation to the owner's trip."""

from datetime import date
from types import SimpleNamespace
from typing import get_args
from uuid import uuid4

import pytest
from starlette.routing import Mount, Route

from dev.fakes.price_feed import PriceScript
from tests.support.assistant import Assistant
from tests.support.traveler import PLAN_DEFAULTS, TRIP_DEFAULTS, Traveler
from waylark.entrypoints.api import ROUTERS
from waylark.features.notices.service import create_notice
from waylark.features.sync.schemas import Change
from waylark.models.notices import NoticeKind
from waylark.models.users import Tier

# The owner acts last, so that what the owner deletes still exists for the other roles.
ROLES = ("no_session", "stranger", "removed", "companion", "owner")

OK = "ok"
PUBLIC = (OK, OK, OK, OK, OK)
OWN_ACCOUNT = (401, OK, OK, OK, OK)
MEMBERS = (401, 404, 404, OK, OK)
TRIP_OWNER = (401, 404, 404, 403, OK)
RECORD_OWNER = (401, 404, 404, 404, OK)
RECIPIENT_ONLY = (401, 404, 404, 404, 404)

DELETION = {"deletedAt": "2027-04-01T12:00:00Z"}
NEW_PASSWORD = "a new password"

# Route, JSON body, outcomes. A 422 counts as admitted: the request passed authorization, and
# only its invented code or receipt was refused.
ROUTES = [
    ("GET /health", None, PUBLIC),
    ("HEAD /health", None, PUBLIC),
    ("GET /ready", None, PUBLIC),
    ("GET /capabilities", None, PUBLIC),
    ("GET /openapi.json", None, PUBLIC),
    ("HEAD /openapi.json", None, PUBLIC),
    ("GET /calendar/{token}.ics", None, PUBLIC),
    ("HEAD /calendar/{token}.ics", None, PUBLIC),
    ("POST /auth/sign-up", {}, PUBLIC),
    ("POST /auth/sign-in", {}, PUBLIC),
    ("POST /auth/reset-code", {"email": "sam@example.com"}, PUBLIC),
    ("POST /auth/reset-password", {}, PUBLIC),
    ("POST /auth/nonce", None, PUBLIC),
    ("POST /auth/provider-sign-in", {}, PUBLIC),
    ("POST /auth/apple/callback", None, PUBLIC),
    ("POST /auth/sign-out", None, OWN_ACCOUNT),
    ("POST /auth/verification-code", None, OWN_ACCOUNT),
    ("POST /auth/verify-email", {"code": "000000"}, OWN_ACCOUNT),
    ("POST /auth/change-password", {"newPassword": NEW_PASSWORD}, OWN_ACCOUNT),
    ("PATCH /account", {"displayName": "Sam"}, OWN_ACCOUNT),
    ("GET /account/export", None, OWN_ACCOUNT),
    ("POST /account/delete", {}, OWN_ACCOUNT),
    ("POST /sync/pull", {"tripVersions": {}, "userVersion": 0}, OWN_ACCOUNT),
    ("POST /imports", {"text": "Hello"}, OWN_ACCOUNT),
    ("GET /imports/{email_id}/text", None, RECORD_OWNER),
    ("DELETE /imports/{email_id}", None, RECORD_OWNER),
    ("POST /forwarding/senders", {"email": "work@example.com"}, OWN_ACCOUNT),
    ("DELETE /forwarding/senders?email=work@example.com", None, OWN_ACCOUNT),
    ("POST /forwarding/address", None, OWN_ACCOUNT),
    ("GET /attachments/{attachment_id}/content", None, MEMBERS),
    ("GET /attachments/{private_attachment_id}/content", None, RECORD_OWNER),
    ("POST /trips/{trip_id}/invites", {"email": "friend@example.com"}, TRIP_OWNER),
    ("DELETE /trips/{trip_id}/invites/{invite_id}", None, TRIP_OWNER),
    ("DELETE /trips/{trip_id}/members/{member_id}", None, TRIP_OWNER),
    ("POST /invites/{invite_id}/accept", None, RECIPIENT_ONLY),
    ("POST /invites/{invite_id}/decline", None, RECIPIENT_ONLY),
    ("POST /calendar/regenerate", None, OWN_ACCOUNT),
    ("GET /assistant-tokens", None, OWN_ACCOUNT),
    ("POST /assistant-tokens", {"label": "Assistant"}, OWN_ACCOUNT),
    ("DELETE /assistant-tokens/{token_id}", None, RECORD_OWNER),
    ("PUT /live-activity/start-token", {"token": "ab12"}, OWN_ACCOUNT),
    ("PUT /live-activity/activity-token", {"token": "ab12"}, OWN_ACCOUNT),
    ("PUT /push/registration", {"pushId": "device"}, OWN_ACCOUNT),
    ("PUT /push/preferences", {"mutedCategories": []}, OWN_ACCOUNT),
    ("PUT /reminders/local", {"reminders": []}, OWN_ACCOUNT),
    ("POST /subscription/receipt", {}, OWN_ACCOUNT),
]
# Each of these has a test of its own below.
SPECIAL_ROUTES = {
    "POST /sync/mutations",
    "PUT /attachments/{attachment_id}",
    "POST /mcp",
    "/socket.io",
}

# Collection, record in the scenario, fields, outcomes.
MUTATIONS = [
    ("trips", "trip_id", {"name": "Porto"}, MEMBERS),
    ("trips", "trip_id", DELETION, TRIP_OWNER),
    ("plans", "plan_id", {"notes": "Bring cash"}, MEMBERS),
    ("plans", "plan_id", DELETION, MEMBERS),
    ("attachments", "attachment_id", {"kind": "other"}, MEMBERS),
    ("attachments", "attachment_id", {"isPrivate": True}, TRIP_OWNER),
    ("attachments", "private_attachment_id", DELETION, RECORD_OWNER),
    ("notices", "notice_id", DELETION, RECORD_OWNER),
    ("priceAlerts", "alert_id", {"status": "viewed"}, RECORD_OWNER),
    ("travelCredits", "credit_id", {"code": "A1"}, RECORD_OWNER),
    ("flightEvents", "event_id", {"readAt": None}, RECORD_OWNER),
]

# Tool, arguments, outcomes. The trip and the plan were created by the owner's assistant.
TOOLS = [
    ("list_trips", lambda _: {}, OWN_ACCOUNT),
    ("create_trip", lambda _: {"trip": TRIP_DEFAULTS | {"name": "Porto"}}, OWN_ACCOUNT),
    ("get_trip", lambda ids: {"tripId": ids["trip_id"]}, MEMBERS),
    ("add_plans", lambda ids: {"tripId": ids["trip_id"], "plans": [PLAN_DEFAULTS]}, MEMBERS),
    ("update_trip", lambda ids: {"tripId": ids["trip_id"], "changes": {"name": "A"}}, TRIP_OWNER),
    ("update_plan", lambda ids: {"planId": ids["plan_id"], "changes": {"seat": "1"}}, TRIP_OWNER),
]


@pytest.fixture
def scenario(create_traveler, add_companion, client, clock):
    owner = create_traveler(tier=Tier.PRO)
    assistant = Assistant(owner, can_read_trips=True)
    trip = assistant.call_tool("create_trip", trip=TRIP_DEFAULTS, plans=[PLAN_DEFAULTS])
    trip_id, plan_id = trip["id"], trip["plans"][0]["id"]
    devices = {
        "no_session": Traveler(client, clock, "", owner.account),
        "stranger": create_traveler(),
        "removed": add_companion(trip_id),
        "companion": add_companion(trip_id, tier=Tier.PRO),
        "owner": owner,
    }
    owner.send_request("DELETE", f"/trips/{trip_id}/members/{devices['removed'].id}")
    invite = owner.send_request(
        "POST", f"/trips/{trip_id}/invites", json={"email": "a@example.com"}
    )
    owner.send_request("POST", "/imports", json={"text": "Hello"})
    ids = {
        "trip_id": trip_id,
        "plan_id": plan_id,
        "attachment_id": owner.upload_attachment(plan_id),
        "private_attachment_id": owner.upload_attachment(plan_id, kind="visa"),
        "member_id": add_companion(trip_id).id,
        "invite_id": invite.json()["id"],
        "email_id": owner.list_records("inboundEmails")[0]["id"],
        "token_id": assistant.token_id,
        "token": owner.account["calendarUrl"].rpartition("/")[2].removesuffix(".ics"),
    }
    return SimpleNamespace(devices=devices, ids=ids, assistant=assistant)


@pytest.fixture
def private_record_ids(scenario, integrations, runtime, run_scans):
    """Give the owner a notice, a price alert, a travel credit and a flight event."""
    owner = scenario.devices["owner"]
    flight_id = owner.create_flight(scenario.ids["trip_id"], pricePaid="300", currency="USD")
    integrations.price_feed.set_script(flight_id, PriceScript(price="250"))
    message = {
        "flight": "DL2354",
        "date": "2027-05-13",
        "dep": {"iata": "BOS"},
        "arr": {"iata": "ORD"},
        "status": "cancelled",
    }
    integrations.flight_status_feed.add_message("DL2354", date(2027, 5, 13), "BOS", message)
    run_scans()
    with runtime.begin_transaction() as transaction:
        notice = create_notice(transaction, owner.id, NoticeKind.INVITE, title="A", body="B")
    credit = {"airlineName": "Delta", "amount": "50", "currency": "USD"}
    return {
        "notice_id": notice.id,
        "alert_id": owner.list_records("priceAlerts")[0]["id"],
        "credit_id": owner.create_record("travelCredits", credit),
        "event_id": owner.list_records("flightEvents")[0]["id"],
    }


def classify_response(response):
    assert not response.is_server_error
    return response.status_code if response.status_code in (401, 403, 404, 405) else OK


def get_outcomes(scenario, send_request):
    return tuple(classify_response(send_request(scenario.devices[role])) for role in ROLES)


@pytest.mark.parametrize(("route", "body", "expected"), ROUTES, ids=[row[0] for row in ROUTES])
def test_route(scenario, route, body, expected):
    method, path = route.format(**scenario.ids).split()

    outcomes = get_outcomes(
        scenario,
        lambda device: device.send_request(method, path, json=body, follow_redirects=False),
    )

    assert outcomes == expected


def test_upload(scenario):
    plan_id = scenario.ids["plan_id"]

    assert get_outcomes(scenario, lambda device: device.send_upload(uuid4(), plan_id)) == MEMBERS


def test_plan_creation(scenario):
    fields = PLAN_DEFAULTS | {"tripId": scenario.ids["trip_id"]}

    outcomes = get_outcomes(
        scenario, lambda device: device.send_mutation("plans", "create", uuid4(), fields)
    )

    assert outcomes == MEMBERS


@pytest.mark.parametrize(("collection", "id_name", "fields", "expected"), MUTATIONS)
def test_mutation(scenario, private_record_ids, collection, id_name, fields, expected):
    record_id = (scenario.ids | private_record_ids)[id_name]

    outcomes = get_outcomes(
        scenario, lambda device: device.send_mutation(collection, "update", record_id, fields)
    )

    assert outcomes == expected


def call_tool_as(role, scenario, tool_name, arguments):
    if role == "no_session":
        return scenario.devices[role].send_request("POST", "/mcp", json={}).status_code
    assistant = (
        scenario.assistant
        if role == "owner"
        else Assistant(scenario.devices[role], can_read_trips=True)
    )
    result = assistant.send_tool_call(tool_name, **arguments)
    if not result.get("isError"):
        return OK
    return 404 if "not found" in result["content"][0]["text"] else 403


@pytest.mark.parametrize(("tool_name", "build_arguments", "expected"), TOOLS)
def test_tool(scenario, tool_name, build_arguments, expected):
    arguments = build_arguments(scenario.ids)

    assert tuple(call_tool_as(role, scenario, tool_name, arguments) for role in ROLES) == expected


@pytest.mark.parametrize("route", ["POST /sync/pull", "GET /account/export"])
def test_only_members_read_the_trip(scenario, route):
    body = {"tripVersions": {scenario.ids["trip_id"]: 0}, "userVersion": 0}

    readers = [
        role
        for role, device in scenario.devices.items()
        if PLAN_DEFAULTS["title"] in device.send_request(*route.split(), json=body).text
    ]

    assert readers == ["companion", "owner"]


def test_only_members_are_sent_the_changed_event(scenario, runtime):
    runtime.change_publisher.user_ids.clear()

    scenario.devices["owner"].update_record("plans", scenario.ids["plan_id"], seat="1")

    notified_ids = runtime.change_publisher.user_ids
    roles = [role for role in ROLES[1:] if scenario.devices[role].id in notified_ids]
    assert roles == ["companion", "owner"]


def test_table_lists_every_route(client):
    routes = [route for router in ROUTERS for route in router.routes]
    routes += [route for route in client.app.routes if type(route) is Route]
    actual = {f"{method} {route.path}" for route in routes for method in route.methods}
    actual |= {route.path for route in client.app.routes if isinstance(route, Mount)}

    listed = {route.partition("?")[0] for route, _, _ in ROUTES} | SPECIAL_ROUTES
    assert actual - listed == set()


def test_table_lists_every_mutable_collection():
    actual = {
        get_args(change.model_fields["collection"].annotation)[0] for change in get_args(Change)
    }

    assert actual == {row[0] for row in MUTATIONS}


def test_table_lists_every_tool(traveler):
    tools = Assistant(traveler).send_request("tools/list").json()["result"]["tools"]

    assert {tool["name"] for tool in tools} == {row[0] for row in TOOLS}
