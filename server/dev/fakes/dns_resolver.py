from dev.fakes.store import FakeStore
from waylark.integrations.dns_resolver import RecordType, TemporaryDnsError

LOCAL_SPF_RECORD = (
    "v=spf1 ip4:127.0.0.0/8 ip4:10.0.0.0/8 ip4:172.16.0.0/12 ip4:192.168.0.0/16"
    " ip6:::1 ip6:fc00::/7 -all"
)


class FakeDnsResolver:
    """By default every domain authorizes local addresses, so unsigned local mail passes SPF."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def resolve_records(self, name: str, record_type: RecordType) -> list[str]:
        if self._store.get_value(f"dns:{name}:is_unreachable"):
            raise TemporaryDnsError(f"{record_type} lookup of {name} timed out")
        default_records = [LOCAL_SPF_RECORD] if record_type == "TXT" else []
        records: list[str] = self._store.get_value(f"dns:{name}:{record_type}", default_records)
        return records

    def set_records(self, name: str, record_type: RecordType, records: list[str]) -> None:
        self._store.set_value(f"dns:{name}:{record_type}", records)

    def set_unreachable(self, name: str, is_unreachable: bool = True) -> None:
        self._store.set_value(f"dns:{name}:is_unreachable", is_unreachable)
