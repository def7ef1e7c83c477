from uuid import uuid4

import pytest

from pinrow.accounts.models import UserRecord
from tests.api_user import send_concurrently
from tests.factories import (
    build_configuration,
    build_configuration_with_image,
    build_image_upload,
    build_view,
    build_widget,
)

PREMIUM_CONFIGURATIONS = {
    "widgets": build_configuration(widget_count=3),
    "views": build_configuration(view_count=2),
    "backgroundImage": build_configuration_with_image(str(uuid4())),
    "reloadInterval": build_configuration(reloadMinutes=15),
}


def get_feature(response):
    return response.status_code, response.json().get("feature")


@pytest.fixture
def create_lapsed_project(user, expire_rows):
    def create_project(configuration):
        user.post("/me/purchases", {"receipt": "fake-receipt:monthly:1"})
        project_path = user.create_project(configuration)
        expire_rows(UserRecord.premium_until)
        return project_path

    return create_project


def test_free_plan_allows_two_widgets(user):
    assert user.put_new_project(build_configuration(widget_count=2)).status_code == 201


def test_free_plan_refuses_second_project(user):
    user.create_project()

    assert get_feature(user.put_new_project(build_configuration())) == (402, "projects")


def test_project_limit_holds_under_concurrent_creates(user):
    statuses = send_concurrently(lambda: user.put_new_project(build_configuration()), 8)

    assert statuses == [201] + [402] * 7
    assert len(user.get("/projects").json()) == 1


def test_repeated_create_at_project_limit_returns_412(user):
    project_id = uuid4()
    user.put_new_project(build_configuration(), project_id)

    assert user.put_new_project(build_configuration(), project_id).status_code == 412


@pytest.mark.parametrize("feature", PREMIUM_CONFIGURATIONS)
def test_free_plan_refuses_create_with_premium_feature(user, feature):
    assert get_feature(user.put_new_project(PREMIUM_CONFIGURATIONS[feature])) == (402, feature)


@pytest.mark.parametrize("feature", PREMIUM_CONFIGURATIONS)
def test_free_plan_refuses_update_with_premium_feature(user, feature):
    response = user.update_project(user.create_project(), **PREMIUM_CONFIGURATIONS[feature])

    assert get_feature(response) == (402, feature)


def test_free_plan_refuses_invite(user):
    response = user.post(f"{user.create_project()}/invites", {"role": "viewer"})

    assert get_feature(response) == (402, "sharing")


def test_free_plan_refuses_image_upload(user):
    response = user.request(
        "PUT", f"{user.create_project()}/images/{uuid4()}", build_image_upload()
    )

    assert get_feature(response) == (402, "backgroundImage")


@pytest.mark.parametrize("feature", PREMIUM_CONFIGURATIONS)
def test_owner_plan_applies_to_free_editor(editor, project_path, feature):
    assert editor.update_project(project_path, **PREMIUM_CONFIGURATIONS[feature]).status_code == 200


def test_joined_project_does_not_count_towards_limit(viewer):
    assert viewer.put_new_project(build_configuration()).status_code == 201


@pytest.mark.parametrize("feature", PREMIUM_CONFIGURATIONS)
def test_project_stays_editable_after_premium_ends(user, create_lapsed_project, feature):
    project_path = create_lapsed_project(PREMIUM_CONFIGURATIONS[feature])

    assert user.update_project(project_path, name="Renamed").status_code == 200


def test_replacement_widget_is_refused_after_premium_ends(user, create_lapsed_project):
    configuration = build_configuration(widget_count=3)
    project_path = create_lapsed_project(configuration)

    response = user.update_project(
        project_path, widgets=[*configuration["widgets"][:2], build_widget()]
    )

    assert get_feature(response) == (402, "widgets")


def test_added_view_is_refused_after_premium_ends(user, create_lapsed_project):
    widget = build_widget(view_count=2)
    project_path = create_lapsed_project(build_configuration(widgets=[widget]))
    widget["views"].append(build_view())

    assert get_feature(user.update_project(project_path, widgets=[widget])) == (402, "views")
