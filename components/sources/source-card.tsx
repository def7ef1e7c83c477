import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionLabel } from '@/components/sources/connection-label';
import { DisconnectSheet } from '@/components/sources/disconnect-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import type { ConnectionSummary } from '@/hooks/use-connections';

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { provider, state, isConfigured } = connection;
  const providerName = PROVIDER_NAMES[provider];
  const disconnectLabel = t('actionLabels.connected', { provider: providerName });

  return (
    <Card className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-3.5 py-4">
      <ConnectionLabel connection={connection} />
      <View className="ml-auto min-h-11 flex-row items-center">
        {state === 'connected' && (
          <Button
            label={t('actions.connected')}
            accessibilityLabel={disconnectLabel}
            variant="tonal"
            size="pill"
            onPress={() => setIsSheetOpen(true)}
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
            isDisabled={pendingProvider !== null && pendingProvider !== provider}
            onPress={onSignIn}
          />
        )}
      </View>
      {isSheetOpen && <DisconnectSheet provider={provider} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
