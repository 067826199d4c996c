"""Oversized input is refused while each process may allocate only a little more memory."""

import smtplib
from uuid import uuid4

import httpx2
import psutil
import pytest

from tests.faults.emails import build_hotel_email, send_email
from tests.support.live_api import sign_up_traveler, wait_until

MEBIBYTE = 1024 * 1024
# Less than the size of each oversized input, so buffering one whole would fail.
MEMORY_HEADROOM_BYTES = 256 * MEBIBYTE
OVERSIZED_MEBIBYTE_COUNT = 400

pytestmark = pytest.mark.usefixtures("memory_cap")


@pytest.fixture(scope="module")
def memory_cap(stack):
    """Needs Linux, which can limit a running process."""
    with httpx2.Client(base_url=stack.api_url, timeout=30) as client:
        traveler = sign_up_traveler(client)
        send_email(stack.smtp_port, build_hotel_email(traveler, "88213"))
        wait_until(lambda: traveler.list_records("plans"), timeout_seconds=60)
    for process in psutil.Process().children(recursive=True):
        limit = process.memory_info().data + MEMORY_HEADROOM_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (limit, limit))
    yield
    stack.check_processes()


@pytest.fixture
def traveler(stack_client):
    return sign_up_traveler(stack_client)


def stream_oversized_body(prefix):
    yield prefix
    for _ in range(OVERSIZED_MEBIBYTE_COUNT):
        yield b"a" * MEBIBYTE


def get_import_failure(traveler):
    emails = wait_until(
        lambda: [e for e in traveler.list_records("inboundEmails") if "failure" in e]
    )
    return emails[0]["failure"]


def test_streamed_json_body_is_refused(traveler):
    response = traveler.send_request(
        "POST",
        "/sync/pull",
        content=stream_oversized_body(b'{"padding": "'),
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, "1 MB" in response.text) == (413, True)


def test_streamed_attachment_is_refused(traveler):
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'

    response = traveler.send_request(
        "PUT",
        f"/attachments/{uuid4()}",
        content=stream_oversized_body(part_header),
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )

    assert (response.status_code, "10 MB" in response.text) == (413, True)


def test_email_without_a_declared_size_is_refused(stack, traveler):
    with smtplib.SMTP("127.0.0.1", stack.smtp_port, local_hostname="localhost") as client:
        client.helo()
        client.mail(traveler.email)
        client.rcpt(traveler.account["forwardingAddress"])
        client.docmd("DATA")
        for _ in range(OVERSIZED_MEBIBYTE_COUNT):
            client.send((b"a" * 65534 + b"\r\n") * 16)
        status, reply = client.docmd(".")

    assert (status, b"25 MB" in reply) == (552, True)


def test_email_with_thousands_of_parts_fails_with_its_cause(stack, traveler):
    message = build_hotel_email(traveler, "88213")
    for _ in range(2000):
        message.add_attachment("text")

    send_email(stack.smtp_port, message)

    assert get_import_failure(traveler) == "too_many_parts"


def test_deeply_nested_email_fails_with_its_cause(stack, traveler):
    message = build_hotel_email(traveler, "88213")
    for _ in range(30):
        inner_message, message = message, build_hotel_email(traveler, "88213")
        message.add_attachment(inner_message)

    send_email(stack.smtp_port, message)

    assert get_import_failure(traveler) == "nested_too_deep"


def test_repeated_sign_in_is_rate_limited(stack_client, traveler):
    credentials = {"email": traveler.email, "password": "wrong password"}

    responses = [stack_client.post("/auth/sign-in", json=credentials) for _ in range(11)]

    assert responses[-1].status_code == 429
