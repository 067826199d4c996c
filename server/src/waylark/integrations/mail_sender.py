import asyncio
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from waylark.core.settings import Settings

SEND_TIMEOUT_SECONDS = 20


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Hand `message` to the mail relay. An exception means that it was not accepted."""


class SmtpMailSender:
    """Sends through the relay at `url`: smtp://[user:password@]host[:port], or smtps://."""

    def __init__(self, url: str) -> None:
        self._url = urlsplit(url)
        if self._url.scheme not in ("smtp", "smtps") or not self._url.hostname:
            raise ValueError("OUTBOUND_SMTP_URL must be smtp://host or smtps://host")

    def send_message(self, message: EmailMessage) -> None:
        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        delivery = aiosmtplib.send(
            message,
            hostname=url.hostname,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=uses_implicit_tls,
            # None upgrades only when the relay offers it, which could expose the password.
            start_tls=True if url.username and not uses_implicit_tls else None,
        )
        asyncio.run(asyncio.wait_for(delivery, SEND_TIMEOUT_SECONDS))


def create_mail_sender(settings: Settings) -> MailSender | None:
    url = settings.outbound_smtp_url
    return SmtpMailSender(url.get_secret_value()) if url else None
