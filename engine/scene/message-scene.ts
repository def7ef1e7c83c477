import { DEFAULT_STYLE } from '@/engine/configuration';
import { LINK_PREFIX } from '@/engine/links';
import { getChromeTheme, getContentFrame, resolveSize } from '@/engine/scene/chrome';
import type { IconName } from '@/engine/scene/icons';
import { describeMessage, drawMessage } from '@/engine/scene/message';
import { type Scene, WIDGET_SIZES } from '@/engine/scene/scene';
import type { SceneEnvironment } from '@/engine/scene/scene-input';
import { createTheme } from '@/engine/scene/theme';

export type MessageSceneKind = 'projectRemoved' | 'widgetRemoved' | 'unconfigured' | 'signedOut';

const ICON_NAMES: Record<MessageSceneKind, IconName> = {
  projectRemoved: 'trash',
  widgetRemoved: 'trash',
  unconfigured: 'pin',
  signedOut: 'signIn',
};

/** Builds the scene of a placement that has no widget to show. */
export function buildMessageScene(kind: MessageSceneKind, environment: SceneEnvironment): Scene {
  const size = resolveSize(environment.size, WIDGET_SIZES.small);
  const theme = getChromeTheme(createTheme(DEFAULT_STYLE, { ...environment, size }), size);
  const message = { icon: ICON_NAMES[kind], ...environment.labels.messages[kind] };
  return {
    size,
    backgroundColor: theme.colors.background,
    backgroundImage: null,
    link: LINK_PREFIX,
    accessibilitySummary: describeMessage(message),
    nodes: drawMessage(theme, message, getContentFrame(size)),
  };
}
