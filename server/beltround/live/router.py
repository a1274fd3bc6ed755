import asyncio
from contextlib import suppress
from typing import cast

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from beltround.accounts.caller import Caller
from beltround.accounts.tokens import decode_access_token
from beltround.core.dependencies import DatabaseDep, SettingsDep
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.schemas import Schema
from beltround.live.hub import ChangeHub
from beltround.live.subscription import Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(Schema):
    token: str


@router.websocket("/ws")
async def stream_changes(
    websocket: WebSocket, settings: SettingsDep, database: DatabaseDep
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = decode_access_token(settings, await _receive_token(websocket))
            caller = Caller(database, token)
            await _serve_subscription(
                websocket, Subscription(caller, settings.websocket_heartbeat_seconds)
            )
        except ApiError:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None


async def _serve_subscription(websocket: WebSocket, subscription: Subscription) -> None:
    """Send the subscription's messages until it raises or the client disconnects."""

    async def send_messages() -> None:
        async for message in subscription.stream_messages():
            await websocket.send_json(message)

    async def wait_for_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass

    with cast(ChangeHub, websocket.app.state.change_hub).subscribe(subscription):
        tasks = [asyncio.create_task(send_messages()), asyncio.create_task(wait_for_disconnect())]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()
