"""The queue and the real sender, against an SMTP server on the loopback interface."""

import asyncio
from dataclasses import replace
from email import message_from_bytes, policy
from threading import Thread

import pytest
from aiosmtpd.smtp import SMTP

from waylark.features.outbound_mail.service import EmailContent, queue_email
from waylark.integrations.mail_sender import SmtpMailSender, create_mail_sender

RECIPIENT = "mia@example.com"


class RecordingRelay:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"
        self.port = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.reply.startswith("250"):
            self.envelopes.append(envelope)
        return self.reply

    def list_messages(self):
        return [message_from_bytes(item.content, policy=policy.default) for item in self.envelopes]


@pytest.fixture
def relay():
    relay = RecordingRelay()
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(lambda: SMTP(relay, hostname="relay.test", loop=loop), "127.0.0.1", 0)
    )
    relay.port = server.sockets[0].getsockname()[1]
    thread = Thread(target=loop.run_forever)
    thread.start()
    yield relay
    loop.call_soon_threadsafe(loop.stop)
    thread.join()
    server.close()
    loop.close()


@pytest.fixture
def relay_credentials():
    return ""


@pytest.fixture
def integrations(integrations, relay, relay_credentials):
    url = f"smtp://{relay_credentials}127.0.0.1:{relay.port}"
    return replace(integrations, mail_sender=SmtpMailSender(url))


@pytest.fixture
def queue_message(runtime, traveler):
    def queue_content(subject="Hello", body="Text"):
        with runtime.begin_transaction() as transaction:
            queue_email(transaction, traveler.id, RECIPIENT, EmailContent(subject, body))

    return queue_content


def test_message_reaches_the_relay_with_its_text_intact(relay, queue_message, run_tasks):
    queue_message("Zoë invited you to 東京", "“São Paulo”")

    run_tasks()

    [message] = relay.list_messages()
    assert message["From"] == "Waylark <no-reply@in.waylark.example>"
    assert message["Subject"] == "Zoë invited you to 東京"
    assert message.get_content().strip() == "“São Paulo”"


@pytest.mark.parametrize("separator", ["\r\n", "=?utf-8?q?=0D=0A?="])
def test_line_break_in_a_subject_adds_no_header(relay, queue_message, run_tasks, separator):
    queue_message(f"Lisbon {separator}Cc: other@example.com")

    run_tasks()

    assert relay.envelopes[0].rcpt_tos == [RECIPIENT]
    assert relay.list_messages()[0]["Cc"] is None


def test_delivered_message_is_not_sent_again(relay, queue_message, run_scans, clock):
    queue_message()
    run_scans()

    clock.advance_time(hours=2)
    run_scans()

    assert len(relay.envelopes) == 1


def test_scan_sends_messages_whose_tasks_were_lost(runtime, relay, queue_message, run_scans):
    queue_message()
    queue_message()
    runtime.task_queue.tasks.clear()

    run_scans()

    assert len(relay.envelopes) == 2


@pytest.mark.parametrize(("hours", "expected_count"), [(0, 0), (1, 1), (48, 0)])
def test_refused_message_is_retried_after_a_delay_until_it_expires(
    relay, queue_message, run_tasks, run_scans, clock, hours, expected_count
):
    relay.reply = "451 Try again later"
    queue_message()
    run_tasks()
    relay.reply = "250 OK"

    clock.advance_time(hours=hours)
    run_scans()

    assert len(relay.envelopes) == expected_count


@pytest.mark.parametrize("relay_credentials", ["user:secret@"])
def test_credentials_require_tls(integrations):
    message = message_from_bytes(b"From: a@example.com\nTo: b@example.com\n\n", policy=policy.SMTP)

    with pytest.raises(Exception, match="STARTTLS"):
        integrations.mail_sender.send_message(message)


def test_there_is_no_sender_without_a_relay_url(settings):
    assert create_mail_sender(settings) is None


def test_relay_url_with_another_scheme_is_refused():
    with pytest.raises(ValueError, match="OUTBOUND_SMTP_URL"):
        SmtpMailSender("https://relay.example")
