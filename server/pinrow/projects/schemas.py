"""No field is trimmed or normalised: clients compare a stored configuration with what they sent."""

from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StrictBool,
    StrictFloat,
    StrictInt,
    StringConstraints,
    TypeAdapter,
)

from pinrow.billing.schemas import PlanLimits
from pinrow.projects import enums
from pinrow.schemas import ApiModel, Timestamp, constrain_text

MAX_WIDGET_COUNT = 50
MAX_VIEW_COUNT = 6
MAX_RULE_COUNT = 20
MAX_ROW_COUNT = 10_000
IMAGE_URI_PREFIX = "pinrow-image:"
UUID_PATTERN = "[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}"

HexColor = Annotated[str, StringConstraints(pattern="^#[0-9A-Fa-f]{6}$")]
ImageUri = Annotated[str, StringConstraints(pattern=f"^{IMAGE_URI_PREFIX}{UUID_PATTERN}$")]
Name = Annotated[str, constrain_text(min_length=1, max_length=80)]
Key = Annotated[str, constrain_text(min_length=1, max_length=64)]
ShortText = Annotated[str, constrain_text(max_length=255)]
SourceRef = Annotated[str, constrain_text(min_length=1, max_length=512)]
# An integer enum alone would also accept the string "30".
ReloadInterval = Annotated[
    enums.ReloadMinutes, BeforeValidator(TypeAdapter(StrictInt).validate_python)
]


class ChildModel(ApiModel):
    id: Annotated[
        str,
        StringConstraints(pattern=f"^{UUID_PATTERN}$"),
        Field(description="A lower-case UUID from the client, unique within its list"),
    ]


def check_unique_ids(children: list[ChildModel]) -> list[ChildModel]:
    if len({child.id for child in children}) < len(children):
        raise ValueError("each id must be unique within the list")
    return children


UNIQUE_IDS = AfterValidator(check_unique_ids)


class Style(ApiModel):
    """A null colour follows the system's light or dark mode."""

    bg_color: HexColor | None
    font_color: HexColor | None
    accent_color: HexColor | None
    bg_image_uri: ImageUri | None
    font_family: enums.FontFamily
    font_size: Annotated[StrictInt, Field(ge=8, le=32)]
    align: enums.TextAlign
    line_limit: Annotated[StrictInt, Field(ge=1, le=10)]


class Mapping(ChildModel):
    slot: Key
    column: ShortText
    render: enums.RenderType
    speech_language: Key | None


class FilterRule(ChildModel):
    column: ShortText
    op: enums.Operator
    value: ShortText | None


class SortRule(ChildModel):
    column: ShortText
    dir: enums.SortDirection


class GroupRule(ApiModel):
    column: ShortText


class FormatRule(ChildModel):
    column: ShortText
    op: enums.Operator
    value: ShortText | None
    text_color: HexColor


class Aggregation(ApiModel):
    function: enums.AggregationFunction
    date_bucket: enums.DateBucket | None
    invert_sign: StrictBool


class Recurrence(ApiModel):
    kind: enums.RecurrenceKind
    date_column: ShortText
    interval_column: ShortText | None


class View(ChildModel):
    name: Annotated[str, constrain_text(min_length=1, max_length=40)]
    layout: enums.Layout
    card_arrangement: enums.CardArrangement | None
    chart_type: enums.ChartType | None
    style: Style
    mappings: Annotated[list[Mapping], Field(max_length=MAX_RULE_COUNT), UNIQUE_IDS]
    filters: Annotated[list[FilterRule], Field(max_length=MAX_RULE_COUNT), UNIQUE_IDS]
    sorts: Annotated[list[SortRule], Field(max_length=MAX_RULE_COUNT), UNIQUE_IDS]
    group: GroupRule | None
    formats: Annotated[list[FormatRule], Field(max_length=MAX_RULE_COUNT), UNIQUE_IDS]
    aggregation: Aggregation | None
    gauge_max: Annotated[StrictFloat, Field(allow_inf_nan=False)] | None
    recurrence: Recurrence | None


class Widget(ChildModel):
    name: Name
    size: enums.WidgetSize
    views: Annotated[list[View], Field(min_length=1, max_length=MAX_VIEW_COUNT), UNIQUE_IDS]


class ProjectSettings(ApiModel):
    name: Name
    provider: enums.Provider
    source_ref: SourceRef
    source_name: ShortText
    sheet_id: ShortText
    sheet_name: ShortText | None
    table_name: ShortText | None
    template_key: Key | None
    reload_minutes: ReloadInterval
    header_row_index: Annotated[StrictInt, Field(ge=0, le=MAX_ROW_COUNT)] | None


class ProjectConfiguration(ProjectSettings):
    widgets: Annotated[list[Widget], Field(max_length=MAX_WIDGET_COUNT), UNIQUE_IDS]


class Project(ProjectConfiguration):
    id: UUID
    owner_id: UUID
    revision: int
    updated_at: Timestamp
    role: enums.Role = Field(description="The caller's role")
    is_shared: bool = Field(description="The project has another member or an open invite")
    member_count: int = Field(description="Includes the owner")
    limits: PlanLimits = Field(description="The limits of the owner's plan")
    deleted_widget_ids: list[str] = Field(
        default_factory=list, description="The most recently deleted widgets, oldest first"
    )
