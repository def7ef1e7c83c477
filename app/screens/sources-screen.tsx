import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionList } from '@/components/sources/connection-list';
import { SourceCard } from '@/components/sources/source-card';
import { LargeHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation(['sources', 'common']);
  const { signIn, pendingProvider } = useSourceSignIn();
  return (
    <Screen>
      <LargeHeader title={t('common:tabs.sources')} />
      <ScreenScrollView contentContainerClassName="gap-4">
        <OfflineNotice message={t('offline')} />
        <ConnectionList
          renderConnection={(connection) => (
            <SourceCard
              connection={connection}
              pendingProvider={pendingProvider}
              onSignIn={() => void signIn(connection.provider)}
            />
          )}
        />
        <View className="flex-row items-center gap-2 px-1.5">
          <Icon name="lock" size={16} />
          <Text variant="caption" color="textMuted" className="flex-1">
            {t('storageNote')}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
