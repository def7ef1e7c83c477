import type { RenderType } from '@/engine/configuration';
import type { LayoutContext } from '@/engine/layouts/layout';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import { formatCell } from '@/engine/scene/cell-format';
import { type CheckboxState, getCheckboxState } from '@/engine/scene/checkbox-state';
import type { LocalImage } from '@/engine/scene/scene';
import { sanitizeText } from '@/engine/scene/text';
import { getSlots } from '@/engine/slots';
import { getCell, getImageUrl, getRating } from '@/engine/table/cell-values';
import type { Column, Row } from '@/engine/table/table';

/** One row's value in one slot, read for the slot's render type. */
export interface Cell extends CheckboxState {
  readonly row: FormattedRow;
  readonly slot: string;
  /** The column's name. */
  readonly label: string;
  readonly render: RenderType;
  readonly text: string;
  /** The column holds numbers or dates. */
  readonly isFigure: boolean;
  readonly rating: number;
  readonly image: LocalImage | null;
}

const BLANK_CELL = {
  render: 'text',
  text: '',
  isFigure: false,
  isChecked: false,
  isWritable: false,
  rating: 0,
  image: null,
} as const;

export function findImage(
  images: LayoutContext['images'],
  row: Row,
  column: Column,
): LocalImage | null {
  const url = getImageUrl(getCell(row, column.name));
  return url === null ? null : (images.get(url) ?? null);
}

/** Returns '' for an unmapped slot or a missing column. */
export function readText(context: LayoutContext, row: Row, slot: string): string {
  const column = context.result.slots[slot]?.column;
  return column ? sanitizeText(formatCell(row, column, context, context.view.recurrence)) : '';
}

/** Returns null for an unmapped slot, and a blank cell for a missing column. */
export function readCell(context: LayoutContext, row: FormattedRow, slot: string): Cell | null {
  const { view, result, images } = context;
  const { mapping, column } = result.slots[slot] ?? {};
  const blankCell: Cell = {
    ...BLANK_CELL,
    row,
    slot,
    label: column?.name ?? mapping?.column ?? '',
  };
  const checkboxState = getCheckboxState(view, result.slots, row, slot, context);
  if (checkboxState) {
    return { ...blankCell, ...checkboxState, render: 'checkbox' };
  }
  if (!mapping || !column) {
    return mapping ? blankCell : null;
  }
  if (mapping.render === 'image') {
    return { ...blankCell, render: 'image', image: findImage(images, row, column) };
  }
  const text = readText(context, row, slot);
  if (mapping.render === 'rating') {
    const rating = text === '' ? 0 : getRating(getCell(row, column.name));
    return rating === null
      ? { ...blankCell, text }
      : { ...blankCell, text, render: 'rating', rating };
  }
  const isFigure = column.type === 'number' || column.type === 'date';
  return { ...blankCell, text, isFigure, render: mapping.render === 'speech' ? 'speech' : 'text' };
}

/** Returns the cells of the view's mapped slots, in slot order. */
export function readCells(context: LayoutContext, row: FormattedRow): Cell[] {
  return getSlots(context.view).flatMap((slot) => readCell(context, row, slot.name) ?? []);
}

/** Returns the row's first text, which names it for screen readers. */
export function readRowName(context: LayoutContext, row: Row): string {
  const textSlot = getSlots(context.view).find(({ name }) => {
    const render = context.result.slots[name]?.mapping.render;
    return render === 'text' || render === 'speech';
  });
  return textSlot ? readText(context, row, textSlot.name) : '';
}
