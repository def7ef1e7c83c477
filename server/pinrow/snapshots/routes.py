from fastapi import APIRouter, Response

from pinrow.context import DatabaseSession
from pinrow.projects.access import MemberAccess, OwnerAccess
from pinrow.snapshots.schemas import SharedSnapshot
from pinrow.snapshots.service import load_snapshot_json, store_snapshot

router = APIRouter(tags=["snapshots"])


@router.post("/projects/{id}/snapshot", status_code=204)
def upload_snapshot(body: SharedSnapshot, access: OwnerAccess, session: DatabaseSession) -> None:
    store_snapshot(session, access.project, body)


@router.get("/projects/{id}/snapshot", response_model=SharedSnapshot)
def get_snapshot(access: MemberAccess, session: DatabaseSession) -> Response:
    return Response(load_snapshot_json(session, access.project), media_type="application/json")
