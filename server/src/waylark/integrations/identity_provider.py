from typing import Protocol

from waylark.core.settings import Settings


class IdentityProvider(Protocol):
    issuers: list[str]


def create_identity_providers(settings: Settings) -> dict[str, IdentityProvider]:
    return {}
