import { getOffsetDay } from '@/engine/templates/example-dates';
import { RULE_COLORS } from '@/engine/templates/rule-colors';
import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineProjectTracker(labels: TemplateLabels, now: Date): TemplateDefinition {
  const { columns, options, widgets, views, examples } = labels.projectTracker;
  const { task, status, owner, due } = columns;
  const overdueFormat = {
    column: due,
    op: 'beforeToday',
    textColor: RULE_COLORS.redOnDark,
  } as const;
  const unfinishedTasks: ViewDefinition = {
    name: views.due,
    layout: 'list',
    mappings: [
      { slot: 'title', column: task },
      { slot: 'subtitle', column: owner },
      { slot: 'value', column: due },
    ],
    filters: [{ column: status, op: 'neq', value: options.done }],
    sorts: [{ column: due, dir: 'asc' }],
    formats: [overdueFormat],
  };

  return {
    columns: [
      { name: task, type: 'text' },
      { name: status, type: 'select', options: [options.toDo, options.doing, options.done] },
      { name: owner, type: 'text' },
      { name: due, type: 'date' },
    ],
    rows: [
      [examples.pricing, options.toDo, examples.writer, getOffsetDay(now, 5)],
      [examples.redirects, options.toDo, examples.developer, getOffsetDay(now, 6)],
      [examples.pressKit, options.toDo, examples.writer, getOffsetDay(now, 9)],
      [examples.checkout, options.doing, examples.developer, getOffsetDay(now, -1)],
      [examples.photos, options.doing, examples.designer, getOffsetDay(now, 3)],
      [examples.domain, options.done, examples.developer, getOffsetDay(now, -5)],
      [examples.logo, options.done, examples.designer, getOffsetDay(now, -4)],
      [examples.homePage, options.done, examples.writer, getOffsetDay(now, -2)],
    ],
    widgets: [
      {
        name: widgets.board,
        size: 'large',
        preset: 'black',
        views: [
          {
            name: views.board,
            layout: 'kanban',
            mappings: [
              { slot: 'kanbanColumn', column: status },
              { slot: 'title', column: task },
              { slot: 'subtitle', column: due },
            ],
            // The first matching rule wins, so a finished task is never marked as overdue.
            formats: [
              { column: status, op: 'eq', value: options.done, textColor: RULE_COLORS.grayOnDark },
              overdueFormat,
            ],
          },
          unfinishedTasks,
          {
            name: views.chart,
            layout: 'chart',
            chartType: 'doughnut',
            mappings: [
              { slot: 'x', column: status },
              { slot: 'y', column: task },
            ],
            aggregation: { function: 'count', dateBucket: null, invertSign: false },
          },
        ],
      },
      {
        name: widgets.deadline,
        size: 'small',
        preset: 'black',
        views: [
          {
            ...unfinishedTasks,
            name: views.next,
            layout: 'card',
            cardArrangement: '2x1',
            mappings: [
              { slot: 'cell1', column: task },
              { slot: 'cell2', column: due },
            ],
          },
        ],
      },
    ],
  };
}
