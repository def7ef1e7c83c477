import type { ReactElement } from 'react';

import { TemplatePreview } from '@/components/new-project/template-preview';
import { useContentWidth } from '@/components/new-project/use-content-width';
import { Card } from '@/components/ui/card';
import type { TemplateKey } from '@/engine/templates/build-template';
import { useTemplate } from '@/hooks/use-template';

const PREVIEW_HEIGHTS = { small: 184, medium: 184, large: 300 };
const PREVIEW_PADDING = 16;

/** A template's first widget, large enough to read. */
export function TemplatePreviewCard({
  templateKey,
}: {
  readonly templateKey: TemplateKey;
}): ReactElement {
  const template = useTemplate(templateKey);
  const size = { width: useContentWidth(), height: PREVIEW_HEIGHTS[template.widgets[0].size] };
  return (
    <Card>
      <TemplatePreview template={template} size={size} padding={PREVIEW_PADDING} />
    </Card>
  );
}
