from dev.fakes.clock import AdjustableClock
from dev.fakes.dns_resolver import FakeDnsResolver
from dev.fakes.flight_status_feed import FakeFlightStatusFeed
from dev.fakes.identity_provider import create_fake_identity_providers
from dev.fakes.mail_sender import FakeMailSender
from dev.fakes.price_feed import FakePriceFeed
from dev.fakes.push_sender import FakePushSender
from dev.fakes.receipt_validator import FakeReceiptValidator
from dev.fakes.store import FakeStore
from waylark.core.settings import Settings
from waylark.entrypoints.runtime import create_runtime
from waylark.features.common.runtime import Runtime
from waylark.integrations.container import Integrations


def create_fake_integrations(settings: Settings) -> Integrations:
    store = FakeStore(settings)
    return Integrations(
        dns_resolver=FakeDnsResolver(store),
        mail_sender=FakeMailSender(store),
        identity_providers=create_fake_identity_providers(),
        price_feed=FakePriceFeed(store),
        flight_status_feed=FakeFlightStatusFeed(store),
        push_sender=FakePushSender(store),
        receipt_validator=FakeReceiptValidator(store),
    )


def create_dev_runtime(settings: Settings) -> Runtime:
    clock = AdjustableClock(FakeStore(settings))
    return create_runtime(settings, create_fake_integrations(settings), clock)
