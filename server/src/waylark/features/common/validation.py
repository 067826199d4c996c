from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from waylark.core.errors import InvalidFieldError


def get_changed_fields(changes: BaseModel) -> dict[str, Any]:
    """Return the fields that the caller sent. Empty text clears a field, as null does."""
    fields = changes.model_dump(exclude_unset=True)
    return {name: None if value == "" else value for name, value in fields.items()}


def get_initial_fields(changes: BaseModel) -> dict[str, Any]:
    """Return the fields of a new record that have a value. The others keep their defaults."""
    return {name: value for name, value in get_changed_fields(changes).items() if value is not None}


def correct_deletion_time(fields: dict[str, Any], now: datetime) -> None:
    """Retention counts from `deleted_at`, so it must not depend on the device's clock."""
    if fields.get("deleted_at"):
        fields["deleted_at"] = now


def require_fields(fields: Mapping[str, Any], field_names: Iterable[str]) -> None:
    for field_name in field_names:
        if fields.get(field_name) is None:
            raise InvalidFieldError(to_camel(field_name), "a value is required", code="required")


def refuse_cleared_fields(fields: Mapping[str, Any], field_names: Iterable[str]) -> None:
    require_fields(fields, [field_name for field_name in field_names if field_name in fields])
