from pathlib import Path
from typing import Any

from pydantic import Field, ImportString, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of settings that `waylark migrate` needs."""

    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    """Process configuration, read from environment variables of the same name in upper case."""

    redis_url: str
    redis_key_prefix: str = "waylark"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    forwarding_domain: str
    storage_directory: Path
    log_level: str = "INFO"

    # The inbound SMTP listener. STARTTLS is offered when both files are set.
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 2525
    smtp_certificate_file: Path | None = None
    smtp_private_key_file: Path | None = None

    # The relay for outbound mail, such as smtp://user:password@host:587.
    outbound_smtp_url: SecretStr | None = None
    outbound_from_address: str | None = None

    # OAuth client ids. A provider without any is not offered.
    apple_client_ids: list[str] = Field(default_factory=list)
    google_client_ids: list[str] = Field(default_factory=list)
    # The Sign in with Apple key, in PEM format. Required with `apple_client_ids`.
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    # Import paths ("package.module:factory") of zero-argument factories.
    price_feed: ImportString[Any] | None = None
    flight_status_feed: ImportString[Any] | None = None
    push_sender: ImportString[Any] | None = None
    receipt_validator: ImportString[Any] | None = None
    # Replaces the operating system's name servers for sender authentication.
    dns_resolver: ImportString[Any] | None = None
