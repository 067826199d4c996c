"""Whose mail is imported, and what the traveler is told about the rest."""

import smtplib

import pytest

from tests.support.booking_emails import (
    build_hotel_email,
)
from tests.support.mail import build_message
from tests.support.parsed_plans import list_plans


def test_unlisted_sender_gives_one_grouped_notice(forward_email, traveler):
    for _ in range(2):
        forward_email(build_hotel_email(), sender="sam@work.example")

    changes = traveler.pull_changes()
    assert changes["plans"] == changes["inboundEmails"] == []
    [notice] = changes["notices"]
    assert (notice["kind"], notice["senderEmail"]) == ("unlisted_sender", "sam@work.example")
    assert notice["occurrenceCount"] == 2


def test_allowing_a_sender_clears_its_notice_and_accepts_its_mail(forward_email, traveler):
    forward_email(build_hotel_email(), sender="sam@work.example")

    traveler.send_request("POST", "/forwarding/senders", json={"email": "sam@work.example"})
    forward_email(build_hotel_email(), sender="sam@work.example")

    assert (len(list_plans(traveler)), traveler.list_records("notices")) == (1, [])


def test_listed_from_that_fails_authentication_is_dropped(forward_email, traveler, integrations):
    integrations.dns_resolver.set_records("example.com", "TXT", ["v=spf1 ip4:192.0.2.1 -all"])

    forward_email(build_hotel_email())

    changes = traveler.pull_changes()
    assert changes["plans"] == changes["inboundEmails"] == []
    [notice] = changes["notices"]
    assert notice["title"] == "We couldn’t verify that this came from you"


def test_dns_timeout_is_retried(forward_email, traveler, integrations):
    integrations.dns_resolver.set_unreachable("example.com")
    with pytest.raises(smtplib.SMTPDataError) as refusal:
        forward_email(build_hotel_email())

    integrations.dns_resolver.set_unreachable("example.com", is_unreachable=False)
    forward_email(build_hotel_email())

    assert refusal.value.smtp_code == 451
    assert (len(list_plans(traveler)), traveler.list_records("notices")) == (1, [])


@pytest.mark.parametrize(("spf_record", "expected_count"), [("v=spf1 +all", 1), ("v=spf1 -all", 0)])
def test_gmail_automatic_forward_needs_an_spf_pass(
    send_message, run_tasks, traveler, address, integrations, spf_record, expected_count
):
    traveler.send_request("POST", "/forwarding/senders", json={"email": "sam@gmail.com"})
    integrations.dns_resolver.set_records("gmail.com", "TXT", [spf_record])

    send_message(build_hotel_email(), f"sam+caf_={address.replace('@', '=')}@gmail.com")
    run_tasks()

    assert len(list_plans(traveler)) == expected_count


def test_gmail_setup_confirmation_becomes_a_notice(send_message, traveler, address):
    sender = "forwarding-noreply@google.com"
    link = "https://mail-settings.google.com/mail/vf-%5BANGjdJ-example%5D-token"
    subject = "(#481516234) Gmail Forwarding Confirmation - Receive Mail from sam@gmail.com"
    text = f"To cancel: https://mail-settings.google.com/mail/uf-token\n\nTo confirm:\n{link}\n"

    send_message(build_message(sender, address, subject, text), sender)

    [notice] = traveler.list_records("notices")
    assert (notice["kind"], notice["linkUrl"]) == ("forwarding_setup", link)
    assert notice["senderEmail"] == "sam@gmail.com"
    assert "481516234" in notice["body"]
