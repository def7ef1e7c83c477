import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { SignInForm } from '@/components/auth/sign-in-form';
import type { RootStackParamList } from '@/types/navigation';

export function SignInScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      title={t('signIn.title')}
      message={t('signIn.message')}
      offlineMessage={t('offline')}
    >
      <SignInForm initialEmail={route.params?.email ?? ''} />
    </AuthLayout>
  );
}
