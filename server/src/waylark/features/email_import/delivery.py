"""A message as the SMTP listener received it. Only its header is parsed here."""

import hashlib
import re
from dataclasses import dataclass
from email import policy
from email.parser import HeaderParser
from email.utils import getaddresses
from functools import cached_property

from waylark.core.errors import PayloadTooLargeError
from waylark.features.email_import.text import sanitize_line

MAX_HEADER_BYTES = 256 * 1024
# The standard library's parsers of header values are slower than linear.
MAX_HEADER_VALUE_LENGTH = 4000
MAX_ADDRESS_LENGTH = 254
HEADER_END_PATTERN = re.compile(rb"\r?\n\r?\n|\Z")


def parse_addresses(header_value: str) -> list[str]:
    """Return the lowercase addresses in `header_value`, never their display names."""
    try:
        pairs = getaddresses([" ".join(header_value[:MAX_HEADER_VALUE_LENGTH].split())])
    except RecursionError:
        return []
    return [
        sanitize_line(address.lower(), MAX_ADDRESS_LENGTH) for _, address in pairs if "@" in address
    ]


@dataclass(frozen=True)
class Delivery:
    content: bytes
    # Empty for a null sender.
    envelope_sender: str
    peer_ip: str
    helo_name: str

    @cached_property
    def header_length(self) -> int:
        header_end = HEADER_END_PATTERN.search(self.content)
        if header_end is None or header_end.start() > MAX_HEADER_BYTES:
            raise PayloadTooLargeError(f"the header is limited to {MAX_HEADER_BYTES // 1024} KB")
        return header_end.start()

    @cached_property
    def header_fields(self) -> list[tuple[str, str]]:
        header = self.content[: self.header_length].decode(errors="replace")
        return [(name.lower(), value) for name, value in HeaderParser().parsestr(header).items()]

    def list_header_values(self, name: str) -> list[str]:
        return [value for field_name, value in self.header_fields if field_name == name]

    @cached_property
    def from_address(self) -> str | None:
        """None unless the message has exactly one From header with exactly one address."""
        values = self.list_header_values("from")
        addresses = parse_addresses(values[0]) if len(values) == 1 else []
        return addresses[0] if len(addresses) == 1 else None

    @cached_property
    def subject(self) -> str:
        value = next(iter(self.list_header_values("subject")), "")[:MAX_HEADER_VALUE_LENGTH]
        try:
            return str(policy.default.header_fetch_parse("subject", value))
        except ValueError:
            return value

    @cached_property
    def digest(self) -> str:
        """Omits the trace and signature headers, which can differ between delivery attempts."""
        identity = [self.list_header_values(name) for name in ("message-id", "date", "subject")]
        content_hash = hashlib.sha256(ascii(identity).encode())
        content_hash.update(memoryview(self.content)[self.header_length :])
        return content_hash.hexdigest()
