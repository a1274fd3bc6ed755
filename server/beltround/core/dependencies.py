"""Dependencies on application state.

They are `async` because FastAPI runs each `def` dependency in a worker thread.
"""

from typing import Annotated, cast

from fastapi import Depends
from starlette.requests import HTTPConnection

from beltround.core.database import Database
from beltround.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


SettingsDep = Annotated[Settings, Depends(get_settings)]
DatabaseDep = Annotated[Database, Depends(get_database)]
