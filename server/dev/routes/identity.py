from fastapi import APIRouter

from dev.fakes.identity_provider import create_id_token
from waylark.core.schemas import ApiInput
from waylark.features.auth.schemas import ProviderName
from waylark.features.common.dependencies import RuntimeDependency

router = APIRouter()


class IdTokenRequest(ApiInput):
    provider: ProviderName
    nonce: str
    email: str
    name: str


@router.post("/id-tokens")
async def issue_id_token(request: IdTokenRequest, runtime: RuntimeDependency) -> dict[str, str]:
    """Return the token that the provider would issue after its sign-in page."""
    claims = request.model_dump(exclude={"provider"})
    now = runtime.clock.get_current_time()
    return {"idToken": create_id_token(request.provider, now, sub=request.email, **claims)}
