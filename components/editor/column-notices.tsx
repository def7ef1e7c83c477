import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnSheet } from '@/components/editor/column-sheet';
import { Notice } from '@/components/ui/notice';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import { replaceColumn } from '@/engine/views/replace-column';
import { getMissingColumns, getViewColumns } from '@/engine/views/used-columns';
import { useEditorActions, useEditorTable, useEditorView } from '@/hooks/use-editor';

function MissingColumnNotice({ name }: { readonly name: string }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'notes' });
  const table = useEditorTable();
  const { updateAllViews } = useEditorActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="danger"
        title={t('missingTitle', { name })}
        message={t('missing')}
        actions={[{ label: t('moveUses'), onPress: () => setIsOpen(true) }]}
        className="mt-3"
      />
      <ColumnSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('moveTitle', { name })}
        table={table}
        value={null}
        onSelect={(columnName) => updateAllViews((view) => replaceColumn(view, name, columnName))}
      />
    </>
  );
}

export function MissingColumnNotices(): ReactElement[] {
  const view = useEditorView();
  const { columns } = useEditorTable();
  return getMissingColumns([view], columns).map((name) => (
    <MissingColumnNotice key={name} name={name} />
  ));
}

/** Says how each used column is read when its text leaves that open. */
export function ReadingNotices(): ReactElement[] {
  const { t } = useTranslation('editor', { keyPrefix: 'notes' });
  const view = useEditorView();
  const { columns } = useEditorTable();
  const usedColumns = getViewColumns(view).map((name) => findColumn(columns, name));
  return columns
    .filter((column) => usedColumns.includes(column))
    .flatMap(({ name, assumedReading, isYearless }) => [
      ...(assumedReading ? [t(`readings.${assumedReading}`, { name })] : []),
      ...(isYearless && view.recurrence?.kind !== 'yearly' ? [t('yearless', { name })] : []),
    ])
    .map((message) => <Notice key={message} message={message} className="mt-3" />);
}

/** Names what makes the view's result doubtful or impossible to show. */
export function DataProblemNotices({
  result,
}: {
  readonly result: PipelineResult;
}): ReactElement[] {
  const { t } = useTranslation('editor', { keyPrefix: 'notes' });
  const { datelessColumn, mixedCurrencies, possibleTotalRowCount } = result;
  const messages: string[] = [];
  if (datelessColumn !== null) {
    messages.push(t('noDates', { name: datelessColumn }));
  }
  if (mixedCurrencies) {
    const currencies = mixedCurrencies.currencies.join(', ');
    messages.push(t('mixedCurrencies', { name: mixedCurrencies.column, currencies }));
  }
  if (possibleTotalRowCount > 0) {
    messages.push(t('possibleTotalRows', { count: possibleTotalRowCount }));
  }
  return messages.map((message) => (
    <Notice key={message} tone="warning" message={message} className="mt-3" />
  ));
}
