import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { ResetRequestForm } from '@/components/auth/reset-request-form';
import type { RootStackParamList } from '@/types/navigation';

export function ResetPasswordScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      title={t('reset.title')}
      message={t('reset.message')}
      offlineMessage={t('reset.offline')}
    >
      <ResetRequestForm initialEmail={route.params?.email ?? ''} />
    </AuthLayout>
  );
}
