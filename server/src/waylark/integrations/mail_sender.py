from email.message import EmailMessage
from typing import Protocol

from waylark.core.settings import Settings


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Hand `message` to the mail relay. An exception means that it was not accepted."""


def create_mail_sender(settings: Settings) -> MailSender | None:
    return None
