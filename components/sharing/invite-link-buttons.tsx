import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { getInviteLink } from '@/engine/links';
import type { Invite } from '@/services/api/invites';
import { showToast } from '@/stores/toast-store';

interface InviteLinkButtonsProps {
  readonly invite: Invite | null;
  readonly projectName: string;
}

export function InviteLinkButtons({ invite, projectName }: InviteLinkButtonsProps): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'share' });
  const link = invite ? getInviteLink(invite.code) : '';

  function sendLink(): void {
    const message = t('message', { name: projectName, link });
    Share.share({ message }).catch(() => showToast(t('sendFailed'), 'error'));
  }

  function copyLink(): void {
    setStringAsync(link).then(
      () => showToast(t('copied'), 'success'),
      () => showToast(t('copyFailed'), 'error'),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('send')}
        icon="ios-share"
        isDisabled={!invite}
        onPress={sendLink}
        className="max-w-full grow-[3]"
      />
      <Button
        label={t('copy')}
        variant="tonal"
        isDisabled={!invite}
        onPress={copyLink}
        className="max-w-full grow"
      />
    </View>
  );
}
