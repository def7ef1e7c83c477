import type { PlanLimits, Project, Widget } from '@/engine/configuration';

function isBelowLimit(count: number, maxCount: number | null): boolean {
  return maxCount === null || count < maxCount;
}

/** `limits` are the user's own. Projects that they joined do not count. */
export function canAddProject(limits: PlanLimits, projects: readonly Project[]): boolean {
  const ownedCount = projects.filter(({ role }) => role === 'owner').length;
  return isBelowLimit(ownedCount, limits.maxProjectCount);
}

/** Returns the limit of the owner's plan that one more widget would exceed, or null. */
export function findExceededWidgetLimit(
  { limits, widgets }: Project,
  addedWidget?: Widget,
): 'widgets' | 'views' | null {
  if (!isBelowLimit(widgets.length, limits.maxWidgetCount)) {
    return 'widgets';
  }
  return addedWidget && addedWidget.views.length > limits.maxViewCount ? 'views' : null;
}
