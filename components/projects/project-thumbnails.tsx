import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScenePlaceholder } from '@/components/projects/scene-placeholder';
import { arrangeThumbnails, THUMBNAIL_GAP } from '@/components/projects/thumbnail-layout';
import { usePreviewWidth } from '@/components/projects/use-preview-width';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { Text } from '@/components/ui/text';
import { SceneView } from '@/components/widget/scene-view';
import type { Project, Widget } from '@/engine/configuration';
import { useTheme } from '@/hooks/use-theme';
import { useWidgetScene } from '@/hooks/use-widget-scene';

interface ThumbnailProps {
  readonly project: Project;
  readonly widget: Widget;
  readonly scale: number;
}

function Thumbnail({ project, widget, scale }: ThumbnailProps): ReactElement {
  const { scene } = useWidgetScene(project, widget, useTheme().colorScheme);
  return scene ? (
    <SceneView scene={scene} scale={scale} />
  ) : (
    <ScenePlaceholder size={widget.size} scale={scale} />
  );
}

interface ProjectThumbnailsProps {
  readonly project: Project;
  /** While false, no snapshot is read and the widgets are placeholders. */
  readonly shouldLoad: boolean;
}

export function ProjectThumbnails({ project, shouldLoad }: ProjectThumbnailsProps): ReactElement {
  const { t } = useTranslation('projects');
  const thumbnails = arrangeThumbnails(project.widgets, usePreviewWidth());
  return (
    <PreviewBackdrop
      aria-hidden
      className="min-h-[72px] flex-row items-center justify-center py-3"
      style={{ gap: THUMBNAIL_GAP }}
    >
      {thumbnails.length === 0 && <Text variant="label">{t('card.noWidgets')}</Text>}
      {thumbnails.map(({ widget, scale }) =>
        shouldLoad ? (
          <Thumbnail key={widget.id} project={project} widget={widget} scale={scale} />
        ) : (
          <ScenePlaceholder key={widget.id} size={widget.size} scale={scale} />
        ),
      )}
    </PreviewBackdrop>
  );
}
