import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="error-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
