from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from pinrow.errors import ApiError, ErrorCode
from pinrow.projects.models import ProjectRecord
from pinrow.snapshots.models import SnapshotRecord
from pinrow.snapshots.schemas import SharedSnapshot


def store_snapshot(session: Session, project: ProjectRecord, snapshot: SharedSnapshot) -> None:
    if not project.is_shared:
        raise ApiError(ErrorCode.PROJECT_NOT_SHARED, "Project has no collaborator or open invite")
    if (snapshot.source_ref, snapshot.sheet_id) != (project.source_ref, project.sheet_id):
        raise ApiError(ErrorCode.SOURCE_MISMATCH, "sourceRef and sheetId must match the project's")
    delete_snapshot(session, project)
    content = snapshot.model_dump_json(by_alias=True)
    session.add(
        SnapshotRecord(project_id=project.id, content=content, uploaded_at=datetime.now(UTC))
    )


def load_snapshot_json(session: Session, project: ProjectRecord) -> str:
    snapshot = session.get(SnapshotRecord, project.id)
    if snapshot is None:
        raise ApiError(ErrorCode.SNAPSHOT_NOT_FOUND, f"Project {project.id} has no snapshot")
    return snapshot.content


def delete_snapshot(session: Session, project: ProjectRecord) -> None:
    session.execute(delete(SnapshotRecord).filter_by(project_id=project.id))
