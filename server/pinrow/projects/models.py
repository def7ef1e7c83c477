"""A child's primary key starts with its parent's, so client ids cannot collide across projects."""

from datetime import datetime
from functools import partial
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, ForeignKeyConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from pinrow.accounts.models import UserReference
from pinrow.database import Base
from pinrow.projects import enums

ProjectReference = Annotated[UUID, mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))]
ChildKey = Annotated[str, mapped_column(Uuid(as_uuid=False), primary_key=True)]
JsonObject = dict[str, Any]

declare_children = partial(relationship, cascade="all", passive_deletes=True, lazy="raise")


class ViewChildRecord(Base):
    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    widget_id: Mapped[ChildKey] = mapped_column(sort_order=-1)
    view_id: Mapped[ChildKey] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[ForeignKeyConstraint]:
        columns = ["project_id", "widget_id", "view_id"]
        view_key = ["views.project_id", "views.widget_id", "views.id"]
        return (ForeignKeyConstraint(columns, view_key, ondelete="CASCADE"),)


class MappingRecord(ViewChildRecord):
    __tablename__ = "mappings"

    id: Mapped[ChildKey]
    order: Mapped[int]
    slot: Mapped[str]
    column: Mapped[str]
    render: Mapped[enums.RenderType]
    speech_language: Mapped[str | None]


class FilterRuleRecord(ViewChildRecord):
    __tablename__ = "filter_rules"

    id: Mapped[ChildKey]
    order: Mapped[int]
    column: Mapped[str]
    op: Mapped[enums.Operator]
    value: Mapped[str | None]


class SortRuleRecord(ViewChildRecord):
    __tablename__ = "sort_rules"

    id: Mapped[ChildKey]
    order: Mapped[int]
    column: Mapped[str]
    dir: Mapped[enums.SortDirection]


class GroupRuleRecord(ViewChildRecord):
    __tablename__ = "group_rules"

    column: Mapped[str]


class FormatRuleRecord(ViewChildRecord):
    __tablename__ = "format_rules"

    id: Mapped[ChildKey]
    order: Mapped[int]
    column: Mapped[str]
    op: Mapped[enums.Operator]
    value: Mapped[str | None]
    text_color: Mapped[str]


class ViewRecord(Base):
    __tablename__ = "views"
    __table_args__ = (
        ForeignKeyConstraint(
            ["project_id", "widget_id"], ["widgets.project_id", "widgets.id"], ondelete="CASCADE"
        ),
    )

    project_id: Mapped[UUID] = mapped_column(primary_key=True)
    widget_id: Mapped[ChildKey]
    id: Mapped[ChildKey]
    order: Mapped[int]
    name: Mapped[str]
    layout: Mapped[enums.Layout]
    card_arrangement: Mapped[enums.CardArrangement | None]
    chart_type: Mapped[enums.ChartType | None]
    style: Mapped[JsonObject] = mapped_column(JSONB)
    aggregation: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))
    gauge_max: Mapped[float | None] = mapped_column(Double)
    recurrence: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))

    mappings: Mapped[list[MappingRecord]] = declare_children(order_by=MappingRecord.order)
    filters: Mapped[list[FilterRuleRecord]] = declare_children(order_by=FilterRuleRecord.order)
    sorts: Mapped[list[SortRuleRecord]] = declare_children(order_by=SortRuleRecord.order)
    group: Mapped[GroupRuleRecord | None] = declare_children()
    formats: Mapped[list[FormatRuleRecord]] = declare_children(order_by=FormatRuleRecord.order)


class WidgetRecord(Base):
    __tablename__ = "widgets"

    project_id: Mapped[ProjectReference] = mapped_column(primary_key=True)
    id: Mapped[ChildKey]
    order: Mapped[int]
    name: Mapped[str]
    size: Mapped[enums.WidgetSize]

    views: Mapped[list[ViewRecord]] = declare_children(order_by=ViewRecord.order)


class ProjectRecord(Base):
    __tablename__ = "projects"
    __table_args__ = (
        CheckConstraint("reload_minutes IN (15, 30, 60, 360, 1440)", name="reload_minutes"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UserReference] = mapped_column(index=True)
    name: Mapped[str]
    provider: Mapped[enums.Provider]
    source_ref: Mapped[str]
    source_name: Mapped[str]
    sheet_id: Mapped[str]
    sheet_name: Mapped[str | None]
    table_name: Mapped[str | None]
    template_key: Mapped[str | None]
    reload_minutes: Mapped[int]
    header_row_index: Mapped[int | None]
    updated_at: Mapped[datetime]
    revision: Mapped[int]
    deleted_widget_ids: Mapped[list[str]] = mapped_column(JSONB, server_default="[]")
    # The values that clients received with this revision; see revisions.py.
    is_shared: Mapped[bool]
    is_owner_premium: Mapped[bool]
    member_count: Mapped[int]


class DeletedProjectRecord(Base):
    """Keeps a client that repeats a creation after a lost response from undoing a deletion."""

    __tablename__ = "deleted_projects"

    owner_id: Mapped[UserReference] = mapped_column(primary_key=True)
    project_id: Mapped[UUID] = mapped_column(primary_key=True)
