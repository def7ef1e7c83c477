import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const STEPS = ['open', 'find', 'add', 'choose'] as const;

export function WidgetHelpSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'widgetHelp' });
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('title')}>
      <ListGroup>
        {STEPS.map((step, index) => (
          <View key={step} accessible className="flex-row items-center gap-3 p-3.5">
            <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary-container">
              <Text weight="bold" color="primary">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{t(`${platform}.${step}`)}</Text>
          </View>
        ))}
      </ListGroup>
      <Button label={t('dismiss')} onPress={onClose} />
    </Sheet>
  );
}
