from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, TypeDecorator, create_engine

from antinode.config import DatabaseSettings
from antinode.database import build_sqlalchemy_url
from antinode.tables import metadata


def render_item(kind: str, item: object, _: AutogenContext) -> str | Literal[False]:
    """Write SQLModel's column types as plain SQLAlchemy types, which migrations can rely on."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
