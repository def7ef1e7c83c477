import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WidgetProps } from '@/components/project-detail/add-to-home-button';
import { ScenePlaceholder } from '@/components/projects/scene-placeholder';
import { usePreviewWidth } from '@/components/projects/use-preview-width';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ErrorNotice } from '@/components/ui/notice';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SceneView } from '@/components/widget/scene-view';
import type { Project, Widget } from '@/engine/configuration';
import { WIDGET_SIZES, type WidgetAction } from '@/engine/scene/scene';
import { useResolveBlockedSave } from '@/hooks/use-project-saves';
import { useTheme } from '@/hooks/use-theme';
import { useWidgetData } from '@/hooks/use-widget-data';
import { useSceneFromData } from '@/hooks/use-widget-scene';
import type { QueuedSave } from '@/services/projects/save-queue';

/** Keeps both versions on the screen together. */
const MAX_PREVIEW_HEIGHT = 180;
const ACTIONS_WITH_SIDE_EFFECTS: readonly WidgetAction['type'][] = ['toggleCell', 'openLink'];

/** Both versions have one id and so one state: a tap on a tab switches the two of them. */
function VersionPreview({ project, widget }: WidgetProps): ReactElement {
  // The other version can use columns that the widget snapshot lacks.
  const data = useWidgetData(project, widget, 'full');
  const scene = useSceneFromData(data, useTheme().colorScheme);
  const { width, height } = WIDGET_SIZES[widget.size];
  const scale = Math.min(1, usePreviewWidth() / width, MAX_PREVIEW_HEIGHT / height);

  function handleAction(action: WidgetAction): void {
    if (!ACTIONS_WITH_SIDE_EFFECTS.includes(action.type)) {
      data.onAction(action);
    }
  }

  // Without its columns, `useWidgetData` substitutes another version, which would mislead here.
  return scene && data.widget === widget ? (
    <SceneView scene={scene} scale={scale} onAction={handleAction} />
  ) : (
    <ScenePlaceholder size={widget.size} scale={scale} />
  );
}

interface ConflictSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  readonly project: Project;
  readonly save: QueuedSave;
  readonly localWidget: Widget;
  /** Null when the widget was deleted on the server. */
  readonly serverWidget: Widget | null;
}

export function ConflictSheet({
  project,
  save,
  localWidget,
  serverWidget,
  ...sheetProps
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation('projects', { keyPrefix: 'conflict' });
  const resolution = useResolveBlockedSave();
  const versions = [
    {
      choice: 'keepLocal',
      widget: localWidget,
      title: t('localVersion'),
      actionLabel: t('keepLocal'),
    },
    {
      choice: 'discard',
      widget: serverWidget,
      title: t('serverVersion'),
      actionLabel: t('keepServer'),
    },
  ] as const;

  return (
    <Sheet {...sheetProps} title={t('choose')}>
      <Text color="textMuted" className="-mt-2 text-center">
        {t('explanation')}
      </Text>
      <ErrorNotice error={resolution.error} />
      {versions.map(({ choice, widget, title, actionLabel }) => (
        <Card key={choice}>
          <PreviewBackdrop className="items-center py-3">
            {widget ? (
              <VersionPreview project={project} widget={widget} />
            ) : (
              <View className="items-center gap-1 py-4">
                <Icon name="delete-outline" size={28} color="text" />
                <Text variant="label">{t('deletedVersion')}</Text>
              </View>
            )}
          </PreviewBackdrop>
          <View className="flex-row items-center gap-3 px-3.5 py-1">
            <Text variant="headline" className="flex-1">
              {title}
            </Text>
            <Button
              label={t('keep')}
              accessibilityLabel={actionLabel}
              size="pill"
              isDisabled={resolution.isPending}
              onPress={() => resolution.mutate({ save, choice })}
            />
          </View>
        </Card>
      ))}
    </Sheet>
  );
}
