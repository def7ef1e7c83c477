from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from pinrow.accounts.models import AttemptCounterRecord, PasswordResetRecord, SessionRecord
from pinrow.images.models import ImageRecord
from pinrow.oauth.models import NotionAuthorizationRecord
from pinrow.projects.models import ProjectRecord
from pinrow.projects.revisions import IS_SHARED, advance_revision

EXPIRY_COLUMNS = (
    AttemptCounterRecord.expires_at,
    ImageRecord.expires_at,
    NotionAuthorizationRecord.expires_at,
    PasswordResetRecord.expires_at,
    SessionRecord.expires_at,
)


def purge_expired_data(session: Session) -> None:
    """Delete expired rows, and the snapshots of unread projects whose last invite has expired."""
    for column in EXPIRY_COLUMNS:
        session.execute(delete(column.class_).where(column <= func.now()))

    unshared_projects = session.scalars(
        select(ProjectRecord)
        .where(ProjectRecord.is_shared, ~IS_SHARED)
        .with_for_update(skip_locked=True)
    )
    for project in unshared_projects.all():
        advance_revision(session, project)
