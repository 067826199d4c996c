import smtplib
import ssl
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from sqlmodel import Session, select

from tests.support.mail import build_message, connect_smtp, start_smtp_server
from waylark.features.email_import import inbox, intake
from waylark.models.inbound_emails import StoredMessage


def write_certificate(directory):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=in.waylark.example")
    now = datetime.now(UTC)
    certificate = x509.CertificateBuilder(
        name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
    ).sign(key, hashes.SHA256())
    pem = serialization.Encoding.PEM
    (directory / "certificate.pem").write_bytes(certificate.public_bytes(pem))
    (directory / "key.pem").write_bytes(
        key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return directory / "certificate.pem", directory / "key.pem"


def test_message_is_stored_when_the_reply_arrives(send_message, message, engine, traveler):
    send_message(message)

    with Session(engine) as session:
        assert session.exec(select(StoredMessage.content)).one() == bytes(message)
    [email] = traveler.list_records("inboundEmails")
    assert (email["parseStatus"], email["subject"]) == ("queued", "Fwd: Your booking")


@pytest.mark.parametrize("recipient", ["nobody@in.waylark.example", "{alias}@other.example"])
def test_unknown_recipient_gets_550(send_message, message, address, recipient):
    recipient = recipient.format(alias=address.partition("@")[0])

    with pytest.raises(smtplib.SMTPRecipientsRefused) as refusal:
        send_message(message, recipients=[recipient])

    assert refusal.value.recipients[recipient][0] == 550


def test_recipient_ignores_case(send_message, message, address, traveler):
    send_message(message, recipients=[address.upper()])

    assert len(traveler.list_records("inboundEmails")) == 1


def test_each_recipient_gets_the_message(send_message, message, address, traveler, create_traveler):
    partner = create_traveler()
    partner.send_request("POST", "/forwarding/senders", json={"email": traveler.email})

    send_message(message, recipients=[address, partner.account["forwardingAddress"]])

    assert [len(user.list_records("inboundEmails")) for user in (traveler, partner)] == [1, 1]


def test_delivery_retry_creates_one_import(send_message, message, traveler):
    send_message(message)
    send_message(b"Received: by relay.example; second attempt\r\n" + bytes(message))

    assert len(traveler.list_records("inboundEmails")) == 1


def test_oversized_message_gets_552_that_names_the_limit(send_message, message):
    with pytest.raises(smtplib.SMTPResponseException) as refusal:
        send_message(bytes(message) + b"x" * 25 * 1024 * 1024)

    assert refusal.value.smtp_code == 552
    assert b"25 MB" in refusal.value.smtp_error


def test_oversized_header_gets_552(send_message, message):
    with pytest.raises(smtplib.SMTPDataError) as refusal:
        send_message(b"X-Padding: value\r\n" * 20_000 + bytes(message))

    assert refusal.value.smtp_code == 552


def test_long_line_is_accepted(send_message, message, traveler):
    send_message(bytes(message) + b"<td></td>" * 20_000 + b"\r\n")

    assert len(traveler.list_records("inboundEmails")) == 1


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        (b"=?utf-8?q?R=C3=A9servation?=", "Réservation"),
        ("Réservation\r\n confirmée".encode(), "Réservation confirmée"),
        (b"Null\x00 byte \xff", "Null byte \ufffd"),
    ],
)
def test_subject_is_decoded(send_message, traveler, subject, expected):
    send_message(b"From: %s\r\nSubject: %s\r\n\r\nText\r\n" % (traveler.email.encode(), subject))

    assert traveler.list_records("inboundEmails")[0]["subject"] == expected


def test_message_past_the_rate_limit_gets_451(send_message, traveler, address, monkeypatch):
    monkeypatch.setattr(inbox, "IMPORT_RATE_LIMIT", "1/hour")
    send_message(build_message(traveler.email, address))

    with pytest.raises(smtplib.SMTPDataError) as refusal:
        send_message(build_message(traveler.email, address))

    assert refusal.value.smtp_code == 451
    assert len(traveler.list_records("inboundEmails")) == 1


def test_storage_failure_gets_451_without_its_details(send_message, message, monkeypatch):
    def fail_storage(*_arguments):
        raise ConnectionError("database host db.internal is down")

    monkeypatch.setattr(intake, "queue_delivery", fail_storage)

    with pytest.raises(smtplib.SMTPDataError) as refusal:
        send_message(message)

    assert refusal.value.smtp_code == 451
    assert b"db.internal" not in refusal.value.smtp_error


def test_starttls_is_offered_with_a_certificate(runtime, tmp_path, traveler, address, message):
    certificate_file, key_file = write_certificate(tmp_path)
    server = start_smtp_server(
        runtime, smtp_certificate_file=certificate_file, smtp_private_key_file=key_file
    )
    context = ssl.create_default_context(cafile=certificate_file)
    context.check_hostname = False

    with connect_smtp(server) as connection:
        connection.starttls(context=context)
        connection.sendmail(traveler.email, address, bytes(message))
    server.stop()

    assert len(traveler.list_records("inboundEmails")) == 1


def test_shutdown_lets_a_transfer_finish(runtime, traveler, address, message):
    server = start_smtp_server(runtime)
    listener = server.server
    connection = connect_smtp(server)
    connection.ehlo()
    connection.mail(traveler.email)
    connection.rcpt(address)
    connection.docmd("DATA")

    with ThreadPoolExecutor() as executor:
        executor.submit(server.stop)
        while listener.is_serving():
            time.sleep(0.01)
        connection.send(bytes(message) + b".\r\n")
        reply_code, _ = connection.getreply()
        connection.close()

    assert reply_code == 250
    assert len(traveler.list_records("inboundEmails")) == 1
