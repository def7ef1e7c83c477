import { canAddProject, findExceededWidgetLimit } from '@/engine/plan-limits';
import {
  createProject,
  createView,
  createWidget,
  FREE_LIMITS,
  PREMIUM_LIMITS,
} from '@/test/factories/configuration';

test.each([
  { plan: 'free', limits: FREE_LIMITS, roles: [], expected: true },
  { plan: 'free', limits: FREE_LIMITS, roles: ['owner'], expected: false },
  { plan: 'free', limits: FREE_LIMITS, roles: ['editor', 'viewer'], expected: true },
  { plan: 'premium', limits: PREMIUM_LIMITS, roles: ['owner', 'owner'], expected: true },
] as const)(
  'canAddProject is $expected on the $plan plan with roles $roles',
  ({ limits, roles, expected }) => {
    const projects = roles.map((role) => createProject({ role }));

    expect(canAddProject(limits, projects)).toBe(expected);
  },
);

test.each([
  { plan: 'free', limits: FREE_LIMITS, widgetCount: 1, viewCount: 1, expected: null },
  { plan: 'free', limits: FREE_LIMITS, widgetCount: 2, viewCount: 1, expected: 'widgets' },
  { plan: 'free', limits: FREE_LIMITS, widgetCount: 1, viewCount: 2, expected: 'views' },
  { plan: 'premium', limits: PREMIUM_LIMITS, widgetCount: 9, viewCount: 6, expected: null },
])(
  'adding a widget of $viewCount views to $widgetCount on the $plan plan exceeds $expected',
  ({ limits, widgetCount, viewCount, expected }) => {
    const widgets = Array.from({ length: widgetCount }, () => createWidget());
    const views = Array.from({ length: viewCount }, () => createView());

    const limit = findExceededWidgetLimit(
      createProject({ limits, widgets }),
      createWidget({ views }),
    );

    expect(limit).toBe(expected);
  },
);
