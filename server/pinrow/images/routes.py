from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from pinrow.context import DatabaseSession
from pinrow.images.schemas import ImageUpload
from pinrow.images.service import load_image, store_image
from pinrow.projects.access import EditorAccess, MemberAccess

router = APIRouter(tags=["images"])

ImageId = Annotated[UUID, Path(alias="imageId")]


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.put("/projects/{id}/images/{imageId}", status_code=204)
def upload_image(
    image_id: ImageId, body: ImageUpload, access: EditorAccess, session: DatabaseSession
) -> None:
    """An image never changes: uploading to an existing id keeps the first content."""
    store_image(session, access.project, image_id, body.base64)


@router.get("/projects/{id}/images/{imageId}", response_class=JpegResponse)
def get_image(image_id: ImageId, access: MemberAccess, session: DatabaseSession) -> JpegResponse:
    return JpegResponse(load_image(session, access.project, image_id))
