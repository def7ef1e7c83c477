import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DataProblemNotices,
  MissingColumnNotices,
  ReadingNotices,
} from '@/components/editor/column-notices';
import { ColumnRow } from '@/components/editor/column-row';
import { RecurrenceSection } from '@/components/editor/recurrence-section';
import { FiltersSection, FormatsSection, SortsSection } from '@/components/editor/rule-sections';
import { SlotsSection } from '@/components/editor/slots-section';
import { SourceSection } from '@/components/editor/source-section';
import type { SourceProps } from '@/components/editor/source-sheet-picker';
import { TotalsSection } from '@/components/editor/totals-section';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { canAggregate, canGroup } from '@/engine/views/layout-features';
import { useEditor, useEditorActions, useEditorTable, useEditorView } from '@/hooks/use-editor';

interface DataTabProps extends SourceProps {
  readonly result: PipelineResult;
}

function GroupSection(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'group' });
  const { group } = useEditorView();
  const table = useEditorTable();
  const { updateView } = useEditorActions();
  return (
    <>
      <SectionLabel>{t('section')}</SectionLabel>
      <Card>
        <ColumnRow
          title={t('column')}
          table={table}
          value={group?.column ?? null}
          onSelect={(column) => updateView({ group: { column } })}
          onClear={() => updateView({ group: null })}
        />
      </Card>
    </>
  );
}

export function DataTab({ project, source, result }: DataTabProps): ReactElement {
  const { t } = useTranslation('editor');
  const { layout } = useEditorView();
  const hasAllColumns = useEditor((state) => state.snapshot.keptColumns === null);
  return (
    <ScreenScrollView>
      {!hasAllColumns && <Notice message={t('notes.partial')} className="mt-3" />}
      <MissingColumnNotices />
      <DataProblemNotices result={result} />
      <SlotsSection />
      <ReadingNotices />
      <FiltersSection />
      <SortsSection />
      {canGroup(layout) && <GroupSection />}
      {canAggregate(layout) && <TotalsSection result={result} />}
      <FormatsSection />
      <RecurrenceSection />
      <SourceSection project={project} source={source} />
    </ScreenScrollView>
  );
}
