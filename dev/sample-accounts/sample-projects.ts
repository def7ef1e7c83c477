import {
  DEFAULT_VIEW,
  type FilterRule,
  type Layout,
  type Operator,
  type RenderType,
  type View,
  type Widget,
  type WidgetSize,
} from '@/engine/configuration';
import { COLOR_PRESETS } from '@/engine/scene/colors';
import { getDefaultStyle } from '@/engine/views/layout-style';

export interface SampleProject {
  readonly name: string;
  /** A file and a sheet from dev/provider-servers/samples/. */
  readonly fileName: string;
  readonly sheetName: string;
  readonly widgets: Widget[];
}

type ColumnsBySlot = Record<string, string | [column: string, render: RenderType]>;

const SUM = { function: 'sum', dateBucket: null, invertSign: false } as const;

function createView(
  name: string,
  layout: Layout,
  columns: ColumnsBySlot,
  overrides: Partial<View> = {},
): View {
  const mappings = Object.entries(columns).map(([slot, target]) => {
    const [column, render] = typeof target === 'string' ? [target, 'text' as const] : target;
    const speechLanguage = render === 'speech' ? 'es-ES' : null;
    return { id: crypto.randomUUID(), slot, column, render, speechLanguage };
  });
  return { ...DEFAULT_VIEW, id: crypto.randomUUID(), name, layout, mappings, ...overrides };
}

function createFilter(column: string, op: Operator): FilterRule {
  return { id: crypto.randomUUID(), column, op, value: null };
}

function createWidget(
  name: string,
  size: WidgetSize,
  preset: keyof typeof COLOR_PRESETS | null,
  views: View[],
): Widget {
  const bgColor = preset && COLOR_PRESETS[preset].background;
  const styledViews = views.map((view) => ({
    ...view,
    style: { ...getDefaultStyle(view.layout), bgColor },
  }));
  return { id: crypto.randomUUID(), name, size, views: styledViews };
}

const TASK_COLUMNS: ColumnsBySlot = { title: 'Task', value: 'Due', checkbox: ['Done', 'checkbox'] };
const OVERDUE_FORMAT = { ...createFilter('Due', 'beforeToday'), textColor: '#C2342A' };

/** Together they show every layout. The first is shared with the collaborator. */
export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    name: 'Home',
    fileName: 'Household',
    sheetName: 'Tasks',
    widgets: [
      createWidget('Home to-do', 'medium', null, [
        createView('All', 'list', TASK_COLUMNS, { formats: [OVERDUE_FORMAT] }),
        createView('Today', 'list', TASK_COLUMNS, { filters: [createFilter('Due', 'today')] }),
        createView(
          'Open',
          'flow',
          { title: 'Task' },
          { filters: [createFilter('Done', 'unchecked')] },
        ),
      ]),
      createWidget('Planner', 'large', 'black', [
        createView('Board', 'kanban', { kanbanColumn: 'Status', title: 'Task', subtitle: 'Due' }),
        createView('Month', 'calendar', { date: 'Due', title: 'Task' }),
      ]),
    ],
  },
  {
    name: 'Budget',
    fileName: 'Expense log',
    sheetName: 'Expenses',
    widgets: [
      createWidget('Spending', 'medium', null, [
        createView(
          'Month',
          'chart',
          { x: 'Category', y: 'Amount' },
          { chartType: 'doughnut', aggregation: SUM, filters: [createFilter('Date', 'thisMonth')] },
        ),
        createView(
          'Trend',
          'chart',
          { x: 'Date', y: 'Amount' },
          { chartType: 'bar', aggregation: { ...SUM, dateBucket: 'month' } },
        ),
      ]),
    ],
  },
  {
    name: 'Travel',
    fileName: 'Travel plans',
    sheetName: 'Places',
    widgets: [
      createWidget('Next trip', 'small', null, [
        createView('Photo', 'photo', { image: ['Photo', 'image'], title: 'Place' }),
      ]),
      createWidget('Wish list', 'medium', 'blue', [
        createView('Budget', 'grid', { title: 'Place', value: 'Budget' }),
        createView('Rated', 'table', {
          column1: ['Photo', 'image'],
          column2: 'Place',
          column3: ['Rating', 'rating'],
        }),
      ]),
      createWidget('Guide', 'small', null, [createView('Code', 'qrCode', { value: 'Guide' })]),
    ],
  },
  {
    name: 'Savings',
    fileName: 'Travel plans',
    sheetName: 'Savings',
    widgets: [
      createWidget('Holiday fund', 'small', 'teal', [
        createView('Progress', 'gauge', { value: 'Saved', max: 'Target' }),
      ]),
      createWidget('Saving for', 'small', 'pink', [
        createView('Goal', 'card', { cell1: 'Goal', cell2: 'Saved' }, { cardArrangement: '2x1' }),
      ]),
    ],
  },
  {
    name: 'Spanish',
    fileName: 'Spanish vocabulary',
    sheetName: 'Words',
    widgets: [
      createWidget('Vocabulary', 'medium', null, [
        createView('Word', 'form', {
          field1: ['Word', 'speech'],
          field2: 'Meaning',
          field3: ['Confidence', 'rating'],
          field4: ['Learnt', 'checkbox'],
        }),
      ]),
      createWidget('Spanish', 'small', 'yellow', [
        createView('Cards', 'flipCard', { front: ['Word', 'speech'], back: 'Meaning' }),
      ]),
    ],
  },
];
