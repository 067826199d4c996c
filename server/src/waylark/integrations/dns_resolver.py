from typing import Literal, Protocol

import dns.exception
import dns.name
import dns.resolver
from dns.rdata import Rdata
from dns.rdtypes.txtbase import TXTBase

RecordType = Literal["A", "AAAA", "MX", "PTR", "TXT"]

LOOKUP_TIMEOUT_SECONDS = 5


class TemporaryDnsError(Exception):
    """A lookup timed out or its name servers failed, so the answer is unknown."""


class DnsResolver(Protocol):
    def resolve_records(self, name: str, record_type: RecordType) -> list[str]:
        """Return the records at `name`, or raise TemporaryDnsError.

        A TXT record is its strings joined, and an MX record is "preference host".
        """


class SystemDnsResolver:
    """Queries the name servers that the operating system is configured with."""

    def resolve_records(self, name: str, record_type: RecordType) -> list[str]:
        try:
            absolute_name = dns.name.from_text(name)
        except dns.exception.DNSException:
            return []
        try:
            answer = dns.resolver.resolve(
                absolute_name, record_type, lifetime=LOOKUP_TIMEOUT_SECONDS
            )
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer):
            return []
        except dns.exception.DNSException as error:
            raise TemporaryDnsError(f"{record_type} lookup failed") from error
        return [format_record(record) for record in answer]


def format_record(record: Rdata) -> str:
    if isinstance(record, TXTBase):
        return b"".join(record.strings).decode(errors="replace")
    return record.to_text().removesuffix(".")


def create_dns_resolver() -> DnsResolver:
    return SystemDnsResolver()
