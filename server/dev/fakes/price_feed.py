from dev.fakes.store import FakeStore


class FakePriceFeed:
    def __init__(self, store: FakeStore) -> None:
        self._store = store
