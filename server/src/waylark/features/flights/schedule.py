"""When a flight is tracked, how often it is polled and when its data is stale."""

from datetime import datetime, timedelta

from waylark.features.flights.flight_view import FlightView
from waylark.models.flights import FlightPhase

FREE_WINDOW = timedelta(hours=24)
# A feed can miss the landing, so tracking also ends this long after the expected arrival.
TRACKING_TIMEOUT = timedelta(hours=12)
OVERDUE_THRESHOLD = timedelta(hours=1)

# The scan that finds due flights adds up to 10 seconds to each interval.
SHORTEST_INTERVAL = timedelta(seconds=20)
IDLE_INTERVAL = timedelta(minutes=5)
INTERVALS_BY_TIME_TO_DEPARTURE = (
    (timedelta(hours=48), timedelta(hours=6)),
    (timedelta(hours=25), timedelta(hours=1)),
    (timedelta(hours=4, minutes=5), IDLE_INTERVAL),
)

# Each change to `checked_at` makes every member's phone pull, so an unchanged flight limits them.
CONFIRMATION_INTERVAL = timedelta(minutes=5)
MIN_STALE_AGE = timedelta(minutes=20)
STALE_POLL_COUNT = 3


def get_free_window_start(view: FlightView) -> datetime:
    """A schedule change can open the window early, and a delay never closes it again."""
    departures = [time for time in (view.departure.booked, view.departure.scheduled) if time]
    return min(departures, default=view.plan.starts_at) - FREE_WINDOW


def has_tracking_ended(view: FlightView, now: datetime) -> bool:
    return view.phase is FlightPhase.LANDED or now >= view.arrives_at + TRACKING_TIMEOUT


def get_poll_interval(view: FlightView, now: datetime) -> timedelta:
    for threshold, interval in INTERVALS_BY_TIME_TO_DEPARTURE:
        if (view.departure.scheduled or view.departs_at) - now > threshold:
            return interval
    is_idle = view.phase is FlightPhase.CANCELLED or now > view.arrives_at + OVERDUE_THRESHOLD
    return IDLE_INTERVAL if is_idle else SHORTEST_INTERVAL


def get_next_poll_time(view: FlightView, is_pro: bool, now: datetime) -> datetime | None:
    """Return when this member needs the flight polled next."""
    if has_tracking_ended(view, now):
        return None
    window_start = get_free_window_start(view)
    if not is_pro and now < window_start:
        return window_start
    polled_at = view.flight.polled_at
    return polled_at + get_poll_interval(view, now) if polled_at else now


def get_stale_time(view: FlightView) -> datetime | None:
    checked_at = view.flight.checked_at
    if checked_at is None or view.phase in (FlightPhase.LANDED, FlightPhase.CANCELLED):
        return None
    return checked_at + max(MIN_STALE_AGE, STALE_POLL_COUNT * get_poll_interval(view, checked_at))
