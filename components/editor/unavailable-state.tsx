import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { UnavailableReason } from '@/hooks/use-editor-target';

export function UnavailableState({ reason }: { readonly reason: UnavailableReason }): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'unavailable' });
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={reason === 'readOnly' ? 'visibility' : 'delete-outline'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        <Button label={t('goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </ScreenScrollView>
  );
}
