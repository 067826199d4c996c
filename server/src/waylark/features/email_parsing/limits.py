"""Bounds on the input, which keep the parse time and memory of a hostile message small."""

from waylark.features.email_parsing.result import FailureReason

MAX_MESSAGE_BYTES = 25 * 1024 * 1024
MAX_MIME_PARTS = 200
MAX_NESTED_MESSAGES = 5
# A message of MAX_MESSAGE_BYTES in base64 has about 340,000 lines.
MAX_MESSAGE_LINES = 500_000
# The standard library compares each line with the boundary of every enclosing part.
MAX_BOUNDARY_COMPARISONS = 5_000_000
# HTML5 tree construction is quadratic in the number of unclosed elements.
MAX_HTML_TAGS = 40_000
MAX_HTML_LENGTH = 3_000_000
# It is also quadratic in the number of attributes of one tag.
MAX_HTML_TOKEN_LENGTH = 200_000
MAX_TEXT_LENGTH = 400_000
MAX_PDF_PAGES = 20
MAX_STRUCTURED_BYTES = 500_000
MAX_PLANS = 100
# The details of each stay or rental are searched for in the whole text.
MAX_PERIODS = 20
# Each section with a booking of its own is parsed as a document. Further ones are flagged.
MAX_SECTIONS = 20


class LimitExceededError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(f"The message exceeds a parser limit: {reason}")
        self.reason = reason


def enforce_size_limit(size: int, max_size: int) -> None:
    if size > max_size:
        raise LimitExceededError(FailureReason.TOO_LARGE)
