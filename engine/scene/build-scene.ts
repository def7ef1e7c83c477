import type { View } from '@/engine/configuration';
import { drawBody } from '@/engine/layouts/draw-body';
import type { LayoutOutput } from '@/engine/layouts/layout';
import { drawPhotoBackdrop, findPhoto } from '@/engine/layouts/photo';
import { getProjectLink, getViewLink, SOURCES_LINK } from '@/engine/links';
import { getChromeTheme, getContentFrame, resolveSize } from '@/engine/scene/chrome';
import { drawFooter, type FooterContext, reserveFooter } from '@/engine/scene/footer';
import { getFooterNotes, getUpdatedTexts } from '@/engine/scene/footer-texts';
import { insetFrame, isTall } from '@/engine/scene/frames';
import { drawHeader } from '@/engine/scene/header';
import { type Scene, WIDGET_SIZES } from '@/engine/scene/scene';
import type { SceneInput } from '@/engine/scene/scene-input';
import { drawScrim } from '@/engine/scene/shapes';
import { sanitizeText } from '@/engine/scene/text';
import { createImageTheme, createTheme } from '@/engine/scene/theme';
import { getActiveView } from '@/engine/scene/widget-state';

const TALL_BODY_MARGIN = 5;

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

function summarizeScene(
  { widget, fetchedAt }: SceneInput,
  view: View,
  body: LayoutOutput,
  footerContext: FooterContext,
): string {
  const bodyTexts = body.nodes.filter((node) => node.type === 'text').map((node) => node.text);
  const parts = [
    widget.views.length > 1 ? `${widget.name}, ${view.name}` : widget.name,
    footerContext.warning?.text,
    body.summary ?? bodyTexts.join(', '),
    getFooterNotes(footerContext, body)[0],
    fetchedAt && getUpdatedTexts(footerContext, fetchedAt)[0],
  ];
  return parts
    .map((part) => sanitizeText(part ?? ''))
    .filter(Boolean)
    .join('. ');
}

/** Lays out a widget's active view: its background, header, body and footer. */
export function buildScene(reportedInput: SceneInput): Scene {
  const { projectId, widget, state, result, images, labels, warning } = reportedInput;
  const size = resolveSize(reportedInput.size, WIDGET_SIZES[widget.size]);
  const input = { ...reportedInput, size };
  const view = getActiveView(widget, state);
  const { style } = view;

  const photo = view.layout === 'photo' && result ? findPhoto(result, images) : null;
  const backgroundImage = photo ? null : (images.get(style.bgImageUri ?? '') ?? null);
  const theme =
    photo || backgroundImage ? createImageTheme(style, input) : createTheme(style, input);
  const chromeTheme = getChromeTheme(theme, size);

  const contentFrame = getContentFrame(size);
  const header =
    photo && widget.views.length === 1
      ? { nodes: [], remainingFrame: contentFrame }
      : drawHeader({ widget, view, theme: chromeTheme, size }, contentFrame);
  const footerContext: FooterContext = {
    ...input,
    theme: chromeTheme,
    warning: warning && { text: labels.warnings[warning], url: getWarningLink(input, view) },
  };
  const footerFrames = reserveFooter(footerContext, header.remainingFrame);
  const frame = insetFrame(footerFrames.bodyFrame, 0, isTall(size) ? TALL_BODY_MARGIN : 0);
  const reference = { projectId, widgetId: widget.id };
  const body = drawBody({ ...input, reference, view, theme, frame });
  const topNodes = header.nodes;
  const bottomNodes = [...body.nodes, ...drawFooter(footerContext, footerFrames, body)];

  const widgetFrame = { x: 0, y: 0, ...size };
  return {
    size,
    backgroundColor: theme.colors.background,
    backgroundImage,
    link: getProjectLink(projectId),
    accessibilitySummary: summarizeScene(input, view, body, footerContext),
    nodes: [
      ...(backgroundImage
        ? [drawScrim(widgetFrame, theme.colors.background, theme.scrimOpacity)]
        : []),
      ...(photo ? drawPhotoBackdrop(theme, photo, widgetFrame, { topNodes, bottomNodes }) : []),
      ...topNodes,
      ...bottomNodes,
    ],
  };
}
