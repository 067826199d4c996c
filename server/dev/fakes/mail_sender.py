from email.message import EmailMessage

from dev.fakes.store import FakeStore


class FakeMailSender:
    """Records messages instead of delivering them."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def send_message(self, message: EmailMessage) -> None:
        record = {
            "to": str(message["To"]),
            "subject": str(message["Subject"]),
            "body": message.get_content(),
        }
        self._store.append_item("mail", record)

    def list_messages(self, recipient: str | None = None) -> list[dict[str, str]]:
        messages = self._store.list_items("mail")
        return [message for message in messages if recipient in (None, message["to"])]
