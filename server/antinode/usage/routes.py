from fastapi import APIRouter

from antinode.dependencies import AppSettings, ClientNetwork, Database
from antinode.errors import ErrorCode, declare_errors
from antinode.usage import service
from antinode.usage.schemas import UsageEvent

router = APIRouter(tags=["usage"])


@router.post("/usage", status_code=204, responses=declare_errors(ErrorCode.RATE_LIMITED))
async def record_usage(
    body: UsageEvent, database: Database, settings: AppSettings, network: ClientNetwork
) -> None:
    """Adds one to today's counter for the event. Takes no token."""
    await service.record_usage(database, settings, body, network)
