import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ConnectionLabel } from '@/components/sources/connection-label';
import { DisconnectSheet } from '@/components/sources/disconnect-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import type { ConnectionSummary } from '@/hooks/use-connections';
import { useIsOnline } from '@/hooks/use-is-online';

/** Below this window width, divided by the font scale, every card has its buttons on a new line. */
const MIN_WIDTH_FOR_INLINE_BUTTONS = 360;

interface SourceCardProps {
  readonly connection: ConnectionSummary;
  /** The system allows one sign-in browser at a time. */
  readonly pendingProvider: Provider | null;
  readonly onSignIn: () => void;
}

export function SourceCard({
  connection,
  pendingProvider,
  onSignIn,
}: SourceCardProps): ReactElement {
  const { t } = useTranslation('sources');
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_INLINE_BUTTONS;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { provider, state, isConfigured } = connection;
  const isOtherProviderPending = pendingProvider !== null && pendingProvider !== provider;
  const providerName = PROVIDER_NAMES[provider];
  const disconnectLabel = t('actionLabels.connected', { provider: providerName });

  return (
    <Card className="min-h-[78px] flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-2 p-3">
      {/* The label takes the free width of a shared line. Buttons that wrap fill their own line. */}
      <View className={clsx('flex-row', isStacked ? 'w-full' : 'grow-[1000] basis-[170px]')}>
        <ConnectionLabel connection={connection} />
      </View>
      <View className="grow flex-row items-center">
        {state === 'connected' && (
          <Button
            label={t('actions.connected')}
            accessibilityLabel={disconnectLabel}
            variant="tonal"
            size="pill"
            onPress={() => setIsSheetOpen(true)}
            className="grow"
          />
        )}
        {state === 'expired' && (
          <IconButton
            icon="link-off"
            label={disconnectLabel}
            color="textMuted"
            size={20}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {state !== 'connected' && isConfigured && (
          <Button
            label={t(`actions.${state}`)}
            accessibilityLabel={t(`actionLabels.${state}`, { provider: providerName })}
            size="pill"
            isLoading={pendingProvider === provider}
            isDisabled={!isOnline || isOtherProviderPending}
            onPress={onSignIn}
            className="grow"
          />
        )}
      </View>
      {isSheetOpen && <DisconnectSheet provider={provider} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
