"""An assistant saves a trip with the MCP SDK's own client, over HTTP, to a real API process."""

import asyncio
from contextlib import asynccontextmanager

import httpx2
import pytest
from mcp import Client, MCPError
from mcp.client.streamable_http import streamable_http_client

from dev.stack import run_temporary_stack
from tests.support.assistant import Assistant
from tests.support.live_api import sign_up_traveler
from tests.support.traveler import FLIGHT_FIELDS, PLAN_DEFAULTS, TRIP_DEFAULTS


@pytest.fixture(scope="module")
def stack():
    with run_temporary_stack(["api"]) as running_stack:
        yield running_stack


@pytest.fixture
def traveler(stack_client):
    traveler = sign_up_traveler(stack_client)
    body = {"productId": "pro_yearly"}
    receipt = traveler.send_request("POST", "/dev/billing/purchase", json=body).json()
    traveler.send_request("POST", "/subscription/receipt", json=receipt).raise_for_status()
    return traveler


@pytest.fixture
def token(traveler):
    return traveler.send_request("POST", "/assistant-tokens", json={"label": "Claude"}).json()


@asynccontextmanager
async def connect_client(token):
    headers = {"Authorization": f"Bearer {token['secret']}"}
    async with (
        httpx2.AsyncClient(headers=headers, timeout=30) as http_client,
        Client(streamable_http_client(token["serverUrl"], http_client=http_client)) as client,
    ):
        yield client


async def call_tool(token, tool_name, **arguments):
    async with connect_client(token) as client:
        return await client.call_tool(tool_name, arguments)


async def list_tools(token):
    async with connect_client(token) as client:
        return (await client.list_tools()).tools


def test_assistant_creates_a_trip(traveler, token):
    result = asyncio.run(
        call_tool(token, "create_trip", trip=TRIP_DEFAULTS, plans=[FLIGHT_FIELDS, PLAN_DEFAULTS])
    )

    assert not result.is_error
    records = traveler.pull_changes()
    [trip] = records["trips"]
    assert (trip["id"], trip["source"]) == (result.structured_content["id"], "assistant")
    assert [plan["source"] for plan in records["plans"]] == ["assistant"] * 2


def test_assistant_reads_and_corrects_its_trip(traveler, token):
    arguments = {"trip": TRIP_DEFAULTS, "plans": [PLAN_DEFAULTS | {"startTime": "10:00"}]}
    asyncio.run(call_tool(token, "create_trip", **arguments))
    [summary] = asyncio.run(call_tool(token, "list_trips")).structured_content["trips"]
    trip = asyncio.run(call_tool(token, "get_trip", tripId=summary["id"])).structured_content
    plan_id = trip["plans"][0]["id"]

    asyncio.run(call_tool(token, "update_plan", planId=plan_id, changes={"startTime": "11:30"}))

    assert traveler.get_record("plans", plan_id)["startTime"] == "11:30"


def test_tools_are_described_and_none_deletes(token):
    tools = asyncio.run(list_tools(token))

    assert {tool.name for tool in tools} == {
        "create_trip",
        "add_plans",
        "update_trip",
        "update_plan",
        "list_trips",
        "get_trip",
    }
    assert all(tool.description and tool.output_schema for tool in tools)


def test_revoked_token_is_refused_on_an_open_connection(traveler, token):
    async def create_trip_after_revocation():
        async with connect_client(token) as client:
            await client.call_tool("list_trips", {})
            traveler.send_request("DELETE", f"/assistant-tokens/{token['id']}")
            with pytest.raises(MCPError):
                await client.call_tool("create_trip", {"trip": TRIP_DEFAULTS})

    asyncio.run(create_trip_after_revocation())

    assert traveler.list_records("trips") == []


def test_revoked_token_returns_401(traveler):
    """The SDK's client hides the status, so this sends plain JSON-RPC."""
    assistant = Assistant(traveler)
    assert assistant.send_request("tools/list").status_code == 200

    traveler.send_request("DELETE", f"/assistant-tokens/{assistant.token_id}")

    assert assistant.send_request("tools/list").status_code == 401
