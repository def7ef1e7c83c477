import { type ReactElement, useMemo } from 'react';

import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { SceneView } from '@/components/widget/scene-view';
import type { Size } from '@/engine/scene/scene';
import type { Template } from '@/engine/templates/build-template';
import { getTemplatePreviewTable } from '@/engine/templates/template-preview-table';
import { useLocale } from '@/hooks/use-locale';
import { useSampleScene } from '@/hooks/use-sample-scene';

interface TemplatePreviewProps {
  readonly template: Template;
  /** The backdrop's size. The widget is scaled down to fit inside `padding`. */
  readonly size: Size;
  readonly padding: number;
}

/** The template's first widget, drawn from its example rows. */
export function TemplatePreview({ template, size, padding }: TemplatePreviewProps): ReactElement {
  const { locale } = useLocale();
  const table = useMemo(() => getTemplatePreviewTable(template.table, locale), [locale, template]);
  const scene = useSampleScene(template.widgets[0], table);
  const widthScale = (size.width - 2 * padding) / scene.size.width;
  const heightScale = (size.height - 2 * padding) / scene.size.height;
  return (
    <PreviewBackdrop
      aria-hidden
      className="items-center justify-center"
      style={{ height: size.height }}
    >
      <SceneView scene={scene} scale={Math.min(1, widthScale, heightScale)} />
    </PreviewBackdrop>
  );
}
