"""Request bodies. Keyword arguments override fields by their JSON names."""

import base64
from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image

Json = dict[str, Any]


def build_style(**overrides: Any) -> Json:
    return {
        "bgColor": None,
        "fontColor": None,
        "accentColor": None,
        "bgImageUri": None,
        "fontFamily": "inter",
        "fontSize": 13,
        "align": "left",
        "lineLimit": 1,
        **overrides,
    }


def build_rule(**fields: Any) -> Json:
    return {"id": str(uuid4()), "column": "Task", **fields}


def build_view(rule_count: int = 1, **overrides: Any) -> Json:
    def build_rules(**fields: Any) -> list[Json]:
        return [build_rule(**fields) for _ in range(rule_count)]

    return {
        "id": str(uuid4()),
        "name": "All",
        "layout": "list",
        "cardArrangement": None,
        "chartType": None,
        "style": build_style(),
        "mappings": build_rules(slot="title", render="text", speechLanguage=None),
        "filters": build_rules(op="notEmpty", value=None),
        "sorts": build_rules(dir="asc"),
        "group": {"column": "Status"},
        "formats": build_rules(op="eq", value="Late", textColor="#C62828"),
        "aggregation": None,
        "gaugeMax": None,
        "recurrence": None,
        **overrides,
    }


def build_widget(view_count: int = 1, rule_count: int = 1, **overrides: Any) -> Json:
    views = [build_view(rule_count) for _ in range(view_count)]
    return {"id": str(uuid4()), "name": "To do", "size": "medium", "views": views, **overrides}


def build_configuration(
    widget_count: int = 1, view_count: int = 1, rule_count: int = 1, **overrides: Any
) -> Json:
    return {
        "name": "Home",
        "provider": "gsheets",
        "sourceRef": "household",
        "sourceName": "Household",
        "sheetId": "0",
        "sheetName": "Tasks",
        "tableName": None,
        "templateKey": None,
        "reloadMinutes": 30,
        "headerRowIndex": None,
        "widgets": [build_widget(view_count, rule_count) for _ in range(widget_count)],
        **overrides,
    }


def build_configuration_with_view(**view_overrides: Any) -> Json:
    return build_configuration(widgets=[build_widget(views=[build_view(**view_overrides)])])


def build_configuration_with_image(image_id: str) -> Json:
    return build_configuration_with_view(style=build_style(bgImageUri=f"pinrow-image:{image_id}"))


def build_snapshot(**overrides: Any) -> Json:
    return {
        "columns": [{"name": "Task", "type": "text"}],
        "rows": [{"id": "1", "cells": {"Task": "Mop"}}],
        "fetchedAt": "2027-01-09T09:00:00.120Z",
        "sourceRef": "household",
        "sheetId": "0",
        **overrides,
    }


def build_image_upload(
    size: tuple[int, int] = (40, 30), image_format: str = "JPEG", **save_options: Any
) -> Json:
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return {"base64": base64.b64encode(output.getvalue()).decode()}
