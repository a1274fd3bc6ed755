"""The health check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from beltround.core.dependencies import DatabaseDep
from beltround.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(database: DatabaseDep) -> Health:
    with database.sessions.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
