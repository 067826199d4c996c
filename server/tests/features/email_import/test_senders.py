import base64
import smtplib

import dkim
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.mail import build_message
from waylark.features.email_import import intake

FOREIGN_SPF_RECORD = "v=spf1 ip4:192.0.2.1 -all"


@pytest.fixture
def resolver(integrations):
    return integrations.dns_resolver


@pytest.fixture
def fail_spf(resolver):
    resolver.set_records("example.com", "TXT", [FOREIGN_SPF_RECORD])


@pytest.fixture(scope="module")
def signing_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def sign_message(resolver, signing_key, fail_spf):
    def add_signature(message, domain="example.com", **options):
        public_key = signing_key.public_key().public_bytes(
            serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        record = f"v=DKIM1; k=rsa; p={base64.b64encode(public_key).decode()}"
        resolver.set_records(f"mail._domainkey.{domain}", "TXT", [record])
        private_key = signing_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.TraditionalOpenSSL,
            serialization.NoEncryption(),
        )
        content = bytes(message)
        return dkim.sign(content, b"mail", domain.encode(), private_key, **options) + content

    return add_signature


def get_verdict(traveler):
    changes = traveler.pull_changes()
    [verdict] = ["accepted" for _ in changes["inboundEmails"]] + [
        notice["kind"] for notice in changes["notices"]
    ]
    return verdict


def test_spf_pass_through_include_and_mx_is_accepted(send_message, message, traveler, resolver):
    resolver.set_records("example.com", "TXT", ["v=spf1 include:relay.example -all"])
    resolver.set_records("relay.example", "TXT", ["v=spf1 mx -all"])
    resolver.set_records("relay.example", "MX", ["10 mx.relay.example"])
    resolver.set_records("mx.relay.example", "A", ["127.0.0.1"])

    send_message(message)

    assert get_verdict(traveler) == "accepted"


@pytest.mark.parametrize("records", [[], ["v=spf1 ~all"], ["v=spf1 unknown:mechanism"]])
def test_spf_result_other_than_pass_is_unverified(
    send_message, message, traveler, resolver, records
):
    resolver.set_records("example.com", "TXT", records)

    send_message(message)

    assert get_verdict(traveler) == "unverified_sender"


@pytest.mark.parametrize(
    ("envelope_sender", "expected"),
    [
        ("bounces@mail.example.com", "accepted"),
        ("someone@other.example", "unverified_sender"),
        ("someone@notexample.com", "unverified_sender"),
        ("someone+caf_=alias=in.waylark.example@example.com", "unverified_sender"),
        ("", "unverified_sender"),
    ],
)
def test_spf_pass_must_align_with_from(send_message, message, traveler, envelope_sender, expected):
    send_message(message, envelope_sender)

    assert get_verdict(traveler) == expected


def test_aligned_signature_is_accepted(send_message, sign_message, message, traveler):
    send_message(sign_message(message))

    assert get_verdict(traveler) == "accepted"


def test_aligned_signature_after_other_ones_is_accepted(
    send_message, sign_message, message, traveler
):
    signed_twice = sign_message(sign_message(message), "relay.example")

    send_message(b"DKIM-Signature: malformed\r\n" + signed_twice)

    assert get_verdict(traveler) == "accepted"


@pytest.mark.parametrize(
    "options",
    [{"domain": "other.example"}, {"length": True}, {"include_headers": [b"from", b"subject"]}],
    ids=["other domain", "body length limit", "unsigned recipient"],
)
def test_weak_signature_is_unverified(send_message, sign_message, message, traveler, options):
    send_message(sign_message(message, **options))

    assert get_verdict(traveler) == "unverified_sender"


def test_modified_body_is_unverified(send_message, sign_message, message, traveler):
    send_message(sign_message(message) + b"Appended text\r\n")

    assert get_verdict(traveler) == "unverified_sender"


def test_message_signed_for_another_recipient_is_unverified(send_message, sign_message, traveler):
    send_message(sign_message(build_message(traveler.email, "friend@other.example")))

    assert get_verdict(traveler) == "unverified_sender"


