"""Reads and writes widgets with their views and rules, in one statement per table."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload, subqueryload

from pinrow.projects import models
from pinrow.projects.models import ViewRecord, WidgetRecord
from pinrow.projects.schemas import ChildModel, View, Widget

RuleRecord = TypeVar("RuleRecord", bound=models.ViewChildRecord)

# selectinload would issue further queries for every 500 views.
LOAD_VIEWS = subqueryload(WidgetRecord.views).options(
    joinedload(ViewRecord.group),
    subqueryload(ViewRecord.mappings),
    subqueryload(ViewRecord.filters),
    subqueryload(ViewRecord.sorts),
    subqueryload(ViewRecord.formats),
)


def load_widgets(session: Session, project_ids: list[UUID]) -> dict[UUID, list[Widget]]:
    widgets_by_project_id: dict[UUID, list[Widget]] = {project_id: [] for project_id in project_ids}
    records = session.scalars(
        select(WidgetRecord)
        .where(WidgetRecord.project_id.in_(project_ids))
        .order_by(WidgetRecord.order)
        .options(LOAD_VIEWS)
    ).all()
    for record in records:
        widget = Widget.model_validate(record, from_attributes=True, by_alias=False, by_name=True)
        widgets_by_project_id[record.project_id].append(widget)
        # replace_widgets adds new records with the same primary keys.
        session.expunge(record)
    return widgets_by_project_id


def replace_widgets(session: Session, project_id: UUID, widgets: list[Widget]) -> None:
    session.execute(delete(WidgetRecord).filter_by(project_id=project_id))
    session.add_all(
        WidgetRecord(
            **widget.model_dump(exclude={"views"}),
            project_id=project_id,
            order=widget_index,
            views=[build_view_record(view, index) for index, view in enumerate(widget.views)],
        )
        for widget_index, widget in enumerate(widgets)
    )


def build_view_record(view: View, index: int) -> ViewRecord:
    return ViewRecord(
        **view.model_dump(exclude={"mappings", "filters", "sorts", "group", "formats"}),
        order=index,
        mappings=build_rule_records(models.MappingRecord, view.mappings),
        filters=build_rule_records(models.FilterRuleRecord, view.filters),
        sorts=build_rule_records(models.SortRuleRecord, view.sorts),
        group=models.GroupRuleRecord(column=view.group.column) if view.group else None,
        formats=build_rule_records(models.FormatRuleRecord, view.formats),
    )


def build_rule_records(
    record_class: type[RuleRecord], rules: Sequence[ChildModel]
) -> list[RuleRecord]:
    return [record_class(**rule.model_dump(), order=index) for index, rule in enumerate(rules)]
