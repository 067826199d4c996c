"""Reconciles watches with their bookings. Plan edits, checks and claims all end here."""

from collections.abc import Iterable, Mapping
from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from waylark.features.common.runtime import Transaction
from waylark.features.notices.service import delete_notices
from waylark.features.price_watch.alerts import apply_saving, evaluate_saving
from waylark.features.price_watch.booking import Booking, BookingKey
from waylark.features.price_watch.queries import (
    list_pro_user_ids,
    load_alerts,
    load_bookings,
    lock_watches,
)
from waylark.features.price_watch.rules import CHECK_INTERVALS, append_price
from waylark.features.price_watch.wording import format_alert_title, format_money
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.integrations.price_feed import PriceQuote
from waylark.models.notices import NoticeKind
from waylark.models.price_watch import PriceAlert, PriceCheck, PriceWatch, WatchStatus
from waylark.models.push import PushCategory

CHECK_TASK = "price_watch.check_due"
# Sorts before any backlog of routine checks.
FIRST_CHECK_AT = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class CheckResult:
    # The booking's fingerprint when the feed was asked.
    fingerprint: str
    quote: PriceQuote | None


def get_booking_key(watch: PriceWatch) -> BookingKey:
    return BookingKey(watch.user_id, watch.booking_id)


def choose_status(booking: Booking | None, is_pro: bool, now: datetime) -> WatchStatus:
    if booking is None or booking.starts_at <= now:
        return WatchStatus.ENDED
    if not booking.is_watchable:
        return WatchStatus.OFF
    return WatchStatus.WATCHING if is_pro else WatchStatus.PAUSED


def reconcile_watches(
    transaction: Transaction,
    watches: list[PriceWatch],
    *,
    unwatched_keys: Iterable[BookingKey] = (),
    results: Mapping[UUID, CheckResult] | None = None,
) -> dict[BookingKey, Booking]:
    """Update the locked `watches`, and start one for each eligible key in `unwatched_keys`.

    `results` holds new quotes by watch id. Returns the bookings that are being watched.
    """
    keys = {*map(get_booking_key, watches), *unwatched_keys}
    bookings = load_bookings(transaction, keys)
    pro_user_ids = list_pro_user_ids(transaction, {key.user_id for key in keys})
    statuses = {
        key: choose_status(bookings.get(key), key.user_id in pro_user_ids, transaction.now)
        for key in keys
    }
    watched_bookings = {key: bookings[key] for key in keys if statuses[key] is WatchStatus.WATCHING}
    if new_keys := watched_bookings.keys() - set(map(get_booking_key, watches)):
        watches = [*watches, *create_watches(transaction, {key: bookings[key] for key in new_keys})]
    if not watches:
        return {}

    alerts_by_watch_id = load_alerts(transaction, [watch.id for watch in watches])
    new_alerts = []
    for watch in watches:
        key, alerts = get_booking_key(watch), alerts_by_watch_id[watch.id]
        snapshots = [(record, record.model_dump()) for record in (watch, *alerts)]
        follow_booking(transaction, watch, bookings.get(key), statuses[key])
        saving = None
        if booking := watched_bookings.get(key):
            if results and watch.id in results:
                record_result(transaction, watch, booking, results[watch.id])
            saving = evaluate_saving(watch, booking, alerts, transaction.now)
            # Run again when the claim's deadline passes or the booking starts, if that is sooner.
            deadline = saving["expires_at"] if saving else booking.starts_at
            watch.next_check_at = min(watch.next_check_at or deadline, deadline)
        if new_alert := apply_saving(watch, alerts, saving, transaction.now):
            transaction.save_user_record(new_alert)
            new_alerts.append(new_alert)
        for record, snapshot in snapshots:
            if record.model_dump() != snapshot:
                transaction.save_user_record(record)

    if any(watch.next_check_at == FIRST_CHECK_AT for watch in watches):
        transaction.enqueue_task(CHECK_TASK)
    if new_alerts:
        messages = [(alert.user_id, build_alert_push(alert)) for alert in new_alerts]
        queue_user_pushes(transaction, PushCategory.SAVINGS, messages)
    return watched_bookings


def create_watches(
    transaction: Transaction, bookings: dict[BookingKey, Booking]
) -> list[PriceWatch]:
    """Legs in two trips can be written at once, so another transaction may insert first."""
    rows = [
        PriceWatch(id=key.watch_id, plan_id=booking.first_leg.id, **key._asdict()).model_dump()
        for key, booking in sorted(bookings.items())
    ]
    transaction.session.exec(insert(PriceWatch).on_conflict_do_nothing(), params=rows)
    return lock_watches(transaction, [key.watch_id for key in bookings])


def follow_booking(
    transaction: Transaction, watch: PriceWatch, booking: Booking | None, status: WatchStatus
) -> None:
    """Start, pause, reset or end `watch`, according to what happened to its booking."""
    free_cancel_until = booking.free_cancel_until if booking else None
    if watch.free_cancel_until not in (None, free_cancel_until):
        kind = NoticeKind.CANCELLATION_REMINDER
        delete_notices(transaction, watch.user_id, kind, str(watch.booking_id))
    watch.free_cancel_until = free_cancel_until

    fingerprint = watch.fingerprint
    if booking and booking.is_watchable:
        watch.plan_id, watch.currency = booking.first_leg.id, booking.currency
        fingerprint = booking.calculate_fingerprint()
    is_new_product = fingerprint != watch.fingerprint
    if is_new_product:
        watch.fingerprint, watch.latest_alert_id, watch.history = fingerprint, None, []

    if is_new_product or status is not watch.status:
        watch.status = status
        watch.checked_at = watch.current_price = watch.no_claim_reason = None
        watch.next_check_at = FIRST_CHECK_AT
        if status is WatchStatus.ENDED:
            watch.history = []
            transaction.session.exec(delete(PriceCheck).where(col(PriceCheck.watch_id) == watch.id))
    if status is not WatchStatus.WATCHING:
        # A paused watch is due once more, to end.
        is_paused = status is WatchStatus.PAUSED
        watch.next_check_at = booking.starts_at if booking and is_paused else None


def record_result(
    transaction: Transaction, watch: PriceWatch, booking: Booking, result: CheckResult
) -> None:
    if result.fingerprint != watch.fingerprint:
        return
    now, quote = transaction.now, result.quote
    watch.next_check_at = now + CHECK_INTERVALS[booking.first_leg.type]
    if quote is not None:
        if quote.currency != booking.currency:
            return
        transaction.session.add(PriceCheck(watch_id=watch.id, checked_at=now, **asdict(quote)))
    watch.checked_at = now
    watch.current_price = quote.price if quote and quote.matched_exactly else None
    if watch.current_price is not None:
        watch.history = append_price(watch.history, now.date(), watch.current_price)


def build_alert_push(alert: PriceAlert) -> PushMessage:
    return PushMessage(
        title=format_alert_title(alert),
        body=f"{alert.title} is now {format_money(alert.new_price, alert.currency)}.",
        data={"url": f"/claims/{alert.id}"},
    )
