import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';

/** Below this window width, divided by the font scale, the label would crowd the project's name. */
const MIN_WIDTH_FOR_LABEL = 375;

export function SharedBadge(): ReactElement {
  const { t } = useTranslation('projects');
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= MIN_WIDTH_FOR_LABEL) {
    return <Badge icon="people" label={t('card.shared')} />;
  }
  return (
    <View className="h-7 w-8 items-center justify-center rounded-chip bg-primary-container">
      <Icon name="people" size={17} color="primary" />
    </View>
  );
}
