import asyncio
from uuid import uuid4

import httpx2

from dev.stack import run_temporary_stack
from tests.support.live_api import run_production_api, sign_up_traveler
from tests.support.traveler import PLAN_DEFAULTS, Traveler

CLIENT_COUNT = 500
ACCOUNT_COUNT = 50
ROUND_COUNT = 3
STALL_TIMEOUT_SECONDS = 30


async def run_client(api_url, ssl_context, traveler, trip_id):
    """Edit and pull on a connection of its own. A stall raises a timeout."""
    async with httpx2.AsyncClient(
        base_url=api_url, timeout=STALL_TIMEOUT_SECONDS, verify=ssl_context
    ) as client:
        device = Traveler(client, traveler.clock, traveler.token, traveler.account)
        responses = []
        for _ in range(ROUND_COUNT):
            fields = PLAN_DEFAULTS | {"tripId": trip_id}
            responses.append(await device.send_mutation("plans", "create", uuid4(), fields))
            responses.append(await device.send_pull())
        return [response.status_code for response in responses]


async def run_clients(api_url, accounts):
    ssl_context = httpx2.create_ssl_context()
    clients = [
        run_client(api_url, ssl_context, *accounts[index % ACCOUNT_COUNT])
        for index in range(CLIENT_COUNT)
    ]
    return await asyncio.gather(*clients)


def test_500_clients_on_two_workers_get_no_error_and_no_stall():
    with (
        run_temporary_stack(process_names=[]) as stack,
        run_production_api(stack, worker_count=2),
        httpx2.Client(base_url=stack.api_url) as client,
    ):
        travelers = [sign_up_traveler(client) for _ in range(ACCOUNT_COUNT)]
        accounts = [(traveler, traveler.create_trip()) for traveler in travelers]

        results = asyncio.run(run_clients(stack.api_url, accounts))

    assert {status for statuses in results for status in statuses} == {200, 204}
