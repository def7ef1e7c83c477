import type { GallerySample } from '@/dev/gallery/gallery-sample';
import { GALLERY_LOCALE, GALLERY_NOW, IMAGE_URLS } from '@/dev/gallery/gallery-tables';
import { LAYOUT_SAMPLES } from '@/dev/gallery/layout-samples';
import { STATE_SAMPLES } from '@/dev/gallery/state-samples';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { buildScene } from '@/engine/scene/build-scene';
import { buildMessageScene, type MessageSceneKind } from '@/engine/scene/message-scene';
import { type ColorScheme, type Scene, type Size, WIDGET_SIZES } from '@/engine/scene/scene';
import type { SceneEnvironment, SceneInput } from '@/engine/scene/scene-input';
import { INITIAL_WIDGET_STATE } from '@/engine/scene/widget-state';
import labels from '@/locales/en/widget.json';

interface GalleryScene {
  readonly name: string;
  readonly scene: Scene;
}

type GetImageUri = (imageIndex: number) => string;

const MESSAGE_KINDS: readonly MessageSceneKind[] = [
  'projectRemoved',
  'widgetRemoved',
  'unconfigured',
  'signedOut',
];

function getImagePath(imageIndex: number): string {
  return `file:///images/gallery-${imageIndex}.jpg`;
}

function createEnvironment(size: Size, colorScheme: ColorScheme): SceneEnvironment {
  return { size, colorScheme, now: GALLERY_NOW, locale: GALLERY_LOCALE, labels };
}

export function createSampleInput(
  sample: GallerySample,
  size: Size,
  colorScheme: ColorScheme,
  getImageUri: GetImageUri = getImagePath,
): SceneInput {
  const { table, view, tabNames = [view.name], warning = null } = sample;
  const { fetchedAt = GALLERY_NOW.toISOString() } = sample;
  const environment = createEnvironment(size, colorScheme);
  const state = { ...INITIAL_WIDGET_STATE, ...sample.state };
  const views = tabNames.map((name, index) => ({ ...view, id: `view-${index + 1}`, name }));
  return {
    ...environment,
    projectId: 'gallery',
    widget: { id: 'sample', name: sample.widgetName, size: 'medium', views },
    state,
    result: table && runPipeline(table, view, { ...environment, pageIndex: state.pageIndex }),
    fetchedAt,
    warning,
    images: new Map(
      IMAGE_URLS.map((url, index) => [url, { uri: getImageUri(index), width: 600, height: 450 }]),
    ),
  };
}

/** Builds every layout and state at the three sizes. By default, image paths name no real file. */
export function createGalleryScenes(
  colorScheme: ColorScheme,
  getImageUri?: GetImageUri,
): GalleryScene[] {
  const buildAtEachSize = (name: string, build: (size: Size) => Scene): GalleryScene[] =>
    Object.entries(WIDGET_SIZES).map(([sizeName, size]) => ({
      name: `${name} (${sizeName})`,
      scene: build(size),
    }));
  return [
    ...[...LAYOUT_SAMPLES, ...STATE_SAMPLES].flatMap((sample) =>
      buildAtEachSize(sample.name, (size) =>
        buildScene(createSampleInput(sample, size, colorScheme, getImageUri)),
      ),
    ),
    ...MESSAGE_KINDS.flatMap((kind) =>
      buildAtEachSize(labels.messages[kind].title, (size) =>
        buildMessageScene(kind, createEnvironment(size, colorScheme)),
      ),
    ),
  ];
}
