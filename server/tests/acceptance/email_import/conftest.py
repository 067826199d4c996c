"""Email import from end to end: real SMTP, the real parser, and what the phone then pulls."""

import pytest

from tests.support.booking_emails import (
    attach_as_forward,
)


@pytest.fixture
def address(traveler):
    return traveler.account["forwardingAddress"]


@pytest.fixture
def forward_email(send_message, run_tasks, traveler):
    def send_forward(original, wrap=attach_as_forward, *, user=traveler, sender=None):
        address, sender = user.account["forwardingAddress"], sender or user.email
        send_message(wrap(original, sender, address), sender, [address])
        run_tasks()

    return send_forward
