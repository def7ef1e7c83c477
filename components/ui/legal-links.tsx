import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useServices } from '@/hooks/use-services';

const DOCUMENT_NAMES = ['termsOfUse', 'privacyPolicy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const openUrl = useOpenUrl();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {DOCUMENT_NAMES.map((name) => (
        <Pressable
          key={name}
          role="link"
          onPress={() => openUrl(legalUrls[name])}
          className="min-h-11 max-w-full justify-center active:opacity-70"
        >
          <Text variant="caption" color="textMuted" className="text-center underline">
            {t(`legal.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
