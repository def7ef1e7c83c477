import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddToHomeButton, type WidgetProps } from '@/components/project-detail/add-to-home-button';
import { MissingColumnsNotice } from '@/components/project-detail/missing-columns-notice';
import { WidgetEditActions } from '@/components/project-detail/widget-edit-actions';
import { ScenePlaceholder } from '@/components/projects/scene-placeholder';
import { usePreviewWidth } from '@/components/projects/use-preview-width';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { Text } from '@/components/ui/text';
import { SceneView } from '@/components/widget/scene-view';
import { getProjectLink, SOURCES_LINK } from '@/engine/links';
import { WIDGET_SIZES, type WidgetAction } from '@/engine/scene/scene';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSourceSignIn } from '@/hooks/use-source-sign-in';
import { useTheme } from '@/hooks/use-theme';
import { useWidgetData } from '@/hooks/use-widget-data';
import { useSceneFromData } from '@/hooks/use-widget-scene';

interface WidgetCardProps extends WidgetProps {
  readonly isRefreshing: boolean;
  /** The source card's refresh, which shows its progress and can be cancelled. */
  readonly onRefresh: () => void;
}

export const WidgetCard = memo(function WidgetCard({
  project,
  widget,
  isRefreshing,
  onRefresh,
}: WidgetCardProps): ReactElement {
  const { t } = useTranslation(['projects', 'editor']);
  const navigation = useAppNavigation();
  const { signIn } = useSourceSignIn();
  const data = useWidgetData(project, widget, 'widget');
  const scene = useSceneFromData(data, useTheme().colorScheme);
  const awaitsRows = isRefreshing && data.table === null;
  const scale = Math.min(1, usePreviewWidth() / WIDGET_SIZES[widget.size].width);

  function openWidget(): void {
    navigation.navigate('WidgetDetail', { projectId: project.id, widgetId: widget.id });
  }

  function handleAction(action: WidgetAction): void {
    const url = action.type === 'openLink' ? action.url : null;
    if (action.type === 'refresh') {
      onRefresh();
    } else if (url === getProjectLink(project.id)) {
      // The body's link leads to the screen that is already open.
      openWidget();
    } else if (url === SOURCES_LINK) {
      void signIn(project.provider);
    } else {
      data.onAction(action);
    }
  }

  return (
    <Card className="mb-3">
      <PreviewBackdrop className="items-center py-4">
        {scene && !awaitsRows ? (
          <SceneView scene={scene} scale={scale} onAction={handleAction} />
        ) : (
          <ScenePlaceholder size={widget.size} scale={scale} />
        )}
      </PreviewBackdrop>
      <MissingColumnsNotice
        project={project}
        widgetId={widget.id}
        view={data.view}
        table={data.table}
        className="mx-3.5 mb-1 mt-3"
      />
      <View className="flex-row flex-wrap items-center gap-x-3 px-3.5 py-1">
        <Text variant="headline" className="min-w-24 flex-1 py-2">
          {widget.name}{' '}
          <Text variant="label" weight="regular" color="textMuted">
            {t(`editor:preview.sizes.${widget.size}`)}
          </Text>
        </Text>
        <AddToHomeButton project={project} widget={widget} />
      </View>
      <View className="flex-row flex-wrap items-center border-t border-border pr-1">
        <Button
          label={t('widgets.open')}
          accessibilityLabel={t('widgets.actionLabel', {
            action: t('widgets.open'),
            name: widget.name,
          })}
          icon="open-in-full"
          variant="text"
          size="pill"
          onPress={openWidget}
        />
        {project.role !== 'viewer' && <WidgetEditActions project={project} widget={widget} />}
      </View>
    </Card>
  );
});
