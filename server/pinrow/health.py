from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pinrow.context import DatabaseSession
from pinrow.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    session.execute(select(1))
    return Health(status="ok")
