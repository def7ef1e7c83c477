import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/editor/option-row';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Aggregation } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { useEditorActions, useEditorView } from '@/hooks/use-editor';

const FUNCTIONS = ['none', 'sum', 'count', 'average', 'min', 'max'] as const;
const DATE_BUCKETS = ['day', 'week', 'month'] as const;
const DEFAULT_AGGREGATION: Aggregation = { function: 'sum', dateBucket: null, invertSign: false };

export function TotalsSection({ result }: { readonly result: PipelineResult }): ReactElement {
  const { t } = useTranslation('editor');
  const { aggregation } = useEditorView();
  const { updateView } = useEditorActions();
  const hasDateAxis = result.slots.x?.column?.type === 'date';

  function updateAggregation(changes: Partial<Aggregation>): void {
    updateView({ aggregation: { ...DEFAULT_AGGREGATION, ...aggregation, ...changes } });
  }

  return (
    <>
      <SectionLabel>{t('totals.section')}</SectionLabel>
      <ListGroup>
        <OptionRow
          title={t('totals.function')}
          options={FUNCTIONS.map((value) => ({ value, label: t(`totals.functions.${value}`) }))}
          value={aggregation?.function ?? 'none'}
          onSelect={(value) =>
            value === 'none'
              ? updateView({ aggregation: null })
              : updateAggregation({ function: value })
          }
        />
        {aggregation && hasDateAxis && (
          <OptionRow
            title={t('totals.dateBucket')}
            options={DATE_BUCKETS.map((value) => ({
              value,
              label: t(`totals.dateBuckets.${value}`),
            }))}
            value={aggregation.dateBucket ?? 'day'}
            onSelect={(dateBucket) => updateAggregation({ dateBucket })}
          />
        )}
        {aggregation && aggregation.function !== 'count' && (
          <SwitchRow
            title={t('totals.invertSign')}
            subtitle={t('totals.invertSignHint')}
            value={aggregation.invertSign}
            onChange={(invertSign) => updateAggregation({ invertSign })}
          />
        )}
      </ListGroup>
      {result.excludedTotalRowCount > 0 && (
        <Notice
          message={t('notes.totalRows', { count: result.excludedTotalRowCount })}
          className="mt-3"
        />
      )}
    </>
  );
}
