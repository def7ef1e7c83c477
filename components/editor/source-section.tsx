import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReloadIntervalSheet } from '@/components/editor/reload-interval-sheet';
import { type SourceProps, SourceSheetPicker } from '@/components/editor/source-sheet-picker';
import { InputSheet } from '@/components/ui/input-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { Spinner } from '@/components/ui/spinner';
import { isSpreadsheetProvider } from '@/constants/providers';
import { MAX_ROW_COUNT } from '@/engine/table/table';
import { useEditor, useEditorActions, useEditorTable } from '@/hooks/use-editor';
import { useSourceRecovery } from '@/hooks/use-editor-recovery';
import { useErrorMessage } from '@/hooks/use-error-message';

function isRowNumber(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_ROW_COUNT;
}

export function SourceSection({ project, source }: SourceProps): ReactElement {
  const { t } = useTranslation('editor');
  const getErrorMessage = useErrorMessage();
  const recovery = useSourceRecovery(project.provider, source);
  const table = useEditorTable();
  const { sheetId, sheetName, headerRowIndex } = useEditor((state) => state.sheet) ?? project;
  const reloadMinutes = useEditor((state) => state.reloadMinutes) ?? project.reloadMinutes;
  const { setReloadMinutes } = useEditorActions();
  const [openSheet, setOpenSheet] = useState<'sheet' | 'headerRow' | 'interval' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isOwner = project.role === 'owner';
  const isAutomatic = headerRowIndex === null;
  const headerRowNumber = (headerRowIndex ?? table.headerRowIndex ?? 0) + 1;

  function requestHeaderRow(text: string): void {
    source.requestSheet({
      sheetId,
      sheetName,
      headerRowIndex: text === '' ? null : Number(text) - 1,
    });
  }

  return (
    <>
      <SectionLabel>{t('source.section')}</SectionLabel>
      {source.error && (
        <Notice
          tone="warning"
          message={getErrorMessage(source.error)}
          actions={[recovery]}
          className="mb-3"
        />
      )}
      <ListGroup>
        {isSpreadsheetProvider(project.provider) && (
          <ListRow
            title={t('source.sheet')}
            subtitle={isOwner ? undefined : t('source.ownerOnly')}
            value={sheetName ?? undefined}
            onPress={isOwner ? () => setOpenSheet('sheet') : undefined}
          />
        )}
        {isSpreadsheetProvider(project.provider) && (
          <ListRow
            title={t('source.headerRow')}
            value={t(isAutomatic ? 'source.headerRowAutomatic' : 'source.headerRowValue', {
              number: headerRowNumber,
            })}
            onPress={() => setOpenSheet('headerRow')}
          />
        )}
        <ListRow
          title={t('reload.title')}
          value={t(`reload.intervals.${reloadMinutes}`)}
          onPress={() => setOpenSheet('interval')}
        />
        <ListRow
          variant="action"
          icon="refresh"
          title={t('source.reloadNow')}
          trailing={source.isLoading && <Spinner />}
          onPress={source.reload}
        />
      </ListGroup>
      <SourceSheetPicker
        isOpen={openSheet === 'sheet'}
        onClose={closeSheet}
        project={project}
        source={source}
      />
      <InputSheet
        isOpen={openSheet === 'headerRow'}
        onClose={closeSheet}
        title={t('source.headerRow')}
        label={t('source.headerRowField')}
        hint={t('source.headerRowHint')}
        inputMode="numeric"
        initialText={isAutomatic ? '' : String(headerRowNumber)}
        findError={(text) =>
          text === '' || isRowNumber(text)
            ? undefined
            : t('source.headerRowInvalid', { max: MAX_ROW_COUNT })
        }
        onSubmit={requestHeaderRow}
      />
      <ReloadIntervalSheet
        isOpen={openSheet === 'interval'}
        onClose={closeSheet}
        project={project}
        value={reloadMinutes}
        rowCount={table.rows.length}
        onSelect={setReloadMinutes}
      />
    </>
  );
}
