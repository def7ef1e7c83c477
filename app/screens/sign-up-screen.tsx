import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { SignUpForm } from '@/components/auth/sign-up-form';
import type { RootStackParamList } from '@/types/navigation';

export function SignUpScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      title={t('signUp.title')}
      message={t('signUp.message')}
      offlineMessage={t('signUp.offline')}
    >
      <SignUpForm initialEmail={route.params?.email ?? ''} />
    </AuthLayout>
  );
}
