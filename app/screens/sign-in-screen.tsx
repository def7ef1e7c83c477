import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { SignInForm } from '@/components/auth/sign-in-form';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <AuthLayout
      title={t('signIn.title')}
      message={t('signIn.message')}
      offlineMessage={t('offline')}
    >
      <SignInForm />
    </AuthLayout>
  );
}
