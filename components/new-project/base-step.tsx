import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilePicker } from '@/components/new-project/file-picker';
import { StepLayout } from '@/components/new-project/step-layout';
import type { NewProjectStepProps } from '@/types/navigation';

/** Asks which Airtable base receives a template's table. */
export function BaseStep({ navigation, route }: NewProjectStepProps<'BaseStep'>): ReactElement {
  const { t } = useTranslation('new-project');
  const { templateKey } = route.params;
  return (
    <StepLayout remainingStepCount={1}>
      <FilePicker
        provider="airtable"
        subtitle={t('base.hint')}
        requiresTableCreation
        onSelect={(base) =>
          navigation.navigate('TemplateStep', { templateKey, provider: 'airtable', base })
        }
      />
    </StepLayout>
  );
}
