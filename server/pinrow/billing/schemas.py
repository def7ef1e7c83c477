from enum import StrEnum
from typing import Annotated

from pinrow.schemas import ApiModel, constrain_text


class PremiumFeature(StrEnum):
    PROJECTS = "projects"
    WIDGETS = "widgets"
    VIEWS = "views"
    SHARING = "sharing"
    BACKGROUND_IMAGE = "backgroundImage"
    RELOAD_INTERVAL = "reloadInterval"


class PlanLimits(ApiModel):
    """A null count is unlimited. Widgets are counted per project, and views per widget."""

    max_project_count: int | None
    max_widget_count: int | None
    max_view_count: int
    min_reload_minutes: int
    can_share: bool
    can_use_background_image: bool


class PurchaseRequest(ApiModel):
    receipt: Annotated[str, constrain_text(min_length=1, max_length=100_000)]
