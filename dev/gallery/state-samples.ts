import { defineView, type GallerySample } from '@/dev/gallery/gallery-sample';
import { EXPENSES, GROCERIES, IMAGE_URLS } from '@/dev/gallery/gallery-tables';
import {
  FLIP_CARD_SAMPLE,
  LIST_SAMPLE,
  PHOTO_SAMPLE,
  QR_CODE_SAMPLE,
  SUM,
} from '@/dev/gallery/layout-samples';
import type { Style, View } from '@/engine/configuration';
import type { WidgetWarning } from '@/engine/scene/scene-input';

const WARNINGS: readonly WidgetWarning[] = [
  'signInNeeded',
  'askOwner',
  'updateFailed',
  'sourceMissing',
  'tooLarge',
  'openApp',
  'writeRefused',
];
const STALE_FETCH_TIME = new Date(2027, 0, 7, 18, 5).toISOString();

function varyList(name: string, overrides: Partial<View>): GallerySample {
  return { ...LIST_SAMPLE, name, tabNames: undefined, view: { ...LIST_SAMPLE.view, ...overrides } };
}

function styleList(name: string, style: Partial<Style>): GallerySample {
  return varyList(name, { style: { ...LIST_SAMPLE.view.style, ...style } });
}

function filterList(name: string, column: string): GallerySample {
  return varyList(name, { filters: [{ id: 'filter', column, op: 'eq', value: 'Attic' }] });
}

export const STATE_SAMPLES: readonly GallerySample[] = [
  {
    ...LIST_SAMPLE,
    name: 'Six views',
    tabNames: ['Today', 'Week', 'Overdue', 'Kitchen', 'Garden', 'Done'],
  },
  {
    ...LIST_SAMPLE,
    name: 'Long view names',
    tabNames: ['Due this week', 'Next week', 'Overdue', 'Kitchen and hall', 'Garden', 'Done'],
  },
  { ...PHOTO_SAMPLE, name: 'Photo with tabs', tabNames: ['Photos', 'Places', 'Calendar'] },
  { ...FLIP_CARD_SAMPLE, name: 'Flipped card', state: { isFlipped: true } },
  { ...PHOTO_SAMPLE, name: 'Missing image', state: { pageIndex: 4 } },
  { ...QR_CODE_SAMPLE, name: 'Value too long for a code', state: { pageIndex: 1 } },
  {
    name: 'Incomplete total',
    widgetName: 'January',
    table: EXPENSES,
    view: defineView('card', { cell1: 'Amount', cell2: 'Tip' }, { aggregation: SUM }),
  },
  {
    name: 'Centred groups',
    widgetName: 'Groceries',
    table: GROCERIES,
    view: defineView(
      'flow',
      { title: 'Item' },
      { group: { column: 'Aisle' }, style: { align: 'center' } },
    ),
  },
  styleList('Background image', { bgImageUri: IMAGE_URLS[0] }),
  styleList('Large text', { fontSize: 20, fontFamily: 'nunito', lineLimit: 2 }),
  styleList('Small text', { fontSize: 8, fontFamily: 'jetBrainsMono', bgColor: '#3B2A63' }),
  filterList('No matching rows', 'Room'),
  filterList('Missing filter column', 'Floor'),
  varyList('Unmapped slot', { mappings: [] }),
  { ...varyList('No data yet', {}), table: null, fetchedAt: null },
  ...WARNINGS.map((warning) => ({
    ...varyList(`Warning: ${warning}`, {}),
    warning,
    fetchedAt: STALE_FETCH_TIME,
  })),
];
