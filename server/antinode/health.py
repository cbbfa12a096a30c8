from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from antinode.dependencies import Database
from antinode.errors import declare_errors
from antinode.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=declare_errors())
async def get_health(database: Database) -> Health:
    """Succeeds when this worker can query the database."""
    await database.exec(select(literal(1)))
    return Health(status="ok")
