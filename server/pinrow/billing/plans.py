"""Plan limits. Only additions are refused, so a project stays editable after premium ends."""

from collections.abc import Sequence

from pinrow.billing.schemas import PlanLimits, PremiumFeature
from pinrow.errors import PremiumRequiredError
from pinrow.projects.enums import ReloadMinutes
from pinrow.projects.schemas import MAX_VIEW_COUNT, ChildModel, ProjectConfiguration, Widget

FREE_LIMITS = PlanLimits(
    max_project_count=1,
    max_widget_count=2,
    max_view_count=1,
    min_reload_minutes=ReloadMinutes.HALF_HOUR,
    can_share=False,
    can_use_background_image=False,
)
PREMIUM_LIMITS = PlanLimits(
    max_project_count=None,
    max_widget_count=None,
    max_view_count=MAX_VIEW_COUNT,
    min_reload_minutes=ReloadMinutes.QUARTER_HOUR,
    can_share=True,
    can_use_background_image=True,
)


def get_plan_limits(is_premium: bool) -> PlanLimits:
    return PREMIUM_LIMITS if is_premium else FREE_LIMITS


def check_plan_limits(
    limits: PlanLimits, configuration: ProjectConfiguration, stored: ProjectConfiguration | None
) -> None:
    """Raise PremiumRequiredError if `configuration` adds to `stored` beyond `limits`."""
    stored_widgets = stored.widgets if stored else []
    if has_addition_beyond_limit(configuration.widgets, stored_widgets, limits.max_widget_count):
        raise PremiumRequiredError(PremiumFeature.WIDGETS)

    stored_views_by_widget_id = {widget.id: widget.views for widget in stored_widgets}
    for widget in configuration.widgets:
        stored_views = stored_views_by_widget_id.get(widget.id, [])
        if has_addition_beyond_limit(widget.views, stored_views, limits.max_view_count):
            raise PremiumRequiredError(PremiumFeature.VIEWS)

    added_images = collect_image_uris(configuration.widgets) - collect_image_uris(stored_widgets)
    if added_images and not limits.can_use_background_image:
        raise PremiumRequiredError(PremiumFeature.BACKGROUND_IMAGE)

    is_new_interval = stored is None or configuration.reload_minutes != stored.reload_minutes
    if is_new_interval and configuration.reload_minutes < limits.min_reload_minutes:
        raise PremiumRequiredError(PremiumFeature.RELOAD_INTERVAL)


def has_addition_beyond_limit(
    children: Sequence[ChildModel], stored_children: Sequence[ChildModel], max_count: int | None
) -> bool:
    if max_count is None or len(children) <= max_count:
        return False
    stored_ids = {child.id for child in stored_children}
    return any(child.id not in stored_ids for child in children)


def collect_image_uris(widgets: list[Widget]) -> set[str]:
    styles = (view.style for widget in widgets for view in widget.views)
    return {style.bg_image_uri for style in styles if style.bg_image_uri is not None}
