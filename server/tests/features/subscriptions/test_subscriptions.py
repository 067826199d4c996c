from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest


@pytest.fixture
def store(integrations):
    return integrations.receipt_validator


@pytest.fixture
def receipt(store, clock):
    """Valid for 30 days, until 2027-05-01 12:00 UTC."""
    return store.issue_receipt("pro_monthly", clock.now)


@pytest.fixture
def subscriber(traveler, receipt):
    send_receipt(traveler, receipt).raise_for_status()
    return traveler


def send_receipt(traveler, receipt):
    return traveler.send_request("POST", "/subscription/receipt", json={"receipt": receipt})


def get_account(traveler):
    return traveler.pull_changes()["account"]


def get_watch_status(traveler):
    [watch] = traveler.list_records("priceWatches")
    return watch["status"]


def create_priced_flight(traveler):
    traveler.create_flight(traveler.create_trip(), pricePaid="300", currency="USD")


def test_valid_receipt_upgrades_every_device(traveler, receipt):
    previous_pull = traveler.pull_changes()

    send_receipt(traveler, receipt)

    account = traveler.pull_changes(previous_pull)["account"]
    assert (account["tier"], account["subscriptionProductId"]) == ("pro", "pro_monthly")
    assert account["proExpiresAt"] == "2027-05-01T12:00:00Z"


def test_refused_receipt_leaves_the_tier_free(traveler):
    response = send_receipt(traveler, "not-a-receipt")

    assert response.json()["code"] == "receipt_refused"
    assert get_account(traveler)["tier"] == "free"


def test_expired_receipt_is_refused(traveler, receipt, clock):
    clock.advance_time(days=30)

    assert send_receipt(traveler, receipt).json()["code"] == "subscription_expired"


def test_receipt_can_be_redeemed_again_by_its_account(subscriber, receipt):
    assert send_receipt(subscriber, receipt).status_code == 204


def test_receipt_serves_one_account_even_when_sent_at_once(create_traveler, receipt):
    travelers = [create_traveler() for _ in range(3)]

    with ThreadPoolExecutor(3) as executor:
        responses = list(executor.map(lambda item: send_receipt(item, receipt), travelers))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert sorted(get_account(item)["tier"] for item in travelers) == ["free", "free", "pro"]


def test_deleting_an_account_frees_its_receipt(subscriber, create_traveler, receipt):
    subscriber.send_request("POST", "/account/delete", json={}).raise_for_status()

    assert send_receipt(create_traveler(), receipt).status_code == 204


def test_store_outage_is_a_retryable_error(traveler, receipt, store):
    store.set_outage(True)

    assert send_receipt(traveler, receipt).status_code == 503


def test_store_is_asked_outside_a_transaction(traveler, receipt, store, engine, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        store, "validate_receipt", lambda _: connection_counts.append(engine.pool.checkedout())
    )

    send_receipt(traveler, receipt)

    assert connection_counts == [0]


def test_billing_without_a_validator_is_unavailable(traveler, client, runtime, integrations):
    integrations = replace(integrations, receipt_validator=None)
    client.app.state.runtime = replace(runtime, integrations=integrations)

    assert send_receipt(traveler, "receipt").json()["code"] == "capability_unavailable"


def test_shorter_subscription_does_not_replace_a_longer_one(traveler, receipt, store, clock):
    send_receipt(traveler, store.issue_receipt("pro_yearly", clock.now))

    send_receipt(traveler, receipt)

    assert get_account(traveler)["subscriptionProductId"] == "pro_yearly"


def test_renewal_extends_pro_at_expiry(subscriber, receipt, store, clock, run_scans):
    clock.advance_time(days=30)
    store.update_purchase(receipt, expires_at=clock.now + timedelta(days=30))

    run_scans()

    account = get_account(subscriber)
    assert (account["tier"], account["proExpiresAt"]) == ("pro", "2027-05-31T12:00:00Z")


def test_cancellation_keeps_pro_until_expiry(subscriber, receipt, store, clock, run_scans):
    store.update_purchase(receipt, will_renew=False)
    clock.advance_time(days=1)

    run_scans()

    account = get_account(subscriber)
    assert (account["tier"], account["subscriptionWillRenew"]) == ("pro", False)


def test_refund_ends_pro_at_the_daily_check(subscriber, receipt, store, clock, run_scans):
    store.refund_purchase(receipt)
    clock.advance_time(days=1)

    run_scans()

    assert get_account(subscriber)["tier"] == "free"


def test_expiry_reaches_the_phone_and_pauses_watches(subscriber, clock, run_scans):
    create_priced_flight(subscriber)
    previous_pull = subscriber.pull_changes()
    clock.advance_time(days=30)

    run_scans()

    assert subscriber.pull_changes(previous_pull)["account"]["tier"] == "free"
    assert get_watch_status(subscriber) == "paused"


def test_upgrade_resumes_paused_watches(subscriber, store, clock, run_scans):
    create_priced_flight(subscriber)
    clock.advance_time(days=30)
    run_scans()

    send_receipt(subscriber, store.issue_receipt("pro_yearly", clock.now))

    assert get_watch_status(subscriber) == "watching"


def test_late_renewal_payment_restores_pro(subscriber, receipt, store, clock, run_scans):
    clock.advance_time(days=30)
    run_scans()
    clock.advance_time(days=3)
    store.update_purchase(receipt, expires_at=clock.now + timedelta(days=30))

    run_scans()

    assert get_account(subscriber)["tier"] == "pro"


@pytest.mark.parametrize(("hours_past_expiry", "expected_tier"), [(23, "pro"), (24, "free")])
def test_store_outage_at_expiry_gives_a_day_of_grace(
    subscriber, store, clock, run_scans, hours_past_expiry, expected_tier
):
    store.set_outage(True)
    clock.advance_time(days=30)
    run_scans()
    clock.advance_time(hours=hours_past_expiry)

    run_scans()

    assert get_account(subscriber)["tier"] == expected_tier
