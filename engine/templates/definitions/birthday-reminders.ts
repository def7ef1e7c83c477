import { subYears } from 'date-fns/subYears';

import { getOffsetDay } from '@/engine/templates/example-dates';
import type {
  TemplateDefinition,
  TemplateLabels,
  ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineBirthdayReminders(labels: TemplateLabels, now: Date): TemplateDefinition {
  const { columns, widgets, views, examples } = labels.birthdayReminders;
  const { name, birthday, giftIdea } = columns;
  const upcomingBirthdays: ViewDefinition = {
    name: views.upcoming,
    layout: 'list',
    mappings: [
      { slot: 'title', column: name },
      { slot: 'value', column: birthday },
    ],
    sorts: [{ column: birthday, dir: 'asc' }],
    recurrence: { kind: 'yearly', dateColumn: birthday, intervalColumn: null },
  };

  return {
    columns: [
      { name, type: 'text' },
      { name: birthday, type: 'date' },
      { name: giftIdea, type: 'text' },
    ],
    // Each age is a multiple of 4, so a leap day never changes an example's countdown.
    rows: [
      [examples.mum, getOffsetDay(subYears(now, 60), 140), null],
      [examples.dad, getOffsetDay(subYears(now, 64), 19), examples.cookbook],
      [examples.grandma, getOffsetDay(subYears(now, 84), 3), examples.album],
      [examples.sister, getOffsetDay(subYears(now, 28), 62), null],
      [examples.friend, getOffsetDay(subYears(now, 32), 6), examples.tickets],
    ],
    widgets: [
      {
        name: widgets.upcoming,
        size: 'medium',
        preset: 'pink',
        views: [
          upcomingBirthdays,
          {
            ...upcomingBirthdays,
            name: views.week,
            layout: 'calendar',
            mappings: [
              { slot: 'date', column: birthday },
              { slot: 'title', column: name },
            ],
          },
        ],
      },
      {
        name: widgets.next,
        size: 'small',
        preset: 'pink',
        views: [
          {
            ...upcomingBirthdays,
            name: views.next,
            layout: 'card',
            cardArrangement: '2x1',
            mappings: [
              { slot: 'cell1', column: name },
              { slot: 'cell2', column: birthday },
            ],
          },
        ],
      },
    ],
  };
}
