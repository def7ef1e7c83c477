import type { CardArrangement, ChartType, Layout, RenderType, View } from '@/engine/configuration';

/** A part of a layout that the user maps to a column. */
export interface Slot {
  readonly name: string;
  readonly isRequired: boolean;
  /** The render types that the layout can draw in this slot. The first is the default. */
  readonly renderTypes: readonly RenderType[];
}

export const DEFAULT_CARD_ARRANGEMENT: CardArrangement = '2x1';
export const DEFAULT_CHART_TYPE: ChartType = 'bar';

export const CARD_GRIDS: Record<CardArrangement, { rowCount: number; columnCount: number }> = {
  '1x1': { rowCount: 1, columnCount: 1 },
  '1x2': { rowCount: 1, columnCount: 2 },
  '2x1': { rowCount: 2, columnCount: 1 },
  '2x2': { rowCount: 2, columnCount: 2 },
  '3x1': { rowCount: 3, columnCount: 1 },
  '3x2': { rowCount: 3, columnCount: 2 },
};

const TEXT: readonly RenderType[] = ['text'];
const SPEAKABLE: readonly RenderType[] = ['text', 'speech'];
const RATEABLE: readonly RenderType[] = ['text', 'rating'];
const ALL_RENDER_TYPES: readonly RenderType[] = ['text', 'image', 'checkbox', 'speech', 'rating'];

function requireSlot(name: string, renderTypes: readonly RenderType[] = TEXT): Slot {
  return { name, isRequired: true, renderTypes };
}

function offerSlot(name: string, renderTypes: readonly RenderType[] = TEXT): Slot {
  return { name, isRequired: false, renderTypes };
}

/** Creates the slots `<prefix>1` to `<prefix><slotCount>`, of which the first is required. */
function createNumberedSlots(prefix: string, slotCount: number): Slot[] {
  return Array.from({ length: slotCount }, (_, index) => ({
    name: `${prefix}${index + 1}`,
    isRequired: index === 0,
    renderTypes: ALL_RENDER_TYPES,
  }));
}

const SLOTS_BY_LAYOUT: Record<Layout, readonly Slot[]> = {
  grid: [requireSlot('title'), offerSlot('value', RATEABLE), offerSlot('image', ['image'])],
  list: [
    requireSlot('title', SPEAKABLE),
    offerSlot('checkbox', ['checkbox']),
    offerSlot('value', RATEABLE),
    offerSlot('subtitle'),
    offerSlot('image', ['image']),
  ],
  card: createNumberedSlots('cell', 6),
  flipCard: [
    requireSlot('front', [...SPEAKABLE, 'image']),
    requireSlot('back', [...SPEAKABLE, 'image']),
  ],
  chart: [requireSlot('x'), requireSlot('y')],
  flow: [requireSlot('title')],
  table: createNumberedSlots('column', 6),
  form: createNumberedSlots('field', 8),
  kanban: [requireSlot('kanbanColumn'), requireSlot('title'), offerSlot('subtitle')],
  // `max` is optional here because `View.gaugeMax` can supply it.
  gauge: [requireSlot('value'), offerSlot('max'), offerSlot('title')],
  calendar: [requireSlot('date'), offerSlot('title')],
  photo: [requireSlot('image', ['image']), offerSlot('title')],
  qrCode: [requireSlot('value'), offerSlot('title')],
};

export function getSlots(view: Pick<View, 'layout' | 'cardArrangement'>): readonly Slot[] {
  const slots = SLOTS_BY_LAYOUT[view.layout];
  if (view.layout !== 'card') {
    return slots;
  }
  const { rowCount, columnCount } = CARD_GRIDS[view.cardArrangement ?? DEFAULT_CARD_ARRANGEMENT];
  return slots.slice(0, rowCount * columnCount);
}
