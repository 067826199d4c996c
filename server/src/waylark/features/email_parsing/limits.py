"""Bounds on the input, which keep the parse time and memory of a hostile message small."""

from waylark.features.email_parsing.result import FailureReason

MAX_MESSAGE_BYTES = 25 * 1024 * 1024
MAX_MIME_PARTS = 200
MAX_NESTED_MESSAGES = 5
# HTML5 tree construction is quadratic in the number of unclosed elements.
MAX_HTML_TAGS = 40_000
MAX_TEXT_LENGTH = 400_000
MAX_PDF_PAGES = 20
MAX_STRUCTURED_BYTES = 500_000
MAX_PLANS = 100


class LimitExceededError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(f"The message exceeds a parser limit: {reason}")
        self.reason = reason


def enforce_size_limit(size: int, max_size: int) -> None:
    if size > max_size:
        raise LimitExceededError(FailureReason.TOO_LARGE)
