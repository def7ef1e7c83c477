from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, delete, exists, func, select, update
from sqlalchemy.orm import Session

from pinrow.billing.plans import get_plan_limits
from pinrow.billing.schemas import PremiumFeature
from pinrow.errors import ApiError, ErrorCode, PremiumRequiredError
from pinrow.images.jpeg import reencode_jpeg
from pinrow.images.models import ImageRecord
from pinrow.projects.models import ProjectRecord, ViewRecord
from pinrow.projects.schemas import IMAGE_URI_PREFIX

MAX_IMAGE_COUNT = 100
# A save that uses the image may still be queued on a device that is offline.
UNREFERENCED_IMAGE_LIFETIME = timedelta(days=7)


def store_image(
    session: Session, project: ProjectRecord, image_id: UUID, encoded_jpeg: str
) -> None:
    """Store the image unless `image_id` exists: devices cache by id, so content never changes."""
    delete_expired_images(session, project.id)
    stored_ids = session.scalars(select(ImageRecord.id).filter_by(project_id=project.id)).all()
    if image_id in stored_ids:
        return
    if not get_plan_limits(project.is_owner_premium).can_use_background_image:
        raise PremiumRequiredError(PremiumFeature.BACKGROUND_IMAGE)
    if len(stored_ids) >= MAX_IMAGE_COUNT:
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, f"Project has {MAX_IMAGE_COUNT} images")
    session.add(
        ImageRecord(project_id=project.id, id=image_id, content=reencode_jpeg(encoded_jpeg))
    )
    update_image_expiry(session, project.id)


def load_image(session: Session, project: ProjectRecord, image_id: UUID) -> bytes:
    image = session.get(ImageRecord, (project.id, image_id))
    if image is None:
        raise ApiError(ErrorCode.IMAGE_NOT_FOUND, f"Project has no image {image_id}")
    return image.content


def update_image_expiry(session: Session, project_id: UUID) -> None:
    """Keep the images that a view uses, schedule the others' deletion, and delete those due."""
    is_referenced = exists().where(
        ViewRecord.project_id == project_id,
        ViewRecord.style["bg_image_uri"].astext == func.concat(IMAGE_URI_PREFIX, ImageRecord.id),
    )
    deletion_time = func.coalesce(ImageRecord.expires_at, func.now() + UNREFERENCED_IMAGE_LIFETIME)
    session.execute(
        update(ImageRecord)
        .filter_by(project_id=project_id)
        .values(expires_at=case((~is_referenced, deletion_time)))
    )
    delete_expired_images(session, project_id)


def delete_expired_images(session: Session, project_id: UUID) -> None:
    session.execute(
        delete(ImageRecord).where(
            ImageRecord.project_id == project_id, ImageRecord.expires_at <= func.now()
        )
    )
