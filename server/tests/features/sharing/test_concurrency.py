from concurrent.futures import ThreadPoolExecutor
from functools import partial

from tests.support.accounts import create_invite, send_invite


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result().status_code for future in futures]


def test_invite_sent_during_verification_is_offered_once(
    traveler, trip_id, create_traveler, read_code
):
    for _ in range(10):
        recipient = create_traveler(is_verified=False)
        recipient.send_request("POST", "/auth/verification-code")
        body = {"code": read_code(recipient.email)}

        statuses = run_concurrently(
            partial(send_invite, traveler, trip_id, recipient.email),
            partial(recipient.send_request, "POST", "/auth/verify-email", json=body),
        )

        assert statuses == [201, 204]
        assert len(recipient.list_records("invites")) == 1


def test_only_one_of_accept_and_revoke_succeeds(traveler, trip_id, create_traveler):
    for _ in range(10):
        recipient = create_traveler()
        invite_id = create_invite(traveler, trip_id, recipient.email)

        statuses = run_concurrently(
            partial(recipient.send_request, "POST", f"/invites/{invite_id}/accept"),
            partial(traveler.send_request, "DELETE", f"/trips/{trip_id}/invites/{invite_id}"),
        )

        trip_count = len(recipient.list_records("trips"))
        assert (statuses, trip_count) in [([200, 404], 1), ([404, 204], 0)]
