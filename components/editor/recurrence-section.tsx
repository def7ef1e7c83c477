import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow } from '@/components/editor/column-row';
import { OptionRow } from '@/components/editor/option-row';
import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import type { Recurrence } from '@/engine/configuration';
import type { ColumnType, Table } from '@/engine/table/table';
import { getColumnProfiles } from '@/engine/views/column-profiles';
import { useEditorActions, useEditorTable, useEditorView } from '@/hooks/use-editor';

const KINDS = ['none', 'yearly', 'interval'] as const;

function suggestColumn(table: Table, type: ColumnType): string {
  const profiles = getColumnProfiles(table);
  return (profiles.find((profile) => profile.type === type) ?? profiles[0]).name;
}

export function RecurrenceSection(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'recurrence' });
  const { recurrence } = useEditorView();
  const table = useEditorTable();
  const { updateView } = useEditorActions();

  function createRecurrence(kind: Recurrence['kind']): Recurrence {
    const dateColumn = recurrence?.dateColumn ?? suggestColumn(table, 'date');
    const intervalColumn = recurrence?.intervalColumn ?? suggestColumn(table, 'number');
    return { kind, dateColumn, intervalColumn: kind === 'interval' ? intervalColumn : null };
  }

  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <ListGroup>
        <OptionRow
          title={t('kind')}
          options={KINDS.map((value) => ({
            value,
            label: t(`kinds.${value}`),
            subtitle: t(`hints.${value}`),
          }))}
          value={recurrence?.kind ?? 'none'}
          onSelect={(kind) =>
            updateView({ recurrence: kind === 'none' ? null : createRecurrence(kind) })
          }
        />
        {recurrence && (
          <ColumnRow
            title={t(`dateColumns.${recurrence.kind}`)}
            table={table}
            value={recurrence.dateColumn}
            onSelect={(dateColumn) => updateView({ recurrence: { ...recurrence, dateColumn } })}
          />
        )}
        {recurrence?.kind === 'interval' && (
          <ColumnRow
            title={t('intervalColumn')}
            table={table}
            value={recurrence.intervalColumn}
            onSelect={(intervalColumn) =>
              updateView({ recurrence: { ...recurrence, intervalColumn } })
            }
          />
        )}
      </ListGroup>
    </>
  );
}
