import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { ResetConfirmationForm } from '@/components/auth/reset-confirmation-form';
import type { RootStackParamList } from '@/types/navigation';

export function ResetCodeScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ResetCode'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      title={t('reset.codeTitle')}
      message={t('reset.codeMessage', { email: route.params.email })}
      offlineMessage={t('reset.offline')}
    >
      <ResetConfirmationForm email={route.params.email} />
    </AuthLayout>
  );
}
