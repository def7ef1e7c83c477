import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/auth-layout';
import { ResetConfirmationForm } from '@/components/auth/reset-confirmation-form';
import { ResetRequestForm } from '@/components/auth/reset-request-form';
import type { RootStackParamList } from '@/types/navigation';

export function ResetPasswordScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  if (recipientEmail === null) {
    return (
      <AuthLayout
        title={t('reset.title')}
        message={t('reset.message')}
        offlineMessage={t('reset.offline')}
      >
        <ResetRequestForm initialEmail={route.params?.email ?? ''} onCodeSent={setRecipientEmail} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t('reset.codeTitle')}
      message={t('reset.codeMessage', { email: recipientEmail })}
      offlineMessage={t('reset.offline')}
    >
      <ResetConfirmationForm email={recipientEmail} />
    </AuthLayout>
  );
}
