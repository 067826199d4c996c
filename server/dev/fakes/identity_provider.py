from dev.fakes.store import FakeStore
from waylark.core.settings import Settings
from waylark.integrations.identity_provider import IdentityProvider


def create_fake_identity_providers(
    settings: Settings, store: FakeStore
) -> dict[str, IdentityProvider]:
    return {}
