"""Forward an .eml file from the pro dev account to its forwarding address."""

import argparse
import os
import smtplib
import sys
from email import message_from_bytes, policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path

from sqlmodel import Session, select

from dev.databases import get_database_url
from dev.stack import DEV_DATABASE_NAME, LOOPBACK_HOST, SHARED_ENVIRONMENT
from dev.stack_settings import StackSettings
from waylark.core.database import create_database_engine
from waylark.core.settings import DatabaseSettings
from waylark.models.users import User

ACCOUNT_EMAIL = "pro@waylark.example"
# Refolding would rewrite the headers of the attached message.
EMAIL_POLICY = policy.SMTP.clone(refold_source="none")


def build_forward(raw_email: bytes, sender: str, recipient: str) -> bytes:
    """Return a message from `sender` that carries `raw_email` as an attachment."""
    original = message_from_bytes(raw_email, policy=EMAIL_POLICY)
    message = EmailMessage(EMAIL_POLICY)
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = " ".join(f"Fwd: {original.get('Subject', '')}".split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.partition("@")[2])
    message.set_content("The confirmation is attached.")
    message.add_attachment(original)
    return message.as_bytes()


def get_forwarding_address() -> str:
    settings = DatabaseSettings(database_url=get_database_url(DEV_DATABASE_NAME))
    with Session(create_database_engine(settings)) as session:
        alias = session.exec(
            select(User.forwarding_alias).where(User.email == ACCOUNT_EMAIL)
        ).one_or_none()
    if alias is None:
        sys.exit(f"{ACCOUNT_EMAIL} does not exist. Run `npm run dev -- --reset`.")
    return f"{alias}@{SHARED_ENVIRONMENT['FORWARDING_DOMAIN']}"


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run dev:forward --", description=__doc__)
    parser.add_argument("file", type=Path)
    # npm changes the working directory and records the user's in INIT_CWD.
    email_path = Path(os.environ.get("INIT_CWD", ".")) / parser.parse_args().file
    if not email_path.is_file():
        sys.exit(f"{email_path} is not a file.")

    smtp_port = StackSettings().smtp_port
    try:
        with smtplib.SMTP(LOOPBACK_HOST, smtp_port, local_hostname="localhost") as client:
            recipient = get_forwarding_address()
            message = build_forward(email_path.read_bytes(), ACCOUNT_EMAIL, recipient)
            client.sendmail(ACCOUNT_EMAIL, recipient, message)
    except ConnectionRefusedError:
        sys.exit(f"Nothing listens on SMTP port {smtp_port}. Start `npm run dev` first.")
    except smtplib.SMTPException as error:
        sys.exit(f"The SMTP listener refused the message: {error}")
    print(f"Forwarded to {recipient}. Sign in as {ACCOUNT_EMAIL} to see it.")


if __name__ == "__main__":
    main()
