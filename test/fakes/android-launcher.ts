// Import this before react-native-android-widget, which reads its native module as it loads.
import { AppRegistry, NativeModules, PixelRatio } from 'react-native';
import type { WidgetInfo, WidgetTaskHandlerProps } from 'react-native-android-widget';

/** A node of the payload that the library's Java code receives. */
interface NativeNode {
  readonly type: string;
  readonly props: Readonly<Record<string, unknown>> & {
    readonly clickActionData?: { readonly uri?: string };
  };
  readonly children?: readonly NativeNode[];
}

type Drawing = Record<'light' | 'dark', NativeNode>;

const SCREEN_INFO = { screenWidthDp: 411, screenHeightDp: 891, density: 2.625, densityDpi: 420 };

const placements = new Map<number, WidgetInfo>();
const drawings = new Map<number, Drawing>();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

export const nativeWidgetModule = {
  getWidgetInfo: async (name: string) =>
    [...placements.values()].filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (drawing: Drawing, _name: string, id: number) => drawings.set(id, drawing),
  requestPinWidget: jest.fn(async () => true),
};
NativeModules.AndroidWidget = nativeWidgetModule;

beforeEach(() => {
  // React Native's Jest preset reports 2.
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  placements.clear();
  drawings.clear();
});

/** Adds a placement, or replaces the one with the same `widgetId`. */
export function setPlacement(overrides: Partial<WidgetInfo> = {}): WidgetInfo {
  const defaults = { widgetName: 'MediumWidget', width: 338, height: 158, screenInfo: SCREEN_INFO };
  const placement = { ...defaults, widgetId: placements.size + 1, ...overrides };
  placements.set(placement.widgetId, placement);
  return placement;
}

/** Runs the registered headless task with the data that the library's worker passes. */
export async function sendEvent(
  placement: WidgetInfo,
  widgetAction: WidgetTaskHandlerProps['widgetAction'],
  clickData = {},
) {
  const [, getTask] = registerHeadlessTask.mock.calls[registerHeadlessTask.mock.calls.length - 1];
  await getTask()({ ...placement, widgetAction, ...clickData });
}

function flattenNodes(node: NativeNode): NativeNode[] {
  return [node, ...(node.children ?? []).flatMap(flattenNodes)];
}

/** Lists the nodes of the placement's last drawing, the root first. */
export function listDrawnNodes(placement: WidgetInfo, colorScheme: keyof Drawing = 'light') {
  const drawing = drawings.get(placement.widgetId);
  return drawing ? flattenNodes(drawing[colorScheme]) : [];
}

export function getDrawnText(placement: WidgetInfo) {
  return listDrawnNodes(placement)
    .flatMap(({ props }) => props.text ?? [])
    .join('\n');
}

export function tapNode(placement: WidgetInfo, label: RegExp) {
  const [{ props }] = listDrawnNodes(placement)
    .slice(1)
    .filter((node) => label.test(String(node.props.accessibilityLabel)));
  return sendEvent(placement, 'WIDGET_CLICK', {
    clickAction: props.clickAction,
    clickActionData: JSON.stringify(props.clickActionData),
  });
}
