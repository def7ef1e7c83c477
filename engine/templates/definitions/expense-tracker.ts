import { subMonths } from 'date-fns/subMonths';

import { getEarlierDayInMonth } from '@/engine/templates/example-dates';
import {
  SUM,
  type TemplateDefinition,
  type TemplateLabels,
  type ViewDefinition,
} from '@/engine/templates/template-definition';

export function defineExpenseTracker(labels: TemplateLabels, now: Date): TemplateDefinition {
  const { columns, options, widgets, views, examples } = labels.expenseTracker;
  const { item, amount, category, date } = columns;
  const lastMonth = subMonths(now, 1);
  const monthByCategory: ViewDefinition = {
    name: views.thisMonth,
    layout: 'chart',
    chartType: 'doughnut',
    mappings: [
      { slot: 'x', column: category },
      { slot: 'y', column: amount },
    ],
    filters: [{ column: date, op: 'thisMonth' }],
    aggregation: SUM,
  };
  const latestExpenses: ViewDefinition = {
    name: views.latest,
    layout: 'table',
    mappings: [
      { slot: 'column1', column: item },
      { slot: 'column2', column: date },
      { slot: 'column3', column: amount },
    ],
    sorts: [{ column: date, dir: 'desc' }],
  };

  return {
    columns: [
      { name: item, type: 'text' },
      { name: amount, type: 'currency' },
      { name: category, type: 'select', options: Object.values(options) },
      { name: date, type: 'date' },
    ],
    rows: [
      [examples.energy, 155, options.home, getEarlierDayInMonth(lastMonth, 7)],
      [examples.weeklyShop, 92.3, options.groceries, getEarlierDayInMonth(lastMonth, 2)],
      [examples.energy, 160, options.home, getEarlierDayInMonth(now, 7)],
      [examples.weeklyShop, 86.4, options.groceries, getEarlierDayInMonth(now, 5)],
      [examples.train, 42, options.transport, getEarlierDayInMonth(now, 4)],
      [examples.cinema, 24, options.leisure, getEarlierDayInMonth(now, 2)],
      [examples.dinner, 64, options.eatingOut, getEarlierDayInMonth(now, 1)],
      [examples.market, 23.6, options.groceries, getEarlierDayInMonth(now, 0)],
    ],
    widgets: [
      {
        name: widgets.spending,
        size: 'medium',
        views: [
          monthByCategory,
          {
            ...monthByCategory,
            name: views.lastMonth,
            filters: [{ column: date, op: 'lastMonth' }],
          },
          {
            name: views.trend,
            layout: 'chart',
            chartType: 'bar',
            mappings: [
              { slot: 'x', column: date },
              { slot: 'y', column: amount },
            ],
            sorts: [{ column: date, dir: 'asc' }],
            aggregation: { ...SUM, dateBucket: 'month' },
          },
        ],
      },
      {
        name: widgets.latest,
        size: 'medium',
        views: [
          latestExpenses,
          {
            ...latestExpenses,
            name: views.largest,
            filters: [{ column: date, op: 'thisMonth' }],
            sorts: [{ column: amount, dir: 'desc' }],
          },
        ],
      },
    ],
  };
}
