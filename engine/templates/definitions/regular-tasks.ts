import { getOffsetDay } from '@/engine/templates/example-dates';
import { RULE_COLORS } from '@/engine/templates/rule-colors';
import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineRegularTasks(labels: TemplateLabels, now: Date): TemplateDefinition {
  const { columns, options, widgets, views, examples } = labels.regularTasks;
  const { task, room, interval, lastDone } = columns;
  // The recurrence replaces `lastDone` with the next due date before any rule reads it.
  const tasksByDueDate: ViewDefinition = {
    name: views.due,
    layout: 'list',
    mappings: [
      { slot: 'title', column: task },
      { slot: 'value', column: lastDone },
    ],
    sorts: [{ column: lastDone, dir: 'asc' }],
    formats: [{ column: lastDone, op: 'beforeToday', textColor: RULE_COLORS.red }],
    recurrence: { kind: 'interval', dateColumn: lastDone, intervalColumn: interval },
  };

  return {
    columns: [
      { name: task, type: 'text' },
      { name: room, type: 'select', options: Object.values(options) },
      { name: interval, type: 'number', decimalCount: 0 },
      { name: lastDone, type: 'date' },
    ],
    rows: [
      [examples.kettle, options.kitchen, 30, getOffsetDay(now, -30)],
      [examples.oven, options.kitchen, 60, getOffsetDay(now, -58)],
      [examples.herbs, options.garden, 3, getOffsetDay(now, -4)],
      [examples.leaves, options.garden, 14, getOffsetDay(now, -13)],
      [examples.towels, options.bathroom, 7, getOffsetDay(now, -7)],
      [examples.mat, options.bathroom, 14, getOffsetDay(now, -9)],
    ],
    widgets: [
      {
        name: widgets.due,
        size: 'medium',
        preset: 'yellow',
        views: [
          {
            ...tasksByDueDate,
            name: views.today,
            filters: [{ column: lastDone, op: 'onOrBeforeToday' }],
          },
          {
            ...tasksByDueDate,
            name: views.week,
            filters: [{ column: lastDone, op: 'withinNextDays', value: '7' }],
          },
        ],
      },
      {
        name: widgets.all,
        size: 'large',
        preset: 'yellow',
        views: [{ ...tasksByDueDate, name: views.byRoom, group: { column: room } }, tasksByDueDate],
      },
    ],
  };
}
