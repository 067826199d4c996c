from waylark.core.clock import Clock, SystemClock
from waylark.core.database import create_database_engine
from waylark.core.logging import configure_logging
from waylark.core.rate_limits import RateLimiter
from waylark.core.settings import Settings
from waylark.features.common.runtime import Runtime
from waylark.features.flights.listener import refresh_flight_tracking
from waylark.features.price_watch.listener import refresh_price_watches
from waylark.integrations.change_publisher import SocketChangePublisher
from waylark.integrations.container import Integrations
from waylark.integrations.dns_resolver import create_dns_resolver
from waylark.integrations.identity_provider import create_identity_providers
from waylark.integrations.mail_sender import create_mail_sender
from waylark.integrations.task_queue import CeleryTaskQueue


def create_runtime(settings: Settings, integrations: Integrations, clock: Clock) -> Runtime:
    return Runtime(
        settings=settings,
        engine=create_database_engine(settings),
        clock=clock,
        integrations=integrations,
        rate_limiter=RateLimiter(settings.redis_url, settings.redis_key_prefix),
        task_queue=CeleryTaskQueue(settings),
        change_publisher=SocketChangePublisher(settings),
        plan_listeners=(refresh_price_watches, refresh_flight_tracking),
    )


def create_production_runtime() -> Runtime:
    settings = Settings()
    configure_logging(settings.log_level)
    integrations = Integrations(
        dns_resolver=(settings.dns_resolver or create_dns_resolver)(),
        mail_sender=create_mail_sender(settings),
        identity_providers=create_identity_providers(settings),
        price_feed=settings.price_feed and settings.price_feed(),
        flight_status_feed=settings.flight_status_feed and settings.flight_status_feed(),
        push_sender=settings.push_sender and settings.push_sender(),
        receipt_validator=settings.receipt_validator and settings.receipt_validator(),
    )
    return create_runtime(settings, integrations, SystemClock())
