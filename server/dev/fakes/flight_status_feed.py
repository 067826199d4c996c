from dev.fakes.store import FakeStore


class FakeFlightStatusFeed:
    def __init__(self, store: FakeStore) -> None:
        self._store = store
