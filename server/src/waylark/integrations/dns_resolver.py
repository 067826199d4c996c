from typing import Protocol


class DnsResolver(Protocol):
    def resolve_records(self, name: str, record_type: str) -> list[str]:
        """Return the records of `record_type` at `name`."""


def create_dns_resolver() -> DnsResolver:
    return None  # type: ignore[return-value]
