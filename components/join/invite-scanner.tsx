import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { FramedViewfinder } from '@/components/join/framed-viewfinder';
import { PasteLinkButton } from '@/components/join/paste-link-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { findInviteCode } from '@/engine/links';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useServices } from '@/hooks/use-services';

interface InviteScannerProps {
  /** Receives only a well-formed invite code. */
  readonly onCode: (code: string) => void;
}

export function InviteScanner({ onCode }: InviteScannerProps): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'join' });
  const { qrScanner } = useServices();
  const permission = useCameraPermission();
  const [hasForeignCode, setHasForeignCode] = useState(false);

  function handleScan(text: string): void {
    const code = findInviteCode(text);
    if (code !== null) {
      playSelectionHaptic();
      onCode(code);
    } else if (!hasForeignCode) {
      setHasForeignCode(true);
      AccessibilityInfo.announceForAccessibility(t('foreignCode'));
    }
  }

  if (permission === 'denied') {
    return (
      <EmptyState
        icon="no-photography"
        title={t('cameraDenied.title')}
        message={t('cameraDenied.message')}
      >
        <Button label={t('cameraDenied.openSettings')} onPress={qrScanner.openSettings} />
        <PasteLinkButton onCode={onCode} />
      </EmptyState>
    );
  }
  return (
    <View className="grow gap-5 pt-1">
      <FramedViewfinder hasPermission={permission === 'granted'} onScan={handleScan} />
      {hasForeignCode ? (
        <Notice tone="warning" message={t('foreignCode')} />
      ) : (
        <View className="gap-1">
          <Text variant="headline" className="text-center">
            {t('instruction')}
          </Text>
          <Text color="textMuted" className="text-center">
            {t('hint')}
          </Text>
        </View>
      )}
      <PasteLinkButton onCode={onCode} />
    </View>
  );
}
