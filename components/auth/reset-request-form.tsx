import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/account-fields';
import { createFieldSchemas } from '@/components/auth/field-schemas';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRequestPasswordReset } from '@/hooks/use-session';

export function ResetRequestForm({
  initialEmail,
}: {
  readonly initialEmail: string;
}): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const resetRequest = useRequestPasswordReset();
  const { control, handleSubmit } = useForm<{ email: string }>({
    defaultValues: { email: initialEmail },
    resolver: joiResolver(Joi.object({ email: createFieldSchemas(t).email })),
  });
  const submitForm = handleSubmit((request) =>
    resetRequest.mutate(request, { onSuccess: () => navigation.navigate('ResetCode', request) }),
  );

  return (
    <>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorNotice error={resetRequest.error} />
      <Button
        label={t('reset.send')}
        isLoading={resetRequest.isPending}
        onPress={submitForm}
        className="mt-2"
      />
    </>
  );
}
