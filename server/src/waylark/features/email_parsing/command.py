"""The output of `waylark parse-email`."""

from datetime import UTC, datetime
from pathlib import Path

from waylark.features.email_parsing.pipeline import parse_email


def print_parsed_emails(paths: list[Path]) -> None:
    """Print one JSON line for each file in `paths`, in order."""
    for path in paths:
        parsed_email = parse_email(path.read_bytes(), received_at=datetime.now(UTC))
        print(
            parsed_email.model_dump_json(
                by_alias=True, exclude_none=True, exclude={"text", "documents"}
            )
        )
