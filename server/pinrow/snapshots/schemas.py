from enum import StrEnum
from typing import Annotated, NotRequired

from pydantic import Field, StrictBool, StrictFloat, StrictInt, StrictStr
from typing_extensions import TypedDict

from pinrow.projects.schemas import MAX_ROW_COUNT, ShortText, SourceRef
from pinrow.schemas import ApiModel, Timestamp

MAX_COLUMN_COUNT = 100

# NUL is allowed: a source may hold it, and a snapshot is stored as escaped JSON.
CellText = Annotated[StrictStr, Field(max_length=200_000)]
CellNumber = StrictInt | Annotated[StrictFloat, Field(allow_inf_nan=False)]
CellValue = CellText | CellNumber | StrictBool | None


class ColumnType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    BOOLEAN = "boolean"
    IMAGE = "image"


class NumberFormat(ApiModel):
    prefix: CellText
    suffix: CellText
    decimal_count: Annotated[StrictInt, Field(ge=0)]
    is_percent: StrictBool


# Column and Row are typed dictionaries so that an absent optional key stays absent.
class Column(TypedDict):
    name: CellText
    type: ColumnType
    is_computed: NotRequired[StrictBool]
    number_format: NotRequired[NumberFormat]
    has_mixed_currencies: NotRequired[StrictBool]
    is_yearless: NotRequired[StrictBool]


class Row(TypedDict):
    id: CellText
    cells: Annotated[dict[CellText, CellValue], Field(max_length=MAX_COLUMN_COUNT)]
    display_text: NotRequired[
        Annotated[dict[CellText, CellText], Field(max_length=MAX_COLUMN_COUNT)]
    ]
    is_total: NotRequired[StrictBool]
    is_possible_total: NotRequired[StrictBool]


class SharedSnapshot(ApiModel):
    columns: Annotated[list[Column], Field(max_length=MAX_COLUMN_COUNT)]
    rows: Annotated[list[Row], Field(max_length=MAX_ROW_COUNT, fail_fast=True)]
    fetched_at: Timestamp
    source_ref: SourceRef
    sheet_id: ShortText
