"""Fixtures that send mail to a real SMTP listener on a loopback port."""

import smtplib
import socket
from dataclasses import replace
from email import policy
from email.message import EmailMessage
from email.utils import make_msgid

import pytest

from waylark.entrypoints.smtp import create_smtp_server


def build_message(sender, recipient, subject="Fwd: Your booking", text="See below."):
    message = EmailMessage(policy.SMTP)
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Message-ID"] = make_msgid(domain="mail.example")
    message.set_content(text)
    return message


def start_smtp_server(runtime, **settings):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        settings["smtp_port"] = probe.getsockname()[1]
    server = create_smtp_server(
        replace(runtime, settings=runtime.settings.model_copy(update=settings))
    )
    server.start()
    return server


def connect_smtp(server):
    return smtplib.SMTP("127.0.0.1", server.port, local_hostname="mail.example", timeout=60)


@pytest.fixture
def smtp_server(runtime):
    server = start_smtp_server(runtime)
    yield server
    server.stop()


@pytest.fixture
def send_message(smtp_server, traveler):
    """Deliver a message to the traveler's forwarding address. A refusal raises."""

    def deliver_message(message, envelope_sender=None, recipients=None):
        with connect_smtp(smtp_server) as connection:
            connection.sendmail(
                traveler.email if envelope_sender is None else envelope_sender,
                recipients or [traveler.account["forwardingAddress"]],
                bytes(message),
            )

    return deliver_message
