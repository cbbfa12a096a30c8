"""ASGI entry point: `uvicorn antinode.main:app`."""

from antinode.application import create_app
from antinode.config import Settings

app = create_app(Settings())
