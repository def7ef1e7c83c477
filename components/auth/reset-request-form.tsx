import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/account-fields';
import { createFieldSchemas } from '@/components/auth/field-schemas';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { useRequestPasswordReset } from '@/hooks/use-session';

interface ResetRequestFormProps {
  readonly initialEmail: string;
  readonly onCodeSent: (email: string) => void;
}

export function ResetRequestForm({
  initialEmail,
  onCodeSent,
}: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const resetRequest = useRequestPasswordReset();
  const { control, handleSubmit } = useForm<{ email: string }>({
    defaultValues: { email: initialEmail },
    resolver: joiResolver(Joi.object({ email: createFieldSchemas(t).email })),
  });
  const submitForm = handleSubmit((request) =>
    resetRequest.mutate(request, { onSuccess: () => onCodeSent(request.email) }),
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
