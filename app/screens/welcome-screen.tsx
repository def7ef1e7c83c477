import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WidgetCollage } from '@/components/illustrations/widget-collage';
import { WidgetFan } from '@/components/illustrations/widget-fan';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsSessionExpired } from '@/hooks/use-session';

// In a shorter window the collage's text would be too small to read.
const MIN_COLLAGE_WINDOW_HEIGHT = 640;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isSessionExpired = useIsSessionExpired();

  return (
    <Screen isFullBleed>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <PreviewBackdrop className="grow rounded-b-[32px]" style={{ paddingTop: insets.top }}>
          <View className="min-h-44 grow px-3 py-6">
            {windowHeight < MIN_COLLAGE_WINDOW_HEIGHT ? (
              <WidgetFan className="flex-1" />
            ) : (
              <WidgetCollage />
            )}
          </View>
        </PreviewBackdrop>
        <View className="gap-3 px-6 pb-2 pt-6">
          <Text role="heading" variant="largeTitle">
            {t('welcome.title')}
          </Text>
          <Text variant="headline" weight="regular" color="textMuted">
            {t('welcome.message')}
          </Text>
          {isSessionExpired && <Notice message={t('welcome.sessionExpired')} />}
          <OfflineNotice message={t('offline')} />
          <View className="pt-2">
            <Button label={t('signIn.submit')} onPress={() => navigation.navigate('SignIn')} />
            <Button
              label={t('signUp.title')}
              variant="text"
              onPress={() => navigation.navigate('SignUp')}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
