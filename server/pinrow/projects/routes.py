from typing import Annotated

from fastapi import APIRouter, Header, Response

from pinrow.accounts.dependencies import CurrentUserId
from pinrow.context import DatabaseSession
from pinrow.errors import ApiError, ErrorCode
from pinrow.projects import service
from pinrow.projects.access import OwnerAccess, ProjectId, lock_project, lock_projects
from pinrow.projects.revisions import find_current_revision, format_etag, matches_etag
from pinrow.projects.schemas import Project, ProjectConfiguration

router = APIRouter(tags=["projects"])

OptionalHeader = Annotated[str | None, Header()]


@router.get("/projects")
def list_projects(user_id: CurrentUserId, session: DatabaseSession) -> list[Project]:
    """The projects that the caller owns or has joined, oldest first."""
    return service.load_projects(session, lock_projects(session, user_id))


@router.get(
    "/projects/{id}",
    response_model=Project,
    responses={304: {"description": "`If-None-Match` is the current revision"}},
)
def get_project(
    project_id: ProjectId,
    user_id: CurrentUserId,
    session: DatabaseSession,
    response: Response,
    if_none_match: OptionalHeader = None,
) -> Project | Response:
    """The `ETag` is the revision in double quotes."""
    if if_none_match is not None:
        revision = find_current_revision(session, user_id, project_id)
        if revision is not None and matches_etag(if_none_match, revision):
            return Response(status_code=304, headers={"ETag": format_etag(revision)})

    project = service.load_project(session, lock_project(session, user_id, project_id))
    response.headers["ETag"] = format_etag(project.revision)
    return project


@router.put("/projects/{id}", responses={201: {"model": Project}})
def save_project(
    project_id: ProjectId,
    body: ProjectConfiguration,
    user_id: CurrentUserId,
    session: DatabaseSession,
    response: Response,
    if_match: OptionalHeader = None,
    if_none_match: OptionalHeader = None,
) -> Project:
    """Create with `If-None-Match: *`, or update with `If-Match: "<revision>"`."""
    if if_match is not None:
        access = lock_project(session, user_id, project_id)
        project = service.update_project(session, access, if_match, body)
    elif if_none_match == "*":
        project = service.create_project(session, user_id, project_id, body)
        response.status_code = 201
    else:
        raise ApiError(ErrorCode.PRECONDITION_REQUIRED, "If-Match or If-None-Match: * is required")
    response.headers["ETag"] = format_etag(project.revision)
    return project


@router.delete("/projects/{id}", status_code=204)
def delete_project(access: OwnerAccess, session: DatabaseSession) -> None:
    service.delete_project(session, access.project)
