from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from pinrow.images import service
from pinrow.images.models import ImageRecord
from tests.api_user import get_error
from tests.factories import build_configuration_with_image, build_image_upload

IMAGE_ID = str(uuid4())
ORIENTATION_ROTATED_90_DEGREES = 6


@pytest.fixture
def image_path(project_path):
    return f"{project_path}/images/{IMAGE_ID}"


def get_image_size(response):
    return Image.open(BytesIO(response.content), formats=["JPEG"]).size


def test_collaborator_downloads_jpeg(owner, viewer, image_path):
    owner.request("PUT", image_path, build_image_upload(size=(40, 30)))

    response = viewer.get(image_path)

    assert (response.headers["Content-Type"], get_image_size(response)) == ("image/jpeg", (40, 30))


def test_metadata_is_removed(owner, image_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    owner.request(
        "PUT", image_path, build_image_upload(exif=exif, comment="private", xmp=b"private")
    )

    assert b"private" not in owner.get(image_path).raise_for_status().content


def test_exif_orientation_is_applied(owner, image_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATED_90_DEGREES

    owner.request("PUT", image_path, build_image_upload(size=(40, 30), exif=exif))

    assert get_image_size(owner.get(image_path)) == (30, 40)


def test_large_image_is_downsampled(owner, image_path):
    owner.request("PUT", image_path, build_image_upload(size=(4000, 3000)))

    assert get_image_size(owner.get(image_path)) == (1280, 960)


def test_repeated_upload_keeps_first_content(owner, image_path):
    owner.request("PUT", image_path, build_image_upload(size=(40, 30)))

    owner.request("PUT", image_path, build_image_upload(size=(8, 8))).raise_for_status()

    assert get_image_size(owner.get(image_path)) == (40, 30)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"base64": ""}, id="empty"),
        pytest.param({"base64": "家"}, id="not Base64"),
        pytest.param(
            {"base64": build_image_upload(size=(400, 300))["base64"][:-400]}, id="truncated"
        ),
        pytest.param(build_image_upload(image_format="PNG"), id="PNG"),
        pytest.param(build_image_upload(size=(4097, 8)), id="too wide"),
    ],
)
def test_invalid_image_returns_422(owner, image_path, body):
    assert get_error(owner.request("PUT", image_path, body)) == (422, "invalid_image")


def test_image_count_is_limited(owner, project_path, image_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_IMAGE_COUNT", 1)
    owner.request("PUT", image_path, build_image_upload())

    response = owner.request("PUT", f"{project_path}/images/{uuid4()}", build_image_upload())

    assert get_error(response) == (422, "limit_exceeded")


def test_image_is_not_readable_through_another_project(owner, user, image_path):
    owner.request("PUT", image_path, build_image_upload())

    response = user.get(f"{user.create_project()}/images/{IMAGE_ID}")

    assert get_error(response) == (404, "image_not_found")


def test_unreferenced_image_survives_save_within_grace_period(owner, project_path, image_path):
    owner.request("PUT", image_path, build_image_upload())

    owner.update_project(project_path, name="Renamed")

    assert owner.get(image_path).status_code == 200


def test_unreferenced_image_is_deleted_after_grace_period(
    owner, project_path, image_path, expire_rows
):
    owner.update_project(project_path, **build_configuration_with_image(IMAGE_ID))
    owner.request("PUT", image_path, build_image_upload()).raise_for_status()
    owner.update_project(project_path, widgets=[])
    expire_rows(ImageRecord.expires_at)

    owner.update_project(project_path, name="Renamed")

    assert owner.get(image_path).status_code == 404


def test_reference_cancels_scheduled_deletion(owner, project_path, image_path, expire_rows):
    owner.request("PUT", image_path, build_image_upload())
    expire_rows(ImageRecord.expires_at)

    owner.update_project(project_path, **build_configuration_with_image(IMAGE_ID))

    assert owner.get(image_path).status_code == 200


def test_image_uploaded_after_its_save_never_expires(owner, project_path, image_path, expire_rows):
    owner.update_project(project_path, **build_configuration_with_image(IMAGE_ID))
    owner.request("PUT", image_path, build_image_upload())
    expire_rows(ImageRecord.expires_at)

    owner.update_project(project_path, name="Renamed")

    assert owner.get(image_path).status_code == 200
