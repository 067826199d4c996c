import pytest


@pytest.fixture
def plan_id(book_flight):
    return book_flight()


@pytest.fixture
def alert_id(plan_id, quote_price, list_open_alerts):
    quote_price(plan_id, "250")
    return list_open_alerts()[0]["id"]


def claim_alert(traveler, alert_id, amount):
    traveler.update_record("priceAlerts", alert_id, status="claimed", claimedAmount=amount)


def test_baseline_after_a_claim_is_the_price_paid_less_the_amount_received(
    traveler, book_flight, quote_price, list_open_alerts
):
    plan_id = book_flight(pricePaid="3200")
    quote_price(plan_id, "3000")
    claim_alert(traveler, list_open_alerts()[0]["id"], "200")

    quote_price(plan_id, "2950")

    [alert] = list_open_alerts()
    assert (alert["originalPrice"], alert["recoverable"]) == ("3000.00", "50.00")


def test_new_total_after_a_claim_is_not_reduced_again(traveler, plan_id, alert_id, get_watch):
    claim_alert(traveler, alert_id, "50")

    traveler.update_record("plans", plan_id, pricePaid="250", currency="USD")

    assert get_watch()["baselinePrice"] == "250.00"


def test_partial_claim_does_not_repeat_the_alert_at_the_same_price(
    traveler, plan_id, alert_id, quote_price, list_open_alerts
):
    claim_alert(traveler, alert_id, "30")

    quote_price(plan_id, "250")

    assert list_open_alerts() == []


@pytest.mark.parametrize("status", ["dismissed", "declined"])
def test_closed_alert_stays_closed_until_a_further_drop(
    traveler, plan_id, alert_id, quote_price, list_open_alerts, status
):
    traveler.update_record("priceAlerts", alert_id, status=status)

    quote_price(plan_id, "248")
    assert list_open_alerts() == []

    quote_price(plan_id, "245")
    assert len(list_open_alerts()) == 1
    assert traveler.get_record("priceAlerts", alert_id)["status"] == status


def test_opening_an_alert_marks_it_viewed(traveler, alert_id):
    traveler.update_record("priceAlerts", alert_id, status="viewed")

    assert traveler.get_record("priceAlerts", alert_id)["status"] == "viewed"


def test_offline_claim_is_accepted_after_the_alert_expired(
    traveler, plan_id, alert_id, quote_price
):
    quote_price(plan_id, "300")

    claim_alert(traveler, alert_id, "50")

    alert = traveler.get_record("priceAlerts", alert_id)
    assert (alert["status"], alert["claimedAmount"]) == ("claimed", "50.00")


def test_offline_claim_on_a_replaced_alert_lowers_its_successor(
    traveler, plan_id, alert_id, quote_price, list_open_alerts
):
    quote_price(plan_id, "230")

    claim_alert(traveler, alert_id, "50")

    assert [alert["recoverable"] for alert in list_open_alerts()] == ["20.00"]


def test_late_view_does_not_undo_a_claim(traveler, alert_id):
    claim_alert(traveler, alert_id, "50")

    traveler.update_record("priceAlerts", alert_id, status="viewed")

    assert traveler.get_record("priceAlerts", alert_id)["status"] == "claimed"


def test_undo_reopens_the_alert_and_restores_the_baseline(traveler, alert_id, get_watch):
    claim_alert(traveler, alert_id, "50")

    traveler.update_record("priceAlerts", alert_id, status="viewed", resolvedAt=None)

    assert traveler.get_record("priceAlerts", alert_id)["status"] == "viewed"
    assert get_watch()["baselinePrice"] == "300.00"


def test_undo_after_the_saving_is_gone_leaves_the_alert_expired(
    traveler, plan_id, alert_id, quote_price
):
    traveler.update_record("priceAlerts", alert_id, status="dismissed")
    quote_price(plan_id, "300")

    traveler.update_record("priceAlerts", alert_id, status="viewed", resolvedAt=None)

    assert traveler.get_record("priceAlerts", alert_id)["status"] == "expired"


@pytest.mark.parametrize("amount", [None, "0", "300.01", "-1"])
def test_invalid_claimed_amount_is_refused(traveler, alert_id, amount):
    fields = {"status": "claimed", "claimedAmount": amount}

    response = traveler.send_mutation("priceAlerts", "update", alert_id, fields)

    assert response.status_code == 422
    assert "claimedAmount" in response.text


def test_claim_stays_readable_after_its_plan_is_deleted(traveler, plan_id, alert_id):
    claim_alert(traveler, alert_id, "50")

    traveler.delete_record("plans", plan_id)

    alert = traveler.get_record("priceAlerts", alert_id)
    assert (alert["status"], alert["title"]) == ("claimed", "Boston to Chicago")
