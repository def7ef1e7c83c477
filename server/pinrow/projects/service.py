from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from pinrow.accounts.users import get_user
from pinrow.billing.plans import check_plan_limits, get_plan_limits
from pinrow.billing.schemas import PremiumFeature
from pinrow.errors import ApiError, ErrorCode, PremiumRequiredError
from pinrow.images.service import update_image_expiry
from pinrow.projects.access import ProjectAccess, lock_project
from pinrow.projects.enums import Role
from pinrow.projects.models import DeletedProjectRecord, ProjectRecord
from pinrow.projects.revisions import advance_revision, matches_etag
from pinrow.projects.schemas import Project, ProjectConfiguration, ProjectSettings, Widget
from pinrow.projects.widgets import load_widgets, replace_widgets
from pinrow.sharing.models import MembershipRecord
from pinrow.snapshots.service import delete_snapshot

MAX_DELETED_WIDGET_ID_COUNT = 100
SOURCE_ID_FIELDS = {"provider", "source_ref", "sheet_id"}
OWNER_ONLY_FIELDS = SOURCE_ID_FIELDS | {"source_name", "sheet_name", "table_name"}
SNAPSHOT_SOURCE_FIELDS = SOURCE_ID_FIELDS | {"header_row_index"}
# These fields of a view affect neither the columns nor the rows that it uses.
PRESENTATION_FIELDS = {"id", "name", "style", "chart_type", "gauge_max"}


def load_projects(session: Session, accesses: list[ProjectAccess]) -> list[Project]:
    widgets_by_project_id = load_widgets(session, [access.project.id for access in accesses])
    return [
        serialize_project(access, widgets_by_project_id[access.project.id]) for access in accesses
    ]


def load_project(session: Session, access: ProjectAccess) -> Project:
    return load_projects(session, [access])[0]


def create_project(
    session: Session, user_id: UUID, project_id: UUID, configuration: ProjectConfiguration
) -> Project:
    # The owner's row lock makes concurrent requests count projects one after another.
    owner = get_user(session, user_id, lock=True)
    project = session.scalar(
        insert(ProjectRecord)
        .values(
            **configuration.model_dump(exclude={"widgets"}),
            id=project_id,
            owner_id=owner.id,
            updated_at=datetime.now(UTC),
            revision=1,
            is_shared=False,
            is_owner_premium=owner.has_active_premium,
            member_count=1,
        )
        .on_conflict_do_nothing()
        .returning(ProjectRecord)
    )
    if project is None:
        revision = lock_project(session, user_id, project_id).project.revision
        raise ApiError(ErrorCode.REVISION_MISMATCH, f"Project exists at revision {revision}")
    # This follows the insert, which waits for a concurrent deletion to commit.
    if session.get(DeletedProjectRecord, (owner.id, project_id)) is not None:
        raise ApiError(ErrorCode.PROJECT_NOT_FOUND, f"Project {project_id} was deleted")

    limits = get_plan_limits(owner.has_active_premium)
    project_count = session.scalars(
        select(func.count()).where(ProjectRecord.owner_id == owner.id)
    ).one()
    if limits.max_project_count is not None and project_count > limits.max_project_count:
        raise PremiumRequiredError(PremiumFeature.PROJECTS)
    check_plan_limits(limits, configuration, stored=None)

    session.add(MembershipRecord(project_id=project_id, user_id=user_id, role=Role.OWNER))
    replace_widgets(session, project_id, configuration.widgets)
    return serialize_project(ProjectAccess(project, user_id, Role.OWNER), configuration.widgets)


def update_project(
    session: Session, access: ProjectAccess, if_match: str, configuration: ProjectConfiguration
) -> Project:
    project = access.project
    access.require_role(Role.OWNER, Role.EDITOR)
    if not matches_etag(if_match, project.revision):
        raise ApiError(ErrorCode.REVISION_MISMATCH, "If-Match is not the current revision")

    stored = load_project(session, access)
    changed_fields = {
        field_name
        for field_name in ProjectSettings.model_fields
        if getattr(configuration, field_name) != getattr(stored, field_name)
    }
    if changed_fields & OWNER_ONLY_FIELDS:
        # The owner's device fetches and shares whichever source these fields name.
        access.require_role(Role.OWNER)
    removed_rules = collect_data_rules(stored.widgets) - collect_data_rules(configuration.widgets)
    if removed_rules or changed_fields & SNAPSHOT_SOURCE_FIELDS:
        # It may hold data that the views now hide. The owner's phone uploads its replacement.
        delete_snapshot(session, project)
    check_plan_limits(stored.limits, configuration, stored)

    for field_name in changed_fields:
        setattr(project, field_name, getattr(configuration, field_name))
    project.updated_at = datetime.now(UTC)
    project.deleted_widget_ids = list_deleted_widget_ids(stored, configuration.widgets)
    replace_widgets(session, project.id, configuration.widgets)
    update_image_expiry(session, project.id)
    advance_revision(session, project)
    return serialize_project(access, configuration.widgets)


def delete_project(session: Session, project: ProjectRecord) -> None:
    session.add(DeletedProjectRecord(owner_id=project.owner_id, project_id=project.id))
    session.delete(project)


def list_deleted_widget_ids(stored: Project, saved_widgets: list[Widget]) -> list[str]:
    saved_ids = {widget.id for widget in saved_widgets}
    known_ids = stored.deleted_widget_ids + [widget.id for widget in stored.widgets]
    deleted_ids = [widget_id for widget_id in known_ids if widget_id not in saved_ids]
    return deleted_ids[-MAX_DELETED_WIDGET_ID_COUNT:]


def collect_data_rules(widgets: list[Widget]) -> set[str]:
    views = (view for widget in widgets for view in widget.views)
    return {view.model_dump_json(exclude=PRESENTATION_FIELDS) for view in views}


def serialize_project(access: ProjectAccess, widgets: list[Widget]) -> Project:
    project = access.project
    return Project(
        **{field_name: getattr(project, field_name) for field_name in ProjectSettings.model_fields},
        widgets=widgets,
        id=project.id,
        owner_id=project.owner_id,
        revision=project.revision,
        updated_at=project.updated_at,
        role=access.role,
        is_shared=project.is_shared,
        member_count=project.member_count,
        limits=get_plan_limits(project.is_owner_premium),
        deleted_widget_ids=project.deleted_widget_ids,
    )
