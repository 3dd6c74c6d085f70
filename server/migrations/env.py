"""Runs Alembic on the app's database. Flask-Migrate provides the app context."""

from alembic import context

from wheeltap.database import Model, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
