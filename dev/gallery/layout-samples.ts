import { defineRedRule, defineView, type GallerySample } from '@/dev/gallery/gallery-sample';
import * as tables from '@/dev/gallery/gallery-tables';
import type { Aggregation } from '@/engine/configuration';

export const SUM: Aggregation = { function: 'sum', dateBucket: null, invertSign: false };

export const LIST_SAMPLE: GallerySample = {
  name: 'List',
  widgetName: 'Home to-do',
  table: tables.TASKS,
  tabNames: ['Today', 'Week', 'Done'],
  view: defineView(
    'list',
    { title: 'Task', value: 'Due', checkbox: ['Done', 'checkbox'] },
    { formats: [defineRedRule('Due', 'beforeToday')] },
  ),
};

export const FLIP_CARD_SAMPLE: GallerySample = {
  name: 'Flip Card',
  widgetName: 'Spanish',
  table: tables.WORDS,
  view: defineView(
    'flipCard',
    { front: ['Word', 'speech'], back: 'Meaning' },
    { preset: 'yellow', style: { fontFamily: 'lora' } },
  ),
};

export const PHOTO_SAMPLE: GallerySample = {
  name: 'Photo',
  widgetName: 'Trips',
  table: tables.PLACES,
  view: defineView('photo', { image: ['Photo', 'image'], title: 'Place' }),
};

export const QR_CODE_SAMPLE: GallerySample = {
  name: 'QR Code',
  widgetName: 'Guest Wi-Fi',
  table: tables.LINKS,
  view: defineView('qrCode', { value: 'Link', title: 'Name' }),
};

export const LAYOUT_SAMPLES: readonly GallerySample[] = [
  LIST_SAMPLE,
  {
    name: 'List, grouped',
    widgetName: 'Chores',
    table: tables.TASKS,
    view: defineView(
      'list',
      { title: 'Task', checkbox: ['Done', 'checkbox'] },
      { preset: 'yellow', group: { column: 'Room' } },
    ),
  },
  {
    name: 'List with images',
    widgetName: 'Reading list',
    table: tables.BOOKS,
    view: defineView('list', {
      title: 'Book',
      subtitle: 'Author',
      value: ['Rating', 'rating'],
      image: ['Cover', 'image'],
    }),
  },
  {
    name: 'Grid',
    widgetName: 'Shop today',
    table: tables.SHOP,
    view: defineView('grid', { title: 'Measure', value: 'Value' }, { preset: 'blue' }),
  },
  {
    name: 'Grid with images',
    widgetName: 'Trips',
    table: tables.PLACES,
    view: defineView('grid', { title: 'Place', value: 'Country', image: ['Photo', 'image'] }),
  },
  {
    name: 'Flow',
    widgetName: 'Groceries',
    table: tables.GROCERIES,
    view: defineView('flow', { title: 'Item' }, { preset: 'orange' }),
  },
  {
    name: 'Card',
    widgetName: 'Next birthday',
    table: tables.BIRTHDAYS,
    view: defineView(
      'card',
      { cell1: 'Name', cell2: 'Birthday' },
      {
        preset: 'pink',
        recurrence: { kind: 'yearly', dateColumn: 'Birthday', intervalColumn: null },
      },
    ),
  },
  {
    name: 'Card, 3 × 2',
    widgetName: 'Now reading',
    table: tables.BOOKS,
    view: defineView(
      'card',
      {
        cell1: 'Book',
        cell2: ['Cover', 'image'],
        cell3: 'Author',
        cell4: 'Pages',
        cell5: ['Rating', 'rating'],
        cell6: ['Read', 'checkbox'],
      },
      { cardArrangement: '3x2' },
    ),
  },
  FLIP_CARD_SAMPLE,
  ...(['doughnut', 'pie', 'bar'] as const).map((chartType) => ({
    name: `Chart: ${chartType}`,
    widgetName: 'January spending',
    table: tables.EXPENSES,
    view: defineView('chart', { x: 'Category', y: 'Amount' }, { chartType, aggregation: SUM }),
  })),
  {
    name: 'Chart: bars by day',
    widgetName: 'Running, km',
    table: tables.RUNS,
    view: defineView('chart', { x: 'Date', y: 'Distance' }, { chartType: 'bar', preset: 'green' }),
  },
  {
    name: 'Chart: negative bars',
    widgetName: 'Gains',
    table: tables.HOLDINGS,
    view: defineView(
      'chart',
      { x: 'Symbol', y: 'Gain' },
      { chartType: 'bar', formats: [defineRedRule('Gain', 'lt', '0')] },
    ),
  },
  {
    name: 'Chart: line',
    widgetName: 'Portfolio',
    table: tables.PORTFOLIO,
    view: defineView('chart', { x: 'Date', y: 'Value' }, { chartType: 'line', preset: 'black' }),
  },
  {
    name: 'Table',
    widgetName: 'Reading list',
    table: tables.BOOKS,
    view: defineView('table', {
      column1: ['Cover', 'image'],
      column2: 'Book',
      column3: 'Pages',
      column4: ['Rating', 'rating'],
      column5: ['Read', 'checkbox'],
    }),
  },
  {
    name: 'Form',
    widgetName: 'Vocabulary',
    table: tables.WORDS,
    view: defineView('form', {
      field1: ['Word', 'speech'],
      field2: 'Meaning',
      field3: ['Confidence', 'rating'],
      field4: ['Learned', 'checkbox'],
    }),
  },
  {
    name: 'Form, 8 fields',
    widgetName: 'Vocabulary',
    table: tables.WORDS,
    view: defineView(
      'form',
      {
        field1: ['Word', 'speech'],
        field2: 'Meaning',
        field3: 'Type',
        field4: 'Example',
        field5: ['Picture', 'image'],
        field6: 'Added',
        field7: ['Confidence', 'rating'],
        field8: ['Learned', 'checkbox'],
      },
      { style: { fontFamily: 'nunito', lineLimit: 2 } },
    ),
  },
  {
    name: 'Kanban',
    widgetName: 'Website launch',
    table: tables.LAUNCH,
    view: defineView(
      'kanban',
      { kanbanColumn: 'Status', title: 'Task', subtitle: 'Due' },
      { preset: 'black', formats: [defineRedRule('Task', 'eq', 'Checkout')] },
    ),
  },
  {
    name: 'Gauge',
    widgetName: 'Holiday fund',
    table: tables.SAVINGS,
    view: defineView('gauge', { value: 'Saved', max: 'Target', title: 'Goal' }, { preset: 'teal' }),
  },
  {
    name: 'Calendar',
    widgetName: 'Family',
    table: tables.EVENTS,
    view: defineView('calendar', { date: 'Date', title: 'Event' }),
  },
  PHOTO_SAMPLE,
  QR_CODE_SAMPLE,
];
