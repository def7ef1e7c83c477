from alembic import context

import pinrow.app  # noqa: F401 (registers every model on Base.metadata)
from pinrow.database import Base, create_database_engine
from pinrow.settings import Settings

# Not an .ini option, whose interpolation would break on a percent-encoded password.
database_url = context.config.attributes.get("database_url") or Settings().database_url

engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
