import {
  DEFAULT_STYLE,
  type Layout,
  type RenderType,
  type Style,
  type View,
} from '@/engine/configuration';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { buildScene } from '@/engine/scene/build-scene';
import { blendColors, getContrast, WHITE } from '@/engine/scene/colors';
import { EPSILON } from '@/engine/scene/frames';
import {
  type Frame,
  type GradientNode,
  type RectNode,
  type Scene,
  type SceneNode,
  type TextNode,
  WIDGET_SIZES,
} from '@/engine/scene/scene';
import type { SceneEnvironment, SceneInput } from '@/engine/scene/scene-input';
import { INITIAL_WIDGET_STATE, type WidgetState } from '@/engine/scene/widget-state';
import type { Table } from '@/engine/table/table';
import labels from '@/locales/en/widget.json';
import { createMapping, createView, createWidget } from '@/test/factories/configuration';
import { type CellInput, createTable } from '@/test/factories/table';

export const SCENE_ENVIRONMENT: SceneEnvironment = {
  size: WIDGET_SIZES.medium,
  colorScheme: 'light',
  now: new Date(2027, 0, 9, 9, 41),
  locale: 'en-GB',
  labels,
};

export const RULE_COLOR = '#B00020';
export const IMAGE_URL = 'https://example.com/photo.jpg';
export const LOCAL_IMAGE = { uri: 'file:///images/photo.jpg', width: 400, height: 300 };

export interface SceneOptions extends Partial<Omit<SceneInput, 'state'>> {
  readonly layout?: Layout;
  readonly cells?: Record<string, readonly CellInput[]>;
  /** Replaces `cells`. */
  readonly table?: Table;
  /** Each slot's column name, or its column name and render type. */
  readonly slots?: Record<string, string | readonly [string, RenderType]>;
  readonly rules?: Partial<View>;
  readonly style?: Partial<Style>;
  readonly state?: Partial<WidgetState>;
  /** The views are equal but for their names and their ids, `view-1`, `view-2`… */
  readonly viewNames?: readonly string[];
}

/** Runs the real pipeline. The default is a medium List with one row. */
export function createSceneInput({
  layout = 'list',
  cells = { Task: ['Mop'] },
  table = createTable(cells),
  slots = { title: 'Task' },
  viewNames = ['All'],
  rules,
  style,
  state,
  ...overrides
}: SceneOptions = {}): SceneInput {
  const mappings = Object.entries(slots).map(([slot, entry]) =>
    typeof entry === 'string' ? createMapping(slot, entry) : createMapping(slot, ...entry),
  );
  const view = createView({ layout, mappings, style: { ...DEFAULT_STYLE, ...style }, ...rules });
  const views = viewNames.map((name, index) => ({ ...view, id: `view-${index + 1}`, name }));
  return {
    ...SCENE_ENVIRONMENT,
    projectId: 'project-1',
    widget: createWidget({ id: 'widget-1', name: 'Home', views }),
    state: { ...INITIAL_WIDGET_STATE, ...state },
    result: runPipeline(table, view, { ...SCENE_ENVIRONMENT, pageIndex: state?.pageIndex }),
    fetchedAt: SCENE_ENVIRONMENT.now.toISOString(),
    warning: null,
    images: new Map([[IMAGE_URL, LOCAL_IMAGE]]),
    ...overrides,
  };
}

export function createScene(options: SceneOptions = {}): Scene {
  return buildScene(createSceneInput(options));
}

/** Returns `<prefix> 1` to `<prefix> <count>`. */
export function createNames(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

export function getNodes<Type extends SceneNode['type']>(scene: Scene, type: Type) {
  return scene.nodes.filter(
    (node): node is Extract<SceneNode, { type: Type }> => node.type === type,
  );
}

export function getTexts(scene: Scene): string[] {
  return getNodes(scene, 'text').map((node) => node.text);
}

/** Returns the texts between the title of a widget with one view and its "Updated" time. */
export function getBodyTexts(scene: Scene): string[] {
  const texts = getTexts(scene);
  return texts.slice(
    1,
    texts.findIndex((text) => text.endsWith('09:41')),
  );
}

export function getTextNode(scene: Scene, text: string) {
  const node = getNodes(scene, 'text').find((candidate) => candidate.text === text);
  if (!node) {
    throw new Error(`No text node "${text}" among ${JSON.stringify(getTexts(scene))}`);
  }
  return node;
}

export function findAction(scene: Scene, accessibilityLabel: string) {
  return getNodes(scene, 'tapTarget').find((node) => node.accessibilityLabel === accessibilityLabel)
    ?.action;
}

function isScrimBehind({ size }: Scene, node: RectNode | GradientNode, { y, height }: Frame) {
  if (node.type === 'rect') {
    const { frame } = node;
    return frame.width === size.width && frame.y <= y && frame.y + frame.height >= y + height;
  }
  const solidEdge = node.stops.find(({ opacity }) => opacity === 1)!.offset * size.height;
  const isSolidAtTop = node.stops[0].opacity === 1;
  return isSolidAtTop ? y + height <= solidEdge + EPSILON : y >= solidEdge - EPSILON;
}

/** Returns the contrast of a text over an image of one colour, under the scrims that span its height. */
export function getContrastOverImage(
  scene: Scene,
  { frame, color, opacity }: TextNode,
  imageColor = WHITE,
): number {
  const backdrop = [...getNodes(scene, 'rect'), ...getNodes(scene, 'gradient')]
    .filter((node) => isScrimBehind(scene, node, frame))
    .reduce((lowerColor, node) => blendColors(node.color, lowerColor, node.opacity), imageColor);
  return getContrast(blendColors(color, backdrop, opacity), backdrop);
}
