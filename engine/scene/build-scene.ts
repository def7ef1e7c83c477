import type { View } from '@/engine/configuration';
import { drawBody } from '@/engine/layouts/draw-body';
import { drawPhotoBackdrop, findPhoto } from '@/engine/layouts/photo';
import { getProjectLink, getViewLink, SOURCES_LINK } from '@/engine/links';
import { getChromeTheme, getContentFrame, resolveSize } from '@/engine/scene/chrome';
import {
  drawFooter,
  type FooterContext,
  getFooterNotes,
  getUpdatedTexts,
  reserveFooter,
} from '@/engine/scene/footer';
import { drawHeader } from '@/engine/scene/header';
import { type Scene, type SceneNode, WIDGET_SIZES } from '@/engine/scene/scene';
import type { SceneInput } from '@/engine/scene/scene-input';
import { drawScrim } from '@/engine/scene/shapes';
import { sanitizeText } from '@/engine/scene/text';
import { createImageTheme, createTheme, SCRIM_OPACITY } from '@/engine/scene/theme';
import { getActiveView } from '@/engine/scene/widget-state';

/** Returns the link to the screen on which the user can resolve the warning. */
function getWarningLink({ warning, projectId, widget }: SceneInput, view: View): string {
  switch (warning) {
    case 'signInNeeded':
      return SOURCES_LINK;
    case 'writeRefused':
      return getViewLink({ projectId, widgetId: widget.id }, view.id);
    default:
      return getProjectLink(projectId);
  }
}

function joinTexts(nodes: readonly SceneNode[]): string {
  return nodes
    .filter((node) => node.type === 'text')
    .map((node) => node.text)
    .join(', ');
}

/** Lays out a widget's active view: its background, header, body and footer. */
export function buildScene(input: SceneInput): Scene {
  const { projectId, widget, state, result, images, labels, warning } = input;
  const size = resolveSize(input.size, WIDGET_SIZES[widget.size]);
  const view = getActiveView(widget, state);
  const { bgImageUri } = view.style;

  const photo = view.layout === 'photo' && result ? findPhoto(result, images) : null;
  const backgroundImage = bgImageUri === null || photo ? null : (images.get(bgImageUri) ?? null);
  const theme =
    (photo ?? backgroundImage)
      ? createImageTheme(view.style, input)
      : createTheme(view.style, input);
  const chromeTheme = getChromeTheme(theme, size);

  const header = drawHeader({ widget, view, theme: chromeTheme, size }, getContentFrame(size));
  const footerContext: FooterContext = {
    ...input,
    size,
    theme: chromeTheme,
    warning: warning && { text: labels.warnings[warning], url: getWarningLink(input, view) },
  };
  const footerFrames = reserveFooter(footerContext, header.remainingFrame);
  const { bodyFrame } = footerFrames;
  const reference = { projectId, widgetId: widget.id };
  const body = drawBody({ ...input, size, reference, view, theme, frame: bodyFrame });

  const summaryParts = [
    widget.views.length > 1 ? `${widget.name}, ${view.name}` : widget.name,
    footerContext.warning?.text,
    body.summary ?? joinTexts(body.nodes),
    getFooterNotes(footerContext, body)[0],
    input.fetchedAt && getUpdatedTexts(footerContext)[0],
  ];
  const widgetFrame = { x: 0, y: 0, ...size };
  return {
    size,
    backgroundColor: theme.colors.background,
    backgroundImage,
    link: getProjectLink(projectId),
    accessibilitySummary: summaryParts
      .map((part) => sanitizeText(part ?? ''))
      .filter(Boolean)
      .join('. '),
    nodes: [
      ...(backgroundImage ? [drawScrim(widgetFrame, theme.colors.background, SCRIM_OPACITY)] : []),
      ...(photo ? drawPhotoBackdrop(theme, photo, widgetFrame, bodyFrame, body.nodes) : []),
      ...header.nodes,
      ...body.nodes,
      ...drawFooter(footerContext, footerFrames, body),
    ],
  };
}
