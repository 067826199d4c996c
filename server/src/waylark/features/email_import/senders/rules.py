"""Decides whether a delivery comes from one of the user's addresses."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import Enum, auto
from functools import partial

from waylark.features.email_import.delivery import Delivery
from waylark.features.email_import.senders.authentication import (
    are_domains_aligned,
    get_domain,
    verify_dkim,
    verify_spf,
)
from waylark.integrations.dns_resolver import DnsResolver, TemporaryDnsError

GMAIL_DOMAINS = ("gmail.com", "googlemail.com")
# Automatic forwarding keeps From and tags the envelope: sam+caf_=alias=domain@gmail.com.
FORWARDING_TAG_PATTERN = re.compile(r"\+(?:caf_|srs)=[^@]*(?=@)")


class Verdict(Enum):
    ACCEPTED = auto()
    UNLISTED = auto()
    UNVERIFIED = auto()


@dataclass(frozen=True)
class SenderCheck:
    verdict: Verdict
    # The address that the verdict is about. Empty when the message names none.
    address: str


def normalize_address(address: str) -> str:
    """Gmail ignores dots and plus tags, so its users spell one mailbox in several ways."""
    local_part, _, domain = address.rpartition("@")
    if domain not in GMAIL_DOMAINS:
        return address
    return f"{local_part.partition('+')[0].replace('.', '')}@gmail.com"


def check_sender(
    resolver: DnsResolver, delivery: Delivery, recipient: str, listed_addresses: Iterable[str]
) -> SenderCheck:
    """Raise TemporaryDnsError when no check passed and one of them may pass later."""
    listed = set(map(normalize_address, listed_addresses))
    from_address = delivery.from_address or ""
    envelope_address, tag_count = FORWARDING_TAG_PATTERN.subn("", delivery.envelope_sender)
    is_auto_forward = tag_count > 0
    check_spf = partial(verify_spf, resolver, delivery)

    checks: list[tuple[str, Callable[[], bool]]] = []
    if normalize_address(envelope_address) in listed:
        checks.append((envelope_address, check_spf))
    if normalize_address(from_address) in listed:
        # The SPF result of an automatic forward vouches for the forwarder, not for From.
        spf_domain = get_domain(envelope_address) or delivery.helo_name
        if not (checks or is_auto_forward) and are_domains_aligned(
            spf_domain, get_domain(from_address)
        ):
            checks.append((from_address, check_spf))
        checks.append((from_address, partial(verify_dkim, resolver, delivery, recipient)))

    if not checks:
        address = envelope_address if is_auto_forward else from_address or envelope_address
        return SenderCheck(Verdict.UNLISTED, address)
    return run_checks(checks)


def run_checks(checks: list[tuple[str, Callable[[], bool]]]) -> SenderCheck:
    dns_error = None
    for address, verify in checks:
        try:
            if verify():
                return SenderCheck(Verdict.ACCEPTED, address)
        except TemporaryDnsError as error:
            dns_error = error
    if dns_error:
        raise dns_error
    return SenderCheck(Verdict.UNVERIFIED, checks[-1][0])
