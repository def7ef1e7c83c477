import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/auth/account-fields';
import { createFieldSchemas } from '@/components/auth/field-schemas';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useUpdateMe } from '@/hooks/use-me';
import type { User } from '@/services/account/session';
import type { UserUpdate } from '@/services/api/accounts';

export function ProfileCard({ user }: { readonly user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <ListRow
        variant="strong"
        title={user.displayName}
        subtitle={user.email}
        leading={<Avatar name={user.displayName} size="large" />}
        accessibilityHint={t('changeName')}
        onPress={() => setIsEditing(true)}
        className="py-1.5"
      />
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={t('changeName')}>
        <NameForm initialName={user.displayName} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </Card>
  );
}

interface NameFormProps {
  readonly initialName: string;
  readonly onSaved: () => void;
}

function NameForm({ initialName, onSaved }: NameFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const update = useUpdateMe();
  const { control, handleSubmit } = useForm<UserUpdate>({
    defaultValues: { displayName: initialName },
    resolver: joiResolver(Joi.object({ displayName: createFieldSchemas(t).displayName })),
  });
  const submitForm = handleSubmit((values) => update.mutate(values, { onSuccess: onSaved }));

  return (
    <>
      <NameField
        control={control}
        name="displayName"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={update.error} />
      <Button label={t('common:save')} isLoading={update.isPending} onPress={submitForm} />
    </>
  );
}
