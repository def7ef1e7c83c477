from enum import IntEnum, StrEnum


class Provider(StrEnum):
    GSHEETS = "gsheets"
    EXCEL = "excel"
    NOTION = "notion"
    AIRTABLE = "airtable"


class Layout(StrEnum):
    GRID = "grid"
    LIST = "list"
    CARD = "card"
    FLIP_CARD = "flipCard"
    CHART = "chart"
    FLOW = "flow"
    TABLE = "table"
    FORM = "form"
    KANBAN = "kanban"
    GAUGE = "gauge"
    CALENDAR = "calendar"
    PHOTO = "photo"
    QR_CODE = "qrCode"


class CardArrangement(StrEnum):
    ONE_BY_ONE = "1x1"
    ONE_BY_TWO = "1x2"
    TWO_BY_ONE = "2x1"
    TWO_BY_TWO = "2x2"
    THREE_BY_ONE = "3x1"
    THREE_BY_TWO = "3x2"


class ChartType(StrEnum):
    LINE = "line"
    BAR = "bar"
    PIE = "pie"
    DOUGHNUT = "doughnut"


class WidgetSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class RenderType(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    CHECKBOX = "checkbox"
    SPEECH = "speech"
    RATING = "rating"


class Operator(StrEnum):
    EQ = "eq"
    NEQ = "neq"
    CONTAINS = "contains"
    GT = "gt"
    LT = "lt"
    EMPTY = "empty"
    NOT_EMPTY = "notEmpty"
    TODAY = "today"
    THIS_WEEK = "thisWeek"
    NEXT_WEEK = "nextWeek"
    BEFORE_TODAY = "beforeToday"
    ON_OR_BEFORE_TODAY = "onOrBeforeToday"
    WITHIN_NEXT_DAYS = "withinNextDays"
    THIS_MONTH = "thisMonth"
    LAST_MONTH = "lastMonth"
    CHECKED = "checked"
    UNCHECKED = "unchecked"


class SortDirection(StrEnum):
    ASC = "asc"
    DESC = "desc"


class TextAlign(StrEnum):
    LEFT = "left"
    CENTER = "center"
    RIGHT = "right"


class FontFamily(StrEnum):
    INTER = "inter"
    NUNITO = "nunito"
    LORA = "lora"
    JETBRAINS_MONO = "jetBrainsMono"


class AggregationFunction(StrEnum):
    SUM = "sum"
    COUNT = "count"
    AVERAGE = "average"
    MIN = "min"
    MAX = "max"


class DateBucket(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class RecurrenceKind(StrEnum):
    YEARLY = "yearly"
    INTERVAL = "interval"


class Role(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


class ReloadMinutes(IntEnum):
    QUARTER_HOUR = 15
    HALF_HOUR = 30
    HOUR = 60
    SIX_HOURS = 360
    DAY = 1440
