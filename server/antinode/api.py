"""The routes and their OpenAPI document. Neither depends on settings."""

import json
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema
from starlette.types import Lifespan

from antinode import health
from antinode.accounts import routes as account_routes
from antinode.auth import routes as auth_routes
from antinode.live import routes as live_routes
from antinode.live.schemas import LiveAuthentication, LiveEvent
from antinode.moderation import routes as moderation_routes
from antinode.posts import routes as post_routes
from antinode.usage import routes as usage_routes

DESCRIPTION = (
    "Sign-in, community and usage API for the Antinode app. "
    "The WebSocket `/posts/live` takes one `LiveAuthentication` message "
    "and then sends `LiveEvent` messages."
)


class AntinodeApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the WebSocket messages, which FastAPI omits because no HTTP route uses them."""
        document = super().openapi()
        _, schemas = models_json_schema(
            [(LiveAuthentication, "validation"), (LiveEvent, "serialization")],
            ref_template="#/components/schemas/{model}",
        )
        document["components"]["schemas"].update(schemas["$defs"])
        return document


def build_operation_id(route: APIRoute) -> str:
    """The app's generated types are named after this, so renaming a route function breaks it."""
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = AntinodeApi(
        title="Antinode API",
        version="1.0.0",
        description=DESCRIPTION,
        generate_unique_id_function=build_operation_id,
        lifespan=lifespan,
        # The interactive pages load scripts from a third-party CDN.
        docs=None,
    )
    for module in (
        post_routes,
        live_routes,
        auth_routes,
        account_routes,
        moderation_routes,
        usage_routes,
        health,
    ):
        api.include_router(module.router)
    return api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2) + "\n"
