import type { FormatRule } from '@/engine/configuration';
import { compileCondition, type RowPredicate } from '@/engine/pipeline/conditions';
import type { FormattedRow, PipelineContext } from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import type { Column, Row } from '@/engine/table/table';

export interface CompiledFormat {
  readonly column: Column;
  readonly matchesRow: RowPredicate;
  readonly textColor: string;
}

/** Skips a rule on a missing column. */
export function compileFormats(
  columns: readonly Column[],
  rules: readonly FormatRule[],
  context: PipelineContext,
): CompiledFormat[] {
  return rules.flatMap((rule) => {
    const column = findColumn(columns, rule.column);
    if (!column) {
      return [];
    }
    const matchesRow = compileCondition(rule, column, context);
    return { column, matchesRow, textColor: rule.textColor };
  });
}

/** The first rule that matches wins. */
export function formatRow(row: Row, formats: readonly CompiledFormat[]): FormattedRow {
  const match = formats.find(({ matchesRow }) => matchesRow(row));
  return match ? { ...row, textColor: match.textColor } : row;
}
