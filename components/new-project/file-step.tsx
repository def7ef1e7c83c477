import type { ReactElement } from 'react';

import { FilePicker } from '@/components/new-project/file-picker';
import { StepLayout } from '@/components/new-project/step-layout';
import type { NewProjectStepProps } from '@/types/navigation';

export function FileStep({ navigation, route }: NewProjectStepProps<'FileStep'>): ReactElement {
  const { provider } = route.params;
  return (
    <StepLayout remainingStepCount={1}>
      <FilePicker
        provider={provider}
        onSelect={(file) => navigation.navigate('SheetStep', { provider, file })}
      />
    </StepLayout>
  );
}
