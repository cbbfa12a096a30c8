"""ASGI entry point: `uvicorn antinode.main:app`."""

from antinode.application import create_app
from antinode.config import Settings
from antinode.log_filters import install_log_filters

install_log_filters()
app = create_app(Settings())
