from dataclasses import dataclass, field

from waylark.integrations.dns_resolver import DnsResolver
from waylark.integrations.flight_status_feed import FlightStatusFeed
from waylark.integrations.identity_provider import IdentityProvider
from waylark.integrations.mail_sender import MailSender
from waylark.integrations.price_feed import PriceFeed
from waylark.integrations.push_sender import PushSender
from waylark.integrations.receipt_validator import ReceiptValidator


@dataclass(frozen=True)
class Integrations:
    """The external systems. None means that the capability is unavailable."""

    dns_resolver: DnsResolver
    mail_sender: MailSender | None = None
    identity_providers: dict[str, IdentityProvider] = field(default_factory=dict)
    price_feed: PriceFeed | None = None
    flight_status_feed: FlightStatusFeed | None = None
    push_sender: PushSender | None = None
    receipt_validator: ReceiptValidator | None = None
