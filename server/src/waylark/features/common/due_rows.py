from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar


def select_due_ids(
    id_column: Mapped[Any], due_at_column: Mapped[Any], now: datetime, limit: int
) -> SelectOfScalar[Any]:
    """Lock up to `limit` due rows, earliest first, skipping those that another worker holds."""
    due_ids = (
        select(id_column)
        .where(due_at_column <= now)
        .order_by(due_at_column)
        .limit(limit)
        .with_for_update(skip_locked=True, key_share=True)
        # PostgreSQL can run a plain subquery more than once, which locks more than `limit` rows.
        .cte()
    )
    return select(due_ids.c[0])
