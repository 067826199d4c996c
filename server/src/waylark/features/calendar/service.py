import hashlib
from uuid import UUID

from sqlalchemy import select as select_columns
from sqlmodel import col, select

from waylark.core.errors import NotFoundError
from waylark.features.accounts.service import generate_calendar_token, get_user
from waylark.features.calendar.events import FeedPlan
from waylark.features.common.runtime import Transaction
from waylark.features.trips.access import select_visible_trips
from waylark.models.plans import Plan
from waylark.models.users import User

# Increment it when the same plans render differently, so that subscribers fetch them again.
FEED_FORMAT_VERSION = 1
FEED_COLUMNS = [getattr(Plan, field_name) for field_name in FeedPlan._fields]


def get_feed_trip_versions(transaction: Transaction, token: str) -> dict[UUID, int]:
    """Return the version of each trip in the feed of `token`. A free user's feed has none."""
    user = transaction.session.exec(select(User).where(User.calendar_token == token)).one_or_none()
    if user is None:
        raise NotFoundError("calendar not found")
    if not user.is_pro(transaction.now):
        return {}
    return {
        trip.id: trip.version for trip in transaction.session.exec(select_visible_trips(user.id))
    }


def build_etag(trip_versions: dict[UUID, int]) -> str:
    digest = hashlib.sha256(repr((FEED_FORMAT_VERSION, sorted(trip_versions.items()))).encode())
    return f'"{digest.hexdigest()[:32]}"'


def list_feed_plans(transaction: Transaction, trip_ids: list[UUID]) -> list[FeedPlan]:
    query = (
        select_columns(*FEED_COLUMNS)
        .where(col(Plan.trip_id).in_(trip_ids), col(Plan.deleted_at).is_(None))
        .order_by(col(Plan.starts_at), col(Plan.id))
    )
    return [FeedPlan(*row) for row in transaction.session.connection().execute(query).all()]


def regenerate_token(transaction: Transaction, user_id: UUID) -> None:
    get_user(transaction, user_id).calendar_token = generate_calendar_token()
    transaction.mark_user_changed(user_id)
