from uuid import uuid4

import pytest
from sqlalchemy import Engine, event

from pinrow.projects.models import MappingRecord
from tests.api_user import get_error, send_concurrently
from tests.factories import build_configuration, build_configuration_with_view, build_style


def test_new_account_has_no_projects(user, project_path):
    assert user.get("/projects").json() == []


def test_create_returns_first_revision(owner):
    response = owner.put_new_project(build_configuration())

    expected = {
        "revision": 1,
        "role": "owner",
        "ownerId": owner.id,
        "isShared": False,
        "memberCount": 1,
    }
    assert (response.status_code, response.headers["ETag"]) == (201, '"1"')
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize(
    "configuration",
    [
        build_configuration(widget_count=0),
        build_configuration(widget_count=5, view_count=6, rule_count=4),
        build_configuration(name=" Kid's 家 🏠; DROP TABLE -- %s ", sheetName="", headerRowIndex=0),
        build_configuration_with_view(rule_count=0, group=None),
        build_configuration_with_view(
            layout="flipCard",
            cardArrangement="3x2",
            chartType="doughnut",
            style=build_style(bgColor="#aAbBcC", fontFamily="jetBrainsMono"),
            aggregation={"function": "sum", "dateBucket": "week", "invertSign": True},
            gaugeMax=0.1,
            recurrence={"kind": "interval", "dateColumn": "Done", "intervalColumn": "Every"},
        ),
    ],
    ids=["no widgets", "list order", "verbatim text", "no rules", "all view options"],
)
def test_configuration_round_trips(owner, configuration):
    project = owner.get(owner.create_project(configuration)).json()

    assert {key: project[key] for key in configuration} == configuration


def test_list_returns_projects_in_creation_order(owner):
    projects = [owner.put_new_project(build_configuration()).json() for _ in range(4)]

    assert owner.get("/projects").json() == projects


def test_update_response_equals_stored_project(owner, project_path):
    response = owner.update_project(project_path, name="Work", reloadMinutes=60)

    assert response.json() == owner.get(project_path).json()
    assert (response.json()["name"], response.json()["revision"]) == ("Work", 2)


def test_update_reorders_widgets(owner):
    configuration = build_configuration(widget_count=3)
    project_path = owner.create_project(configuration)
    reversed_widgets = configuration["widgets"][::-1]

    owner.update_project(project_path, widgets=reversed_widgets)

    assert owner.get(project_path).json()["widgets"] == reversed_widgets


def test_child_ids_do_not_collide_across_projects(owner, user):
    configuration = build_configuration()
    project_path = owner.create_project(configuration)

    user.delete(user.create_project(configuration))

    assert owner.get(project_path).json()["widgets"] == configuration["widgets"]


def test_copied_widget_can_keep_its_view_ids(owner, project_path):
    [widget] = owner.get(project_path).json()["widgets"]
    widgets = [widget, widget | {"id": str(uuid4())}]

    owner.update_project(project_path, widgets=widgets)

    assert owner.get(project_path).json()["widgets"] == widgets


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({}, (428, "precondition_required")),
        ({"If-Match": '"7"'}, (412, "revision_mismatch")),
        ({"If-Match": "*"}, (412, "revision_mismatch")),
        ({"If-None-Match": "*"}, (412, "revision_mismatch")),
    ],
)
def test_update_requires_current_revision(owner, project_path, headers, expected):
    response = owner.request("PUT", project_path, build_configuration(), headers)

    assert get_error(response) == expected


def test_one_concurrent_update_of_a_revision_succeeds(owner, project_path):
    statuses = send_concurrently(
        lambda: owner.request("PUT", project_path, build_configuration(), {"If-Match": '"1"'}), 6
    )

    assert statuses == [200] + [412] * 5


def test_create_cannot_take_over_project_of_another_user(user, project_path):
    response = user.request("PUT", project_path, build_configuration(), {"If-None-Match": "*"})

    assert get_error(response) == (404, "project_not_found")


def test_update_cannot_recreate_deleted_project(owner, project_path):
    owner.delete(project_path)

    response = owner.request("PUT", project_path, build_configuration(), {"If-Match": '"1"'})

    assert get_error(response) == (404, "project_not_found")


def test_repeated_create_cannot_recreate_deleted_project(owner):
    project_id = owner.put_new_project(build_configuration()).json()["id"]
    owner.delete(f"/projects/{project_id}")

    response = owner.put_new_project(build_configuration(), project_id)

    assert get_error(response) == (404, "project_not_found")
    assert owner.get("/projects").json() == []


def test_deleted_widget_id_is_reported_after_later_update(owner, project_path):
    [widget] = owner.get(project_path).json()["widgets"]
    owner.update_project(project_path, widgets=[])

    owner.update_project(project_path, name="Renamed")

    assert owner.get(project_path).json()["deletedWidgetIds"] == [widget["id"]]


def test_restored_widget_id_is_not_reported_as_deleted(owner, project_path):
    widgets = owner.get(project_path).json()["widgets"]
    owner.update_project(project_path, widgets=[])

    response = owner.update_project(project_path, widgets=widgets)

    assert response.json()["deletedWidgetIds"] == []


def test_delete_removes_project_for_collaborators(owner, viewer, project_path):
    owner.delete(project_path)

    assert get_error(viewer.get(project_path)) == (404, "project_not_found")


def test_delete_cascades_to_rules(owner, project_path, count_rows):
    owner.delete(project_path)

    assert count_rows(MappingRecord) == 0


@pytest.mark.parametrize(
    "change",
    [{"provider": "excel"}, {"sourceRef": "salaries"}, {"sheetId": "1"}, {"sheetName": "Salaries"}],
)
def test_editor_cannot_change_source(editor, project_path, change):
    assert get_error(editor.update_project(project_path, **change)) == (403, "forbidden")


def count_queries(send_request):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def measure_query_counts(user, configuration):
    path = f"/projects/{uuid4()}"
    return {
        "create": count_queries(
            lambda: user.request("PUT", path, configuration, {"If-None-Match": "*"})
        ),
        "list": count_queries(lambda: user.get("/projects")),
        "read": count_queries(lambda: user.get(path)),
        "save": count_queries(
            lambda: user.request("PUT", path, configuration, {"If-Match": '"1"'})
        ),
    }


def test_query_counts_do_not_grow_with_project_size(owner):
    large_configuration = build_configuration(widget_count=10, view_count=6, rule_count=2)
    # Rows with different null columns must still share one statement.
    large_configuration["widgets"][9]["views"][2] |= {"gaugeMax": 5, "group": None}
    large_configuration["widgets"][9]["views"][2]["filters"][1]["value"] = "Mop"

    small_counts = measure_query_counts(owner, build_configuration())
    large_counts = measure_query_counts(owner, large_configuration)

    assert large_counts == small_counts