def test_key_lookup_timeout_gets_451(send_message, sign_message, message, resolver):
    resolver.set_unreachable("mail._domainkey.example.com")

    with pytest.raises(smtplib.SMTPDataError) as refusal:
        send_message(sign_message(message))

    assert refusal.value.smtp_code == 451


def test_signature_suffices_when_the_spf_lookup_times_out(
    send_message, sign_message, message, traveler, resolver
):
    resolver.set_unreachable("example.com")

    send_message(sign_message(message))

    assert get_verdict(traveler) == "accepted"


@pytest.mark.parametrize(
    "from_headers",
    [
        'From: "{listed}" <other@example.com>',
        "From: {listed}, other@example.com",
        "From: {listed}\r\nFrom: other@example.com",
    ],
    ids=["display name", "two addresses", "two headers"],
)
def test_ambiguous_from_is_unlisted(send_message, traveler, from_headers):
    content = f"{from_headers.format(listed=traveler.email)}\r\n\r\nText\r\n"

    send_message(content.encode(), "other@example.com")

    assert get_verdict(traveler) == "unlisted_sender"


def test_gmail_address_matches_without_dots_or_tag(send_message, create_traveler):
    traveler = create_traveler("sam.okafor+trips@gmail.com")
    address = traveler.account["forwardingAddress"]

    send_message(build_message("SamOkafor@gmail.com", address), "SamOkafor@gmail.com", [address])

    assert get_verdict(traveler) == "accepted"


def test_unlisted_automatic_forward_names_the_forwarder(send_message, traveler, address):
    message = build_message("stay@hotel.example", "sam@gmail.com")

    send_message(message, f"sam+caf_={address.replace('@', '=')}@gmail.com")

    assert traveler.list_records("notices")[0]["senderEmail"] == "sam@gmail.com"


def test_unauthenticated_gmail_setup_has_no_link(send_message, traveler, address, resolver):
    sender = "forwarding-noreply@google.com"
    resolver.set_records("google.com", "TXT", [FOREIGN_SPF_RECORD])

    send_message(build_message(sender, address, text="https://mail.google.com/mail/vf-1"), sender)

    assert all("linkUrl" not in notice for notice in traveler.list_records("notices"))


def test_notices_stop_at_their_rate_limit(send_message, traveler, address, monkeypatch):
    monkeypatch.setattr(intake, "NOTICE_RATE_LIMIT", "2/hour")

    for sender in ("a@spam.example", "b@spam.example", "c@spam.example"):
        send_message(build_message(sender, address), sender)

    assert len(traveler.list_records("notices")) == 2


def test_removed_sender_is_unlisted(send_message, traveler, address):
    sender = {"email": "Sam@Work.example"}
    traveler.send_request("POST", "/forwarding/senders", json=sender)
    traveler.send_request("DELETE", "/forwarding/senders", params=sender)

    send_message(build_message("sam@work.example", address), "sam@work.example")

    assert get_verdict(traveler) == "unlisted_sender"


def test_sender_is_listed_once_in_lowercase(traveler):
    for email in (" Sam@Work.example ", "sam@work.example", traveler.email):
        traveler.send_request("POST", "/forwarding/senders", json={"email": email})

    assert traveler.pull_changes()["account"]["senderEmails"] == ["sam@work.example"]


def test_sender_past_the_limit_is_refused(traveler):
    responses = [
        traveler.send_request("POST", "/forwarding/senders", json={"email": f"{index}@a.example"})
        for index in range(21)
    ]

    assert responses[19].status_code == 204
    assert responses[20].json()["code"] == "too_many_senders"


def test_only_the_new_address_works_after_a_replacement(send_message, message, traveler):
    traveler.send_request("POST", "/forwarding/address")

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        send_message(message)
    send_message(message, recipients=[traveler.pull_changes()["account"]["forwardingAddress"]])

    assert get_verdict(traveler) == "accepted"
