import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow } from '@/components/editor/column-row';
import { OptionRow } from '@/components/editor/option-row';
import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import type { Recurrence } from '@/engine/configuration';
import type { ColumnType, Table } from '@/engine/table/table';
import { getColumnProfiles } from '@/engine/views/column-profiles';
import type { ColumnRole } from '@/engine/views/column-roles';
import { useEditorActions, useEditorTable, useEditorView } from '@/hooks/use-editor';

const KINDS = ['none', 'yearly', 'interval'] as const;

function suggestColumn(table: Table, type: ColumnType, role: ColumnRole): string {
  const profiles = getColumnProfiles(table);
  const candidates = profiles.filter((profile) => profile.type === type);
  return (candidates.find((profile) => profile.hasRole(role)) ?? candidates[0] ?? profiles[0]).name;
}

export function RecurrenceSection(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'recurrence' });
  const { recurrence } = useEditorView();
  const table = useEditorTable();
  const { updateView } = useEditorActions();

  function createRecurrence(kind: Recurrence['kind']): Recurrence {
    const dateRole = kind === 'yearly' ? 'birthday' : 'lastDone';
    const dateColumn = recurrence?.dateColumn ?? suggestColumn(table, 'date', dateRole);
    const intervalColumn = recurrence?.intervalColumn ?? suggestColumn(table, 'number', 'interval');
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
