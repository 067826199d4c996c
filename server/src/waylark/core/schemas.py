from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ApiInput(ApiModel):
    """A request body. An unknown field is refused, so that a misspelled one is never lost."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


class SyncRecord(ApiModel):
    """A record that the phone stores."""

    id: UUID
