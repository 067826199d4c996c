"""Crash a process during writes. Clients retry as the app and mail servers do."""

import random
import smtplib
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from threading import Event
from uuid import uuid4

import httpx2
import pytest

from dev.stack import run_temporary_stack
from tests.faults.emails import build_hotel_email, send_email
from tests.faults.services import PrivatePostgres, PrivateRedis
from tests.support.live_api import sign_up_traveler, wait_until
from tests.support.traveler import PLAN_DEFAULTS

KILL_COUNT = 15
RESTART_COUNT = 3
RECOVERY_TIMEOUT_SECONDS = 240
# Below the limits on a trip's plans and on a user's emails per hour.
MAX_PLAN_COUNT = 1500
MAX_EMAIL_COUNT = 90


@pytest.fixture
def postgres(monkeypatch):
    with TemporaryDirectory() as directory:
        server = PrivatePostgres(directory)
        server.start_server()
        monkeypatch.setenv("DATABASE_URL", server.url)
        yield server
        server.kill_server()


@pytest.fixture
def redis(monkeypatch):
    server = PrivateRedis()
    server.start_server()
    monkeypatch.setenv("REDIS_URL", server.url)
    yield server
    server.kill_server()


@pytest.fixture
def stack(postgres, redis):
    with run_temporary_stack() as stack:
        yield stack


def retry_request(send_request):
    def is_acknowledged():
        try:
            response = send_request()
        except httpx2.TransportError:
            return False
        assert not response.is_client_error, response.text
        return response.is_success

    wait_until(is_acknowledged, RECOVERY_TIMEOUT_SECONDS)


def retry_email(smtp_port, message):
    def is_acknowledged():
        try:
            send_email(smtp_port, message)
        except (smtplib.SMTPException, OSError):
            return False
        return True

    wait_until(is_acknowledged, RECOVERY_TIMEOUT_SECONDS, interval_seconds=0.5)


class Workload:
    """Writes continuously, and remembers what the server acknowledged."""

    def __init__(self, stack, client):
        self.stack = stack
        self.planner, self.forwarder = sign_up_traveler(client), sign_up_traveler(client)
        self.trip_id = self.planner.create_trip()
        self.stop_event = Event()
        self.notes_by_plan_id = {}
        self.content_by_attachment_id = {}
        self.confirmation_codes = []

    def send_mutation(self, operation, plan_id, fields):
        envelope = {"id": str(uuid4())}
        retry_request(
            lambda: self.planner.send_mutation("plans", operation, plan_id, fields, **envelope)
        )

    def write_plan(self):
        plan_id, attachment_id, notes = str(uuid4()), str(uuid4()), uuid4().hex
        content = random.randbytes(50_000)
        self.send_mutation("create", plan_id, PLAN_DEFAULTS | {"tripId": self.trip_id})
        self.send_mutation("update", plan_id, {"notes": notes})
        retry_request(lambda: self.planner.send_upload(attachment_id, plan_id, content=content))
        self.notes_by_plan_id[plan_id] = notes
        self.content_by_attachment_id[attachment_id] = content

    def write_plans(self):
        while len(self.notes_by_plan_id) < MAX_PLAN_COUNT and not self.stop_event.wait(0.02):
            self.write_plan()

    def forward_email(self):
        code = str(random.randrange(10**8, 10**9))
        retry_email(self.stack.smtp_port, build_hotel_email(self.forwarder, code))
        self.confirmation_codes.append(code)
        return code

    @contextmanager
    def run_writes(self):
        with ThreadPoolExecutor(8) as self.executor:
            self.futures = [self.executor.submit(self.write_plans)]
            try:
                yield
            finally:
                self.stop_event.set()
        for future in self.futures:
            future.result()

    def start_email_burst(self):
        """Return at a random moment while the emails are being received or imported."""
        wait_until(self.has_finished_emails, RECOVERY_TIMEOUT_SECONDS)
        email_count = MAX_EMAIL_COUNT // KILL_COUNT
        self.futures += [self.executor.submit(self.forward_email) for _ in range(email_count)]
        time.sleep(random.uniform(0.02, 0.4))

    def wait_for_worker(self):
        """The worker has no port to wait for, so wait until it imports a new email."""
        code = self.forward_email()

        def is_imported():
            return any(
                plan["confirmationCode"] == code for plan in self.forwarder.list_records("plans")
            )

        wait_until(is_imported, RECOVERY_TIMEOUT_SECONDS, interval_seconds=0.3)

    def has_finished_emails(self):
        return all(future.done() for future in self.futures[1:])

    def has_imported_all(self):
        emails = self.forwarder.list_records("inboundEmails")
        return all(email["parseStatus"] != "queued" for email in emails)

    def assert_nothing_lost_or_duplicated(self):
        retry_request(self.forwarder.send_pull)
        wait_until(self.has_imported_all, RECOVERY_TIMEOUT_SECONDS, interval_seconds=1)
        imported = self.forwarder.pull_changes()
        assert [email for email in imported["inboundEmails"] if "failure" in email] == []
        imported_codes = [plan["confirmationCode"] for plan in imported["plans"]]
        assert sorted(imported_codes) == sorted(self.confirmation_codes)
        assert len(imported["inboundEmails"]) == len(self.confirmation_codes)

        edited = self.planner.pull_changes()
        assert {plan["id"]: plan["notes"] for plan in edited["plans"]} == self.notes_by_plan_id
        assert {
            file["id"]: self.planner.send_request(
                "GET", f"/attachments/{file['id']}/content"
            ).content
            for file in edited["attachments"]
        } == self.content_by_attachment_id


@pytest.fixture
def workload(stack):
    with httpx2.Client(base_url=stack.api_url, timeout=60) as client:
        yield Workload(stack, client)


@pytest.mark.parametrize("process_name", ["api", "smtp", "worker"])
def test_killing_a_process_loses_and_duplicates_nothing(stack, workload, process_name):
    with workload.run_writes():
        for _ in range(KILL_COUNT):
            workload.start_email_burst()
            stack.kill_process(process_name)
            stack.start_processes(process_name)
            if process_name == "worker":
                workload.wait_for_worker()

    workload.assert_nothing_lost_or_duplicated()


@pytest.mark.parametrize("service_name", ["postgres", "redis"])
def test_processes_recover_unaided_from_a_service_crash(request, stack, workload, service_name):
    service = request.getfixturevalue(service_name)

    with workload.run_writes():
        for _ in range(RESTART_COUNT):
            workload.start_email_burst()
            service.kill_server()
            time.sleep(2)
            service.start_server()

    workload.assert_nothing_lost_or_duplicated()
    stack.check_processes()
