import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/auth/brand-mark';
import { Header } from '@/components/ui/header';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

interface AuthLayoutProps {
  readonly title: string;
  readonly message: string;
  readonly offlineMessage: string;
  readonly children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  offlineMessage,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <Screen>
      <Header trailing={<BrandMark />} />
      <ScreenScrollView>
        <View className="grow gap-4 px-2">
          <View className="gap-2 pb-2">
            <Text role="heading" variant="largeTitle">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </View>
          <OfflineNotice message={offlineMessage} />
          {children}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
