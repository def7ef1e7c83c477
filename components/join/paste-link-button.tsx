import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InputSheet } from '@/components/ui/input-sheet';
import { findInviteCode, getInviteLink } from '@/engine/links';

export function PasteLinkButton({
  onCode,
}: {
  readonly onCode: (code: string) => void;
}): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'join.paste' });
  const [isOpen, setIsOpen] = useState(false);

  function findError(text: string): string | undefined {
    return findInviteCode(text) === null ? t('invalid', { prefix: getInviteLink('') }) : undefined;
  }

  function submitLink(text: string): void {
    const code = findInviteCode(text);
    if (code !== null) {
      onCode(code);
    }
  }

  return (
    <>
      <Button label={t('action')} icon="link" variant="tonal" onPress={() => setIsOpen(true)} />
      <InputSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        label={t('label')}
        hint={t('hint')}
        inputMode="url"
        initialText=""
        findError={findError}
        onSubmit={submitLink}
      />
    </>
  );
}
