from dev.fakes.store import FakeStore


class FakeDnsResolver:
    def __init__(self, store: FakeStore) -> None:
        self._store = store
