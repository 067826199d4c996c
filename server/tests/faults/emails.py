import smtplib
from datetime import date, timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid


def build_hotel_email(traveler, confirmation_code):
    check_in = date.today() + timedelta(days=60)
    message = EmailMessage()
    message["From"] = traveler.email
    message["To"] = traveler.account["forwardingAddress"]
    message["Subject"] = "Fwd: Your reservation at Hotel Miradouro is confirmed"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain="example.com")
    message.set_content(
        "Hotel: Hotel Miradouro\n"
        "Address: Rua das Flores 12, Lisbon, Portugal\n"
        f"Confirmation number: {confirmation_code}\n"
        f"Check-in: {check_in:%B %d, %Y} from 3:00 PM\n"
        f"Check-out: {check_in + timedelta(days=3):%B %d, %Y} by 11:00 AM\n"
    )
    return message


def send_email(smtp_port, message):
    with smtplib.SMTP("127.0.0.1", smtp_port, local_hostname="localhost", timeout=30) as client:
        client.send_message(message)
