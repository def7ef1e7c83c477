import pytest

from pinrow.body_limit import MAX_BODY_BYTES, MAX_SNAPSHOT_BYTES
from tests.api_user import get_error
from tests.factories import (
    build_configuration,
    build_configuration_with_view,
    build_snapshot,
    build_style,
    build_view,
    build_widget,
)

MAX_LENGTH_BY_FIELD = {
    "name": 80,
    "sourceName": 255,
    "sheetName": 255,
    "widgets.name": 80,
    "widgets.views.name": 40,
    "widgets.views.mappings.column": 255,
    "widgets.views.filters.value": 255,
}


def build_configuration_with_text(field_path, text):
    *list_names, field_name = field_path.split(".")
    configuration = parent = build_configuration()
    for list_name in list_names:
        parent = parent[list_name][0]
    parent[field_name] = text
    return configuration


@pytest.mark.parametrize(("excess_length", "expected_status"), [(0, 201), (1, 422)])
@pytest.mark.parametrize("field_path", MAX_LENGTH_BY_FIELD)
def test_text_length_is_limited(owner, field_path, excess_length, expected_status):
    text = "家" * (MAX_LENGTH_BY_FIELD[field_path] + excess_length)

    response = owner.put_new_project(build_configuration_with_text(field_path, text))

    assert response.status_code == expected_status


@pytest.mark.parametrize("text", ["a\x00", "a\ud83d"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("field_path", MAX_LENGTH_BY_FIELD)
def test_unstorable_text_returns_422(owner, field_path, text):
    response = owner.put_new_project(build_configuration_with_text(field_path, text))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("rule_count", "expected_status"), [(20, 201), (21, 422)])
@pytest.mark.parametrize("kind", ["mappings", "filters", "sorts", "formats"])
def test_rule_count_is_limited(owner, kind, rule_count, expected_status):
    configuration = build_configuration_with_view(**{kind: build_view(rule_count)[kind]})

    assert owner.put_new_project(configuration).status_code == expected_status


INVALID_CONFIGURATIONS = {
    "empty name": build_configuration(name=""),
    "51 widgets": build_configuration(widget_count=51),
    "7 views": build_configuration(view_count=7),
    "no view": build_configuration(view_count=0),
    "repeated id": build_configuration(widgets=[build_widget()] * 2),
    "malformed id": build_configuration_with_view(id="1"),
    "unknown interval": build_configuration(reloadMinutes=45),
    "interval as a string": build_configuration(reloadMinutes="30"),
    "infinite gauge maximum": build_configuration_with_view(gaugeMax=float("inf")),
}


@pytest.mark.parametrize("case_name", INVALID_CONFIGURATIONS)
def test_invalid_configuration_returns_422(owner, case_name):
    response = owner.put_new_project(INVALID_CONFIGURATIONS[case_name])

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("fontSize", 33),
        ("lineLimit", 0),
        ("bgColor", "red"),
        ("bgColor", "#FFFFFF\n"),
        ("bgImageUri", "https://example.com/photo.jpg"),
        ("bgImageUri", "file:///photo.jpg"),
    ],
)
def test_style_error_names_the_field(owner, field_name, value):
    configuration = build_configuration_with_view(style=build_style(**{field_name: value}))

    message = owner.put_new_project(configuration).json()["message"]

    assert message.startswith(f"body.widgets.0.views.0.style.{field_name}: ")


def test_oversized_body_returns_413(owner):
    response = owner.put_new_project(build_configuration(name="x" * MAX_BODY_BYTES))

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_chunked_body_returns_413(client):
    response = client.post("/auth/session", content=iter([b" " * MAX_BODY_BYTES, b"{}"]))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 204), (MAX_SNAPSHOT_BYTES, 413)]
)
def test_snapshot_has_larger_body_limit(owner, viewer, project_path, byte_count, expected_status):
    rows = [{"id": "1", "cells": {"Task": "x" * 1024}}] * (byte_count // 1024)

    response = owner.post(f"{project_path}/snapshot", build_snapshot(rows=rows))

    assert response.status_code == expected_status
