"""Asks the feed for the prices that are due."""

import time
from concurrent.futures import Future, ThreadPoolExecutor, wait
from uuid import UUID

import structlog

from waylark.features.common.runtime import Runtime
from waylark.features.price_watch.booking import Booking
from waylark.features.price_watch.queries import claim_due_watches, lock_watches
from waylark.features.price_watch.watches import CHECK_TASK, CheckResult, reconcile_watches
from waylark.integrations.price_feed import PriceFeed

logger = structlog.get_logger()

BATCH_SIZE = 50
FEED_TIMEOUT_SECONDS = 10.0
# The longest that a finished check waits for slower ones before it is recorded.
RECORD_INTERVAL_SECONDS = 0.5


def check_due_watches(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        watches = claim_due_watches(transaction, BATCH_SIZE)
        if not watches:
            return
        # Deadlines pass and watches end here, so that neither depends on the feed.
        bookings = reconcile_watches(transaction, watches)
        if len(watches) == BATCH_SIZE:
            transaction.enqueue_task(CHECK_TASK)
    if (feed := runtime.integrations.price_feed) and bookings:
        check_bookings(runtime, feed, {key.watch_id: booking for key, booking in bookings.items()})


def check_bookings(runtime: Runtime, feed: PriceFeed, bookings: dict[UUID, Booking]) -> None:
    executor = ThreadPoolExecutor(len(bookings))
    watch_ids: dict[Future[CheckResult | None], UUID] = {
        executor.submit(fetch_quote, feed, booking): watch_id
        for watch_id, booking in bookings.items()
    }
    # A call that hangs is abandoned, not awaited.
    executor.shutdown(wait=False)

    deadline = time.monotonic() + FEED_TIMEOUT_SECONDS
    pending = set(watch_ids)
    while pending and (remaining_seconds := deadline - time.monotonic()) > 0:
        done, pending = wait(pending, timeout=min(remaining_seconds, RECORD_INTERVAL_SECONDS))
        if results := {watch_ids[future]: result for future in done if (result := future.result())}:
            with runtime.begin_transaction() as transaction:
                reconcile_watches(transaction, lock_watches(transaction, results), results=results)
    if pending:
        logger.warning("price_feed_timed_out", check_count=len(pending))


def fetch_quote(feed: PriceFeed, booking: Booking) -> CheckResult | None:
    try:
        quote = feed.check(booking.build_watched_plan())
        if quote and not (quote.price.is_finite() and quote.price > 0):
            raise ValueError(f"price must be positive, got {quote.price}")
    except Exception as error:  # A feed is third-party code with exception types of its own.
        logger.warning("price_feed_failed", error_type=type(error).__name__)
        return None
    return CheckResult(booking.calculate_fingerprint(), quote)
