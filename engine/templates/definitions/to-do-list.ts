import { getOffsetDay } from '@/engine/templates/example-dates';
import { RULE_COLORS } from '@/engine/templates/rule-colors';
import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineToDoList(labels: TemplateLabels, now: Date): TemplateDefinition {
  const { columns, options, widgets, views, examples } = labels.toDoList;
  const { task, due, list, done } = columns;
  const isOpen = { column: done, op: 'unchecked' } as const;
  const openTasks: ViewDefinition = {
    name: views.open,
    layout: 'list',
    mappings: [
      { slot: 'title', column: task },
      { slot: 'checkbox', column: done, render: 'checkbox' },
      { slot: 'value', column: due },
    ],
    filters: [isOpen],
    sorts: [{ column: due, dir: 'asc' }],
    formats: [{ column: due, op: 'beforeToday', textColor: RULE_COLORS.red }],
  };

  return {
    columns: [
      { name: task, type: 'text' },
      { name: due, type: 'date' },
      { name: list, type: 'select', options: Object.values(options) },
      { name: done, type: 'checkbox' },
    ],
    rows: [
      [examples.bill, getOffsetDay(now, -1), options.home, false],
      [examples.dentist, getOffsetDay(now, 0), options.errands, false],
      [examples.library, getOffsetDay(now, 0), options.errands, false],
      [examples.present, getOffsetDay(now, 1), options.errands, false],
      [examples.tap, getOffsetDay(now, 3), options.home, false],
      [examples.insurance, getOffsetDay(now, 12), options.home, false],
      [examples.parcel, getOffsetDay(now, -2), options.errands, true],
    ],
    widgets: [
      {
        name: widgets.toDo,
        size: 'medium',
        views: [
          {
            ...openTasks,
            name: views.today,
            filters: [isOpen, { column: due, op: 'onOrBeforeToday' }],
          },
          {
            ...openTasks,
            name: views.week,
            filters: [isOpen, { column: due, op: 'withinNextDays', value: '7' }],
          },
          {
            ...openTasks,
            name: views.done,
            filters: [{ column: done, op: 'checked' }],
            sorts: [{ column: due, dir: 'desc' }],
            formats: [],
          },
        ],
      },
      {
        name: widgets.allTasks,
        size: 'large',
        views: [
          { ...openTasks, group: { column: list } },
          {
            ...openTasks,
            name: views.calendar,
            layout: 'calendar',
            mappings: [
              { slot: 'date', column: due },
              { slot: 'title', column: task },
            ],
          },
        ],
      },
    ],
  };
}
