import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { SceneView } from '@/components/widget/scene-view';
import type { Size } from '@/engine/scene/scene';
import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';
import type { WidgetChoice } from '@/services/sync/widget-choices';

const SCREEN_MARGIN = 16;
const PREVIEW_PADDING = 16;

interface WidgetChoiceCardProps {
  readonly choice: WidgetChoice;
  readonly size: Size;
  readonly isPlacing: boolean;
  readonly onPress: () => void;
}

export function WidgetChoiceCard({
  choice,
  size,
  isPlacing,
  onPress,
}: WidgetChoiceCardProps): ReactElement {
  const { t } = useTranslation('home-screen');
  const services = useServices();
  const { colorScheme } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const options = { size, colorScheme, fontScale };
  const { data: scene } = useQuery({
    queryKey: [...DEVICE_KEY, 'widget-choices', choice, options],
    queryFn: () => loadWidgetScene(services, choice, options),
  });

  const availableWidth = windowWidth - 2 * (SCREEN_MARGIN + PREVIEW_PADDING);
  const scale = Math.min(1, availableWidth / size.width);
  const label = t('choice', { widget: choice.widgetName, project: choice.projectName });

  return (
    <Card aria-label={label} aria-busy={isPlacing} onPress={onPress}>
      <PreviewBackdrop
        aria-hidden
        className="items-center justify-center"
        style={{ height: size.height * scale + 2 * PREVIEW_PADDING }}
      >
        {scene && <SceneView scene={scene} scale={scale} />}
      </PreviewBackdrop>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <Text variant="headline" numberOfLines={1}>
            {choice.widgetName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {choice.projectName}
          </Text>
        </View>
        {isPlacing ? <Spinner /> : <Icon name="add-circle" size={28} color="primary" />}
      </View>
    </Card>
  );
}
