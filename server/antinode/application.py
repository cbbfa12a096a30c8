"""Assembles the API with its settings, database and middleware."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from antinode.api import create_api
from antinode.body_limit import MAX_BODY_BYTES, JsonBodyLimitMiddleware
from antinode.cache_control import NoStoreMiddleware
from antinode.config import Settings
from antinode.error_handlers import register_error_handlers
from antinode.live.broadcaster import Broadcaster
from antinode.session_pool import SessionPool


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.session_pool = SessionPool(settings)
    app.state.broadcaster = Broadcaster(settings.database_url, app.state.session_pool)
    async with app.state.broadcaster.run_in_background():
        yield
    await app.state.session_pool.engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = create_api(manage_resources)
    app.state.settings = settings
    register_error_handlers(app)
    app.add_middleware(JsonBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app
