from typing import Annotated

from fastapi import Query

from beltround.core.schemas import Id, Schema

SiteIdQuery = Annotated[
    Id | None, Query(alias="siteId", description="Defaults to all of the user's sites.")
]


class Site(Schema):
    id: Id
    name: str
    timezone: str


class Conveyor(Schema):
    id: Id
    site_id: Id
    code: str
    name: str
