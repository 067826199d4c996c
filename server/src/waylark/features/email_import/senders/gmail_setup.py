"""The message with which Gmail asks an address to consent to automatic forwarding."""

import re
from dataclasses import dataclass
from email import message_from_bytes, policy

from waylark.features.email_import.delivery import Delivery

GMAIL_SETUP_SENDER = "forwarding-noreply@google.com"
# The message also has a link that cancels the request, whose path starts with /mail/uf-.
LINK_PATTERN = re.compile(r"https://mail(?:-settings)?\.google\.com/mail/vf-[!#-;=?-~]{1,1000}")
CODE_PATTERN = re.compile(r"\(#(\d{6,12})\)")
ADDRESS_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,4}", re.ASCII)


@dataclass(frozen=True)
class GmailSetupRequest:
    mailbox_address: str | None
    confirmation_url: str | None
    confirmation_code: str | None


def parse_setup_request(delivery: Delivery) -> GmailSetupRequest:
    """Reads only patterns, because Gmail writes the message in its user's language."""
    body = message_from_bytes(delivery.content, policy=policy.default).get_body(("plain", "html"))
    text = body.get_content() if body else ""
    address = ADDRESS_PATTERN.search(delivery.subject)
    link = LINK_PATTERN.search(text)
    code = CODE_PATTERN.search(delivery.subject)
    return GmailSetupRequest(
        mailbox_address=address[0].lower() if address else None,
        confirmation_url=link[0] if link else None,
        confirmation_code=code[1] if code else None,
    )
