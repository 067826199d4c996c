from unittest.mock import Mock

import pytest

from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.models.push import PushCategory


@pytest.fixture
def sender(integrations):
    return integrations.push_sender


@pytest.fixture
def send_push(runtime, run_tasks):
    def deliver_push(user_id):
        message = PushMessage("Gate changed to E11", "It was E8.", {"url": "/alerts"})
        with runtime.begin_transaction() as transaction:
            queue_user_pushes(transaction, PushCategory.FLIGHTS, [(user_id, message)])
        run_tasks()

    return deliver_push


def test_push_is_delivered_once(traveler, sender, send_push, run_scans, clock):
    push_id = traveler.register_device()

    send_push(traveler.id)
    clock.advance_time(minutes=5)
    run_scans()

    assert [push["title"] for push in sender.list_pushes(push_id)] == ["Gate changed to E11"]


def test_muted_category_is_not_pushed(traveler, sender, send_push):
    traveler.register_device()
    traveler.send_request("PUT", "/push/preferences", json={"mutedCategories": ["flights"]})

    send_push(traveler.id)

    assert sender.list_pushes() == []


def test_sign_out_removes_the_registration(traveler, sender, send_push):
    traveler.register_device()
    traveler.send_request("POST", "/auth/sign-out")

    send_push(traveler.id)

    assert sender.list_pushes() == []


def test_device_registered_by_another_user_stops_receiving(
    traveler, create_traveler, sender, send_push
):
    push_id = traveler.register_device()
    create_traveler().send_request("PUT", "/push/registration", json={"pushId": push_id})

    send_push(traveler.id)

    assert sender.list_pushes() == []


def test_failing_push_is_retried_three_times(traveler, sender, send_push, run_scans, clock):
    traveler.register_device()
    sender.send = Mock(side_effect=ConnectionError)

    send_push(traveler.id)
    for _ in range(6):
        clock.advance_time(minutes=1)
        run_scans()

    assert sender.send.call_count == 4
