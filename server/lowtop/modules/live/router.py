import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from lowtop.modules.live.hub import HubUnavailableError, LiveHub, Subscription
from lowtop.modules.live.schemas import LiveEvent, SubscribeMessage


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(LiveHub(app.state.context)) as app.state.live_hub:
        yield


router = APIRouter(tags=["live"], lifespan=run_hub)


async def receive_subscriptions(websocket: WebSocket, subscription: Subscription) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        text = message.get("text") or ""
        subscription.product_ids = SubscribeMessage.model_validate_json(text).product_ids
        event = LiveEvent(type="subscribed", product_ids=subscription.product_ids)
        await websocket.send_text(event.model_dump_json())
    raise WebSocketDisconnect


async def send_changes(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        event = LiveEvent(type="changed", product_ids=await subscription.wait_for_changes())
        await websocket.send_text(event.model_dump_json())


async def serve_connection(websocket: WebSocket, hub: LiveHub) -> None:
    try:
        async with hub.subscribe() as subscription, asyncio.TaskGroup() as tasks:
            tasks.create_task(receive_subscriptions(websocket, subscription))
            tasks.create_task(send_changes(websocket, subscription))
    except* WebSocketDisconnect:
        pass
    except* ValidationError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "Expected {productIds: UUID[]}.")
    except* HubUnavailableError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


@router.websocket("/live")
async def stream_product_changes(websocket: WebSocket) -> None:
    """Report which products changed. Prices are public, so there is no authentication."""
    await websocket.accept()
    # The client can disconnect while the server is closing the connection.
    with suppress(WebSocketDisconnect):
        await serve_connection(websocket, websocket.app.state.live_hub)
