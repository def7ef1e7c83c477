import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { SignUpForm } from '@/components/auth/sign-up-form';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      title={t('signUp.title')}
      message={t('signUp.message')}
      offlineMessage={t('signUp.offline')}
    >
      <SignUpForm />
    </AuthLayout>
  );
}
