"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("premium", sa.Boolean(), nullable=False),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "notion_authorizations",
        sa.Column("state_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("ticket_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notion_authorizations_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("state_hash", name=op.f("pk_notion_authorizations")),
        sa.UniqueConstraint("ticket_hash", name=op.f("uq_notion_authorizations_ticket_hash")),
    )
    op.create_index(
        op.f("ix_notion_authorizations_user_id"), "notion_authorizations", ["user_id"], unique=False
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("gsheets", "excel", "notion", "airtable", name="provider"),
            nullable=False,
        ),
        sa.Column("source_ref", sa.Text(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("sheet_id", sa.Text(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=True),
        sa.Column("table_name", sa.Text(), nullable=True),
        sa.Column("template_key", sa.Text(), nullable=True),
        sa.Column("reload_minutes", sa.Integer(), nullable=False),
        sa.Column("header_row_index", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_shared", sa.Boolean(), nullable=False),
        sa.Column("is_owner_premium", sa.Boolean(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "reload_minutes IN (15, 30, 60, 360, 1440)", name=op.f("ck_projects_reload_minutes")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_projects_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_owner_id"), "projects", ["owner_id"], unique=False)
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "images",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_images_projects"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", "id", name=op.f("pk_images")),
    )
    op.create_table(
        "memberships",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "editor", "viewer", name="role"), nullable=False),
        sa.Column(
            "joined_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_memberships_projects"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "share_invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "editor", "viewer", name="role"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.CheckConstraint("role <> 'owner'", name=op.f("ck_share_invites_role")),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_share_invites_projects"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_share_invites")),
    )
    op.create_index(
        op.f("ix_share_invites_project_id"), "share_invites", ["project_id"], unique=False
    )
    op.create_table(
        "snapshots",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_snapshots_projects"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_snapshots")),
    )
    op.create_table(
        "widgets",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size", sa.Enum("small", "medium", "large", name="widgetsize"), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_widgets_projects"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("project_id", "id", name=op.f("pk_widgets")),
    )
    op.create_table(
        "views",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("widget_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "layout",
            sa.Enum(
                "grid",
                "list",
                "card",
                "flipCard",
                "chart",
                "flow",
                "table",
                "form",
                "kanban",
                "gauge",
                "calendar",
                "photo",
                "qrCode",
                name="layout",
            ),
            nullable=False,
        ),
        sa.Column(
            "card_arrangement",
            sa.Enum("1x1", "1x2", "2x1", "2x2", "3x1", "3x2", name="cardarrangement"),
            nullable=True,
        ),
        sa.Column(
            "chart_type", sa.Enum("line", "bar", "pie", "doughnut", name="charttype"), nullable=True
        ),
        sa.Column("style", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "aggregation", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("gauge_max", sa.Double(), nullable=True),
        sa.Column(
            "recurrence", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["project_id", "widget_id"],
            ["widgets.project_id", "widgets.id"],
            name=op.f("fk_views_widgets"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", "widget_id", "id", name=op.f("pk_views")),
    )
    op.create_table(
        "filter_rules",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("widget_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("view_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("column", sa.Text(), nullable=False),
        sa.Column(
            "op",
            sa.Enum(
                "eq",
                "neq",
                "contains",
                "gt",
                "lt",
                "empty",
                "notEmpty",
                "today",
                "thisWeek",
                "nextWeek",
                "beforeToday",
                "onOrBeforeToday",
                "withinNextDays",
                "thisMonth",
                "lastMonth",
                "checked",
                "unchecked",
                name="operator",
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id", "widget_id", "view_id"],
            ["views.project_id", "views.widget_id", "views.id"],
            name=op.f("fk_filter_rules_views"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "project_id", "widget_id", "view_id", "id", name=op.f("pk_filter_rules")
        ),
    )
    op.create_table(
        "format_rules",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("widget_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("view_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("column", sa.Text(), nullable=False),
        sa.Column(
            "op",
            sa.Enum(
                "eq",
                "neq",
                "contains",
                "gt",
                "lt",
                "empty",
                "notEmpty",
                "today",
                "thisWeek",
                "nextWeek",
                "beforeToday",
                "onOrBeforeToday",
                "withinNextDays",
                "thisMonth",
                "lastMonth",
                "checked",
                "unchecked",
                name="operator",
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Text(), nullable=True),
        sa.Column("text_color", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id", "widget_id", "view_id"],
            ["views.project_id", "views.widget_id", "views.id"],
            name=op.f("fk_format_rules_views"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "project_id", "widget_id", "view_id", "id", name=op.f("pk_format_rules")
        ),
    )
    op.create_table(
        "group_rules",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("widget_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("view_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("column", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id", "widget_id", "view_id"],
            ["views.project_id", "views.widget_id", "views.id"],
            name=op.f("fk_group_rules_views"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", "widget_id", "view_id", name=op.f("pk_group_rules")),
    )
    op.create_table(
        "mappings",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("widget_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("view_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("slot", sa.Text(), nullable=False),
        sa.Column("column", sa.Text(), nullable=False),
        sa.Column(
            "render",
            sa.Enum("text", "image", "checkbox", "speech", "rating", name="rendertype"),
            nullable=False,
        ),
        sa.Column("speech_language", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id", "widget_id", "view_id"],
            ["views.project_id", "views.widget_id", "views.id"],
            name=op.f("fk_mappings_views"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "project_id", "widget_id", "view_id", "id", name=op.f("pk_mappings")
        ),
    )
    op.create_table(
        "sort_rules",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("widget_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("view_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("column", sa.Text(), nullable=False),
        sa.Column("dir", sa.Enum("asc", "desc", name="sortdirection"), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id", "widget_id", "view_id"],
            ["views.project_id", "views.widget_id", "views.id"],
            name=op.f("fk_sort_rules_views"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "project_id", "widget_id", "view_id", "id", name=op.f("pk_sort_rules")
        ),
    )


def downgrade() -> None:
    op.drop_table("sort_rules")
    op.drop_table("mappings")
    op.drop_table("group_rules")
    op.drop_table("format_rules")
    op.drop_table("filter_rules")
    op.drop_table("views")
    op.drop_table("widgets")
    op.drop_table("snapshots")
    op.drop_index(op.f("ix_share_invites_project_id"), table_name="share_invites")
    op.drop_table("share_invites")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("images")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_projects_owner_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_notion_authorizations_user_id"), table_name="notion_authorizations")
    op.drop_table("notion_authorizations")
    op.drop_table("users")
    op.drop_table("attempt_counters")
    for enum_name in (
        "cardarrangement",
        "charttype",
        "layout",
        "operator",
        "provider",
        "rendertype",
        "role",
        "sortdirection",
        "widgetsize",
    ):
        sa.Enum(name=enum_name).drop(op.get_bind())
