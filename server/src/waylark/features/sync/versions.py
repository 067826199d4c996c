from sqlalchemy import ColumnElement, case

from waylark.models.sync import UserVersion
from waylark.models.trips import Trip

# The version that stands for "send everything".
SNAPSHOT = 0


def choose_base_version(
    known_version: ColumnElement[int], table: type[Trip | UserVersion]
) -> ColumnElement[int]:
    """The version to send changes from. One ahead of the server's follows a restored backup."""
    is_usable = known_version.between(table.purged_version, table.version)
    return case((is_usable, known_version), else_=SNAPSHOT)
