"""The output of `waylark parse-email`."""

import json
from datetime import UTC, datetime
from pathlib import Path

from waylark.features.email_parsing.pipeline import parse_email
from waylark.features.email_parsing.result import ParsedEmail


def print_parsed_emails(paths: list[Path]) -> None:
    """Print one JSON line for each file in `paths`, in order."""
    for path in paths:
        print(_format_result(parse_email(path.read_bytes(), received_at=datetime.now(UTC))))


def _format_result(parsed_email: ParsedEmail) -> str:
    result = parsed_email.model_dump(
        mode="json", by_alias=True, exclude_none=True, exclude={"text", "documents"}
    )
    for plan in result["plans"]:
        plan |= {name: plan[name][:5] for name in ("startTime", "endTime") if name in plan}
    # A cancellation that has only a code is shown as a plan without dates.
    result["plans"] += [code | {"status": "cancelled"} for code in result.pop("cancelledCodes")]
    return json.dumps(result, ensure_ascii=False)
