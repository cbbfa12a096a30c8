import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from antinode.auth.service import authenticate_token
from antinode.errors import ApiError, ErrorCode
from antinode.live.broadcaster import Broadcaster
from antinode.live.schemas import CloseCode, LiveAuthentication
from antinode.live.subscription import Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


async def authenticate_socket(websocket: WebSocket, subscription: Subscription) -> CloseCode | None:
    """Set `subscription.session_id` from the first message, or return the reason to close."""
    state = websocket.app.state
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        token = LiveAuthentication.model_validate_json(message.get("text") or "").token
        async with state.session_pool.open_session(is_read_only=True) as database:
            caller = await authenticate_token(database, state.settings, token)
    except TimeoutError:
        return CloseCode.AUTHENTICATION_TIMEOUT
    except ValidationError:
        return CloseCode.UNAUTHENTICATED
    except ApiError as error:
        is_rejected = error.body.code is ErrorCode.UNAUTHENTICATED
        return CloseCode.UNAUTHENTICATED if is_rejected else CloseCode.TRY_AGAIN
    except SQLAlchemyError:
        return CloseCode.TRY_AGAIN
    subscription.session_id = caller.session_id
    return None


async def send_outbox(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await subscription.outbox.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def relay_events(websocket: WebSocket, subscription: Subscription) -> None:
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(send_outbox(websocket, subscription))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()


@router.websocket("/posts/live")
async def stream_post_events(websocket: WebSocket) -> None:
    broadcaster: Broadcaster = websocket.app.state.broadcaster
    is_listening = await broadcaster.wait_until_listening()
    # Subscribing before the handshake ends means that an open socket has missed no event.
    with broadcaster.subscribe() as subscription, suppress(WebSocketDisconnect):
        await websocket.accept()
        if not is_listening:
            await websocket.close(CloseCode.TRY_AGAIN)
        elif close_code := await authenticate_socket(websocket, subscription):
            await websocket.close(close_code)
        else:
            await relay_events(websocket, subscription)
