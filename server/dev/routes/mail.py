from fastapi import APIRouter

from dev.fakes.mail_sender import FakeMailSender
from dev.routes.dependencies import StoreDependency

router = APIRouter()


@router.get("/mail")
def list_mail(store: StoreDependency, to: str | None = None) -> list[dict[str, str]]:
    """Outbound mail, oldest first."""
    return FakeMailSender(store).list_messages(to)
