import json

import pytest

from pinrow.sharing.models import InviteRecord
from pinrow.snapshots.models import SnapshotRecord
from tests.api_user import get_error
from tests.factories import build_rule, build_snapshot, build_style

SOURCE_CHANGES = [{"sourceRef": "salaries"}, {"sheetId": "1"}]


@pytest.fixture
def snapshot_path(owner, viewer, project_path):
    path = f"{project_path}/snapshot"
    owner.post(path, build_snapshot()).raise_for_status()
    return path


def test_cells_round_trip_with_their_json_types(owner, viewer, snapshot_path):
    values = ["1", "true", "", "家🏠", "a\x00", 1, 0, 2**53, 1.0, 0.1, 1e300, True, False, None]
    cells = {"__proto__": "x"} | {f"column_{index}": value for index, value in enumerate(values)}
    rows = [{"id": "1", "cells": cells}]

    owner.post(snapshot_path, build_snapshot(rows=rows))

    # Compared as text, because 1 == 1.0 == True in Python.
    assert json.dumps(viewer.get(snapshot_path).json()["rows"]) == json.dumps(rows)


def test_absent_optional_fields_stay_absent(viewer, snapshot_path):
    assert viewer.get(snapshot_path).json() == build_snapshot()


def test_optional_fields_round_trip(owner, viewer, snapshot_path):
    number_format = {"prefix": "€", "suffix": "", "decimalCount": 2, "isPercent": False}
    snapshot = build_snapshot(
        columns=[
            {"name": "Cost", "type": "number", "isComputed": True, "numberFormat": number_format}
        ],
        rows=[{"id": "1", "cells": {"Cost": 5}, "displayText": {"Cost": "€5,00"}, "isTotal": True}],
    )

    owner.post(snapshot_path, snapshot)

    assert viewer.get(snapshot_path).json() == snapshot


@pytest.mark.parametrize(
    "change",
    [
        {"rows": [{"id": "1", "cells": {}}] * 10_001},
        {"columns": [{"name": "Task", "type": "text"}] * 101},
        {"rows": [{"id": "1", "cells": {"Task": ["Mop"]}}]},
        {"rows": [{"id": "1", "cells": {"Task": float("nan")}}]},
        {"rows": [{"id": "1", "cells": {"Task": "\ud83d"}}]},
        {"rows": [{"id": "1", "cells": {"\ud83d": "Mop"}}]},
        {"fetchedAt": "0001-01-01T00:00:00+10:00"},
    ],
)
def test_invalid_snapshot_returns_422(owner, project_path, change):
    response = owner.post(f"{project_path}/snapshot", build_snapshot(**change))

    assert get_error(response) == (422, "validation_failed")


def test_upload_to_unshared_project_is_refused(owner, project_path):
    response = owner.post(f"{project_path}/snapshot", build_snapshot())

    assert get_error(response) == (409, "project_not_shared")


@pytest.mark.parametrize("change", SOURCE_CHANGES)
def test_upload_from_another_source_is_refused(owner, snapshot_path, change):
    response = owner.post(snapshot_path, build_snapshot(**change))

    assert get_error(response) == (409, "source_mismatch")


@pytest.mark.parametrize("change", SOURCE_CHANGES)
def test_source_change_deletes_snapshot(owner, project_path, snapshot_path, change):
    owner.update_project(project_path, **change)

    assert get_error(owner.get(snapshot_path)) == (404, "snapshot_not_found")


def test_sheet_rename_keeps_snapshot(owner, project_path, snapshot_path):
    owner.update_project(project_path, sheetName="Renamed")

    assert owner.get(snapshot_path).status_code == 200


@pytest.mark.parametrize(
    ("change", "expected_status"),
    [
        ({"filters": [build_rule(op="eq", value="Public")]}, 404),
        ({"mappings": []}, 404),
        ({"style": build_style(fontSize=20)}, 200),
        ({"name": "Renamed"}, 200),
    ],
)
def test_view_change_deletes_snapshot_only_if_it_can_hide_data(
    editor, project_path, snapshot_path, change, expected_status
):
    widgets = editor.get(project_path).json()["widgets"]
    widgets[0]["views"][0] |= change

    editor.update_project(project_path, widgets=widgets).raise_for_status()

    assert editor.get(snapshot_path).status_code == expected_status


def test_removal_of_last_collaborator_deletes_snapshot(
    owner, viewer, project_path, snapshot_path, count_rows
):
    owner.delete(f"{project_path}/members/{viewer.id}")

    assert count_rows(SnapshotRecord) == 0


def test_read_after_last_invite_expires_deletes_snapshot(
    owner, project_path, expire_rows, count_rows
):
    owner.create_invite(project_path)
    owner.post(f"{project_path}/snapshot", build_snapshot()).raise_for_status()
    expire_rows(InviteRecord.expires_at)

    owner.get(project_path)

    assert count_rows(SnapshotRecord) == 0
