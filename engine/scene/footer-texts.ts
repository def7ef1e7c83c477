import { formatFetchTime } from '@/engine/scene/date-format';
import { fillLabel } from '@/engine/scene/labels';
import { formatNumber } from '@/engine/scene/number-format';
import type { FormatContext } from '@/engine/scene/scene-input';

/** What a layout leaves out, or may count twice. */
export interface Omissions {
  readonly hiddenItemCount?: number;
  /** Mapped columns that do not fit a Table or a Form. */
  readonly hiddenColumnCount?: number;
  /** Filled cells that a total left out. */
  readonly skippedCellCount?: number;
  readonly hasPossibleTotal?: boolean;
}

/** Returns the wordings of the note at the right of the status line, longest first. */
export function getFooterNotes({ labels, locale }: FormatContext, omissions: Omissions): string[] {
  const { hiddenItemCount = 0, hiddenColumnCount = 0, skippedCellCount = 0 } = omissions;
  const formatCount = (label: string, count: number): string =>
    count > 0 ? fillLabel(label, { number: formatNumber(count, undefined, locale) }) : '';

  const skipped = formatCount(labels.incomplete, skippedCellCount);
  const items = formatCount(labels.more, hiddenItemCount);
  const shortItems = formatCount('+{{number}}', hiddenItemCount);
  const columnsLabel = hiddenColumnCount === 1 ? labels.moreColumn : labels.moreColumns;
  const columns = formatCount(columnsLabel, hiddenColumnCount);
  const shortColumns = formatCount(labels.moreColumnsShort, hiddenColumnCount);
  const total = omissions.hasPossibleTotal ? labels.possibleTotal : '';
  const shortTotal = omissions.hasPossibleTotal ? labels.possibleTotalShort : '';
  const wordings = [
    [total, skipped, items, columns],
    [total, skipped, items, shortColumns],
    [shortTotal, skipped, shortItems, shortColumns],
    [shortTotal || skipped || shortItems, shortColumns],
  ];
  return wordings.map((parts) => parts.filter(Boolean).join(' · '));
}

/** Returns the wordings of the last fetch's time, longest first. */
export function getUpdatedTexts(context: FormatContext, fetchedAt: string | null): string[] {
  if (fetchedAt === null) {
    return [context.labels.refresh];
  }
  const time = formatFetchTime(new Date(fetchedAt), context);
  const shortTime = formatFetchTime(new Date(fetchedAt), context, 'short');
  return [fillLabel(context.labels.updated, { time }), time, shortTime];
}
