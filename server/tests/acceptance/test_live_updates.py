"""The socket's `changed` event, through real processes and Redis."""

from contextlib import ExitStack

import pytest
import socketio

from tests.support.live_api import sign_up_traveler, wait_until


@pytest.fixture
def connect_socket(stack):
    """Return the list to which the connection appends each event's name."""
    with ExitStack() as cleanup:

        def connect_client(token):
            events = []
            socket = socketio.Client(reconnection=False)
            socket.on("*", events.append)
            socket.connect(
                stack.api_url, transports=["websocket"], auth={"token": token}, wait_timeout=10
            )
            cleanup.callback(socket.disconnect)
            return events

        yield connect_client


def test_edit_reaches_its_user_and_no_stranger(stack_client, connect_socket):
    owner, stranger = sign_up_traveler(stack_client), sign_up_traveler(stack_client)
    owner_events, stranger_events = connect_socket(owner.token), connect_socket(stranger.token)

    owner.create_trip()
    owner.create_trip()

    wait_until(lambda: len(owner_events) == 2)
    assert (owner_events, stranger_events) == (["changed", "changed"], [])


def test_connection_without_a_session_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(None)


def test_connection_with_a_revoked_session_is_refused(stack_client, connect_socket):
    traveler = sign_up_traveler(stack_client)
    traveler.send_request("POST", "/auth/sign-out")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(traveler.token)
