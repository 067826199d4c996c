"""The SMTP listener. It answers 250 only after the message is committed or dropped on purpose."""

import asyncio
import signal
import ssl

import structlog
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session, syntax

from waylark.core.errors import PayloadTooLargeError, RateLimitError
from waylark.core.settings import Settings
from waylark.features.common.runtime import Runtime
from waylark.features.email_import.delivery import MAX_ADDRESS_LENGTH, Delivery
from waylark.features.email_import.intake import check_recipient, receive_delivery
from waylark.features.email_import.text import sanitize_line
from waylark.features.email_parsing.limits import MAX_MESSAGE_BYTES
from waylark.integrations.dns_resolver import TemporaryDnsError

logger = structlog.get_logger()

MAX_RECIPIENT_COUNT = 10
# Each transfer holds its message in memory.
MAX_TRANSFER_COUNT = 40
SHUTDOWN_TIMEOUT_SECONDS = 20
READY_TIMEOUT_SECONDS = 30
RATE_LIMITED_REPLY = "451 4.7.1 Too many messages, try again later"


class ForwardingHandler:
    """aiosmtpd finds these hooks by name. Blocking work runs in threads."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self.transfers: set[asyncio.Future[None]] = set()

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, session: Session, envelope: Envelope, address: str, _options: list[str]
    ) -> str:
        if len(envelope.rcpt_tos) >= MAX_RECIPIENT_COUNT:
            return f"452 4.5.3 A message is limited to {MAX_RECIPIENT_COUNT} recipients"
        try:
            is_known = await asyncio.to_thread(
                check_recipient, self._runtime, address, get_peer_ip(session)
            )
        except RateLimitError:
            return RATE_LIMITED_REPLY
        if not is_known:
            return "550 5.1.1 No such forwarding address. Copy yours from Waylark's settings"
        envelope.rcpt_tos.append(address.lower())
        return "250 2.1.5 OK"

    async def handle_DATA(  # noqa: N802
        self, _server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        envelope_sender = (envelope.mail_from or "").removeprefix("<>").lower()
        delivery = Delivery(
            content=envelope.original_content or b"",
            envelope_sender=sanitize_line(envelope_sender, MAX_ADDRESS_LENGTH),
            peer_ip=get_peer_ip(session),
            helo_name=session.host_name or "",
        )
        try:
            for recipient in dict.fromkeys(envelope.rcpt_tos):
                await asyncio.to_thread(receive_delivery, self._runtime, delivery, recipient)
        except RateLimitError:
            return RATE_LIMITED_REPLY
        except TemporaryDnsError:
            return "451 4.4.3 The sender's DNS records are unavailable, try again later"
        except PayloadTooLargeError as error:
            return f"552 5.3.4 Message refused: {error.message}"
        # A dropped message gets 250 too: a bounce would go to an address that may be forged.
        return "250 2.0.0 OK"

    async def handle_exception(self, error: Exception) -> str:
        """aiosmtpd's default reply is a permanent 500 that includes the exception's text."""
        logger.error("smtp_command_failed", exc_info=error)
        return "451 4.3.0 Temporary failure, try again later"


class ForwardingProtocol(SMTP):
    # Booking emails often have lines of HTML far beyond the standard's 1,000 bytes.
    line_length_limit = 1024 * 1024

    @syntax("DATA")
    async def smtp_DATA(self, arg: str) -> None:  # noqa: N802
        """Track the transfer until its reply is sent, so that a shutdown can wait for it."""
        transfers = self.event_handler.transfers
        if len(transfers) >= MAX_TRANSFER_COUNT:
            await self.push(RATE_LIMITED_REPLY)
            return
        transfer = asyncio.ensure_future(super().smtp_DATA(arg))
        transfers.add(transfer)
        transfer.add_done_callback(transfers.discard)
        await transfer

    async def push(self, status: str | bytes) -> None:
        # aiosmtpd's two replies to an oversized message do not name the limit.
        if isinstance(status, str) and status.startswith("552 Error:"):
            status = f"552 5.3.4 A message is limited to {MAX_MESSAGE_BYTES // 1024**2} MB"
        await super().push(status)  # type: ignore[type-var]


class ForwardingServer(Controller):
    def factory(self) -> SMTP:
        return ForwardingProtocol(self.handler, **self.SMTP_kwargs)

    def stop(self, no_assert: bool = False) -> None:
        """Refuse new connections, and let the messages in transfer finish first."""
        asyncio.run_coroutine_threadsafe(self._drain_transfers(), self.loop).result()
        super().stop(no_assert)

    async def _drain_transfers(self) -> None:
        if self.server:
            self.server.close()
        if self.handler.transfers:
            await asyncio.wait(self.handler.transfers, timeout=SHUTDOWN_TIMEOUT_SECONDS)


def get_peer_ip(session: Session) -> str:
    return str(session.peer[0]) if session.peer else ""


def create_tls_context(settings: Settings) -> ssl.SSLContext | None:
    if settings.smtp_certificate_file is None:
        return None
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(settings.smtp_certificate_file, settings.smtp_private_key_file)
    return context


def create_smtp_server(runtime: Runtime) -> Controller:
    settings = runtime.settings
    return ForwardingServer(
        ForwardingHandler(runtime),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        ready_timeout=READY_TIMEOUT_SECONDS,
        server_hostname=settings.forwarding_domain,
        ident="Waylark",
        data_size_limit=MAX_MESSAGE_BYTES,
        tls_context=create_tls_context(settings),
        auth_exclude_mechanism=["LOGIN", "PLAIN"],
    )


def run_smtp_server(runtime: Runtime) -> None:
    """Serve until SIGINT or SIGTERM."""
    signals = {signal.SIGINT, signal.SIGTERM}
    # Blocked before the server's threads start, so that only `sigwait` receives them.
    signal.pthread_sigmask(signal.SIG_BLOCK, signals)
    server = create_smtp_server(runtime)
    server.start()
    signal.sigwait(signals)
    server.stop()
