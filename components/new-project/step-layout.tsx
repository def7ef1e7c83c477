import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, MAX_HEADER_FONT_SCALE } from '@/components/ui/header';
import { OfflineNotice } from '@/components/ui/offline-notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

interface StepLayoutProps {
  readonly remainingStepCount: number;
  readonly children: ReactNode;
}

export function StepLayout({ remainingStepCount, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation('new-project');
  const { key: routeKey } = useRoute();
  const step = useNavigationState(
    ({ routes }) => routes.findIndex(({ key }) => key === routeKey) + 1,
  );
  const stepCount = step + remainingStepCount;
  return (
    <Screen>
      <Header
        title={t('title')}
        leading={step === 1 ? 'close' : 'back'}
        trailing={
          <Text
            aria-hidden
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {t('stepCounter', { step, stepCount })}
          </Text>
        }
      />
      <ProgressBar
        label={t('stepLabel', { step, stepCount })}
        step={step}
        stepCount={stepCount}
        className="px-4 pb-2"
      />
      <OfflineNotice message={t('offline')} className="mx-4 my-1" />
      {children}
    </Screen>
  );
}

interface StepHeadingProps {
  readonly title: string;
  readonly subtitle?: string | null;
}

export function StepHeading({ title, subtitle }: StepHeadingProps): ReactElement {
  return (
    <View className="gap-1 px-1 pb-4 pt-3">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}
