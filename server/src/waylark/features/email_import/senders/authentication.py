"""SPF and DKIM checks. Each raises TemporaryDnsError when DNS leaves the result unknown."""

import time
from functools import partial

import dkim
import spf

from waylark.features.email_import.delivery import Delivery, parse_addresses
from waylark.integrations.dns_resolver import DnsResolver, RecordType, TemporaryDnsError

SPF_TIMEOUT_SECONDS = 20
MAX_SIGNATURE_COUNT = 5


def get_domain(address: str) -> str:
    return address.rpartition("@")[2]


def are_domains_aligned(first: str, second: str) -> bool:
    """Whether the domains are equal, or one is a subdomain of the other."""
    parent, child = sorted((first.lower(), second.lower()), key=len)
    return "." in parent and f".{child}".endswith(f".{parent}")


class SpfQuery(spf.query):  # type: ignore[misc]
    """pyspf's evaluator, with its lookups sent to a `DnsResolver`."""

    def __init__(self, resolver: DnsResolver, delivery: Delivery) -> None:
        super().__init__(i=delivery.peer_ip, s=delivery.envelope_sender, h=delivery.helo_name)
        self._resolver = resolver
        self._deadline = time.monotonic() + SPF_TIMEOUT_SECONDS

    def dns(self, name: str, record_type: RecordType, **_options: object) -> list[object]:
        if time.monotonic() > self._deadline:
            raise TemporaryDnsError(f"SPF evaluation exceeded {SPF_TIMEOUT_SECONDS} seconds")
        records = self._resolver.resolve_records(name.lower().removesuffix("."), record_type)
        if record_type == "TXT":
            return [(record.encode(),) for record in records]
        if record_type == "MX":
            return [(int(preference), host) for preference, host in map(str.split, records)]
        return list(records)


def verify_spf(resolver: DnsResolver, delivery: Delivery) -> bool:
    """Whether the envelope sender's domain authorizes the peer's IP address."""
    result: str = SpfQuery(resolver, delivery).check()[0]
    return result == "pass"


def verify_dkim(resolver: DnsResolver, delivery: Delivery, recipient: str) -> bool:
    """Whether a domain aligned with From signed the whole message, addressed to `recipient`."""
    signature_count = len(delivery.list_header_values("dkim-signature"))
    for index in range(min(signature_count, MAX_SIGNATURE_COUNT)):
        try:
            if verify_signature(resolver, delivery, recipient, index):
                return True
        except TemporaryDnsError:
            raise
        except Exception:  # dkimpy raises built-in exception types for a malformed message.
            continue
    return False


def verify_signature(resolver: DnsResolver, delivery: Delivery, recipient: str, index: int) -> bool:
    verifier = dkim.DKIM(delivery.content)
    tags, _, _ = verifier.verify_headerprep(index)
    from_domain = get_domain(delivery.from_address or "")
    # With an l= tag, anyone can append text to the body and the signature stays valid.
    if b"l" in tags or not are_domains_aligned(tags[b"d"].decode(), from_domain):
        return False
    if not verifier.verify(idx=index, dnsfunc=partial(resolve_public_key, resolver)):
        return False

    signed_headers = {name.lower(): value for name, value in verifier.signed_headers}
    # Without this check, a message that the user signed for anyone else could be replayed.
    is_recipient_signed = any(
        recipient in parse_addresses(signed_headers.get(name, b"").decode(errors="replace"))
        for name in (b"to", b"cc")
    )
    return b"from" in signed_headers and is_recipient_signed


def resolve_public_key(resolver: DnsResolver, name: bytes, **_options: object) -> bytes | None:
    records = resolver.resolve_records(name.decode().lower().removesuffix("."), "TXT")
    return records[0].encode() if records else None
