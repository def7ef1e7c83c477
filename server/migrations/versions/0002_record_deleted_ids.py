"""Record the ids of deleted projects and widgets."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deleted_projects",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_deleted_projects_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "project_id", name=op.f("pk_deleted_projects")),
    )
    op.add_column(
        "projects",
        sa.Column("deleted_widget_ids", postgresql.JSONB(), server_default="[]", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("projects", "deleted_widget_ids")
    op.drop_table("deleted_projects")
