"""Fixtures for password accounts, outbound mail and invites."""

import re

import pytest

from tests.support.traveler import Traveler

EMAIL = "sam@example.com"
PASSWORD = "correct horse battery"


@pytest.fixture
def sign_up(client, clock):
    def create_account(email=EMAIL):
        fields = {"email": email, "password": PASSWORD, "displayName": "Sam Okafor"}
        response = client.post("/auth/sign-up", json=fields)
        assert response.status_code == 201, response.text
        return Traveler(client, clock, **response.json())

    return create_account


@pytest.fixture
def send_sign_in(client):
    def post_credentials(email=EMAIL, password=PASSWORD):
        return client.post("/auth/sign-in", json={"email": email, "password": password})

    return post_credentials


@pytest.fixture
def list_sent_emails(integrations, run_tasks):
    def list_emails(recipient):
        run_tasks()
        return integrations.mail_sender.list_messages(recipient)

    return list_emails


@pytest.fixture
def read_code(list_sent_emails):
    def read_last_code(recipient=EMAIL):
        # Messages queued at the same frozen instant are delivered in any order.
        bodies = "\n".join(email["body"] for email in list_sent_emails(recipient))
        return re.findall(r"^\d+$", bodies, re.MULTILINE)[-1]

    return read_last_code


@pytest.fixture
def verify_email(read_code):
    def submit_code(traveler):
        traveler.send_request("POST", "/auth/verification-code")
        body = {"code": read_code(traveler.email)}
        assert traveler.send_request("POST", "/auth/verify-email", json=body).status_code == 204

    return submit_code


def send_invite(owner, trip_id, email):
    return owner.send_request("POST", f"/trips/{trip_id}/invites", json={"email": email})


def create_invite(owner, trip_id, email):
    response = send_invite(owner, trip_id, email)
    assert response.status_code == 201, response.text
    return response.json()["id"]


def get_error_code(response):
    return response.json()["code"]


def list_notice_titles(traveler):
    return [notice["title"] for notice in traveler.list_records("notices")]
