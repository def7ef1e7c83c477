import fc from 'fast-check';

import { createGalleryScenes } from '@/dev/gallery/gallery-samples';
import type { Layout } from '@/engine/configuration';
import { buildScene } from '@/engine/scene/build-scene';
import type { Frame, Scene, SceneNode, Size } from '@/engine/scene/scene';
import { memoizeByKey } from '@/engine/table/memoize';
import { LAYOUTS } from '@/test/factories/configuration';
import { getNodes } from '@/test/factories/scene';
import { createSceneInputArbitrary } from '@/test/factories/scene-arbitraries';

const SAMPLE_OPTIONS = { seed: 20_270_109, numRuns: 100 };
const TOLERANCE = 0.05;

function isInside({ x, y, width, height }: Frame, bounds: Size) {
  return (
    Math.min(x, y, width, height, bounds.width - x - width, bounds.height - y - height) >=
    -TOLERANCE
  );
}

function areOverlapping(first: Frame, second: Frame) {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > TOLERANCE && height > TOLERANCE;
}

function findOverlaps(nodes: readonly SceneNode[]) {
  return nodes.flatMap((node, index) =>
    nodes
      .slice(index + 1)
      .filter((other) => areOverlapping(node.frame, other.frame))
      .map((other) => [node, other]),
  );
}

function hasValue(value: unknown, predicate: (leaf: unknown) => boolean): boolean {
  return typeof value === 'object' && value !== null
    ? Object.values(value).some((child) => hasValue(child, predicate))
    : predicate(value);
}

function findClippedPaths(scene: Scene) {
  return getNodes(scene, 'path').filter(({ commands, frame, strokeWidth = 0 }) =>
    commands.some((command) => {
      if (command[0] === 'Z') {
        return false;
      }
      const [x, y] = command[0] === 'C' ? [command[5], command[6]] : [command[1], command[2]];
      const radius = strokeWidth / 2;
      return !isInside(
        { x: x - radius, y: y - radius, width: strokeWidth, height: strokeWidth },
        frame,
      );
    }),
  );
}

/** Each function returns what violates its invariant. */
const INVARIANTS: [string, (scene: Scene) => unknown[]][] = [
  [
    'keeps every node inside the widget',
    (scene) => scene.nodes.filter((node) => !isInside(node.frame, scene.size)),
  ],
  ['keeps every path inside its frame', findClippedPaths],
  ['overlaps no two texts', (scene) => findOverlaps(getNodes(scene, 'text'))],
  ['overlaps no two tap targets', (scene) => findOverlaps(getNodes(scene, 'tapTarget'))],
  [
    'has no node without an area',
    (scene) => scene.nodes.filter(({ frame }) => frame.width * frame.height === 0),
  ],
  [
    'has only finite numbers',
    (scene) =>
      scene.nodes.filter((node) =>
        hasValue(node, (leaf) => typeof leaf === 'number' && !Number.isFinite(leaf)),
      ),
  ],
  [
    'has no lone surrogate',
    (scene) =>
      [
        scene.accessibilitySummary,
        ...getNodes(scene, 'text'),
        ...getNodes(scene, 'tapTarget'),
      ].filter((part) =>
        hasValue(part, (leaf) => typeof leaf === 'string' && /\p{Surrogate}/u.test(leaf)),
      ),
  ],
  [
    'has only six-digit colours',
    (scene) => scene.nodes.filter((node) => 'color' in node && !/^#[0-9A-F]{6}$/i.test(node.color)),
  ],
];

const sampleInputs = memoizeByKey((layout: Layout) =>
  fc.sample(createSceneInputArbitrary(layout), SAMPLE_OPTIONS),
);

describe.each([
  ...LAYOUTS.map((layout) => [layout, () => sampleInputs(layout).map(buildScene)] as const),
  ['the gallery', () => createGalleryScenes('light').map(({ scene }) => scene)] as const,
])('%s', (_, buildScenes) => {
  let scenes: Scene[];

  beforeAll(() => {
    scenes = buildScenes();
  });

  test.each(INVARIANTS)('%s', (_name, findViolations) => {
    const violations = scenes.flatMap((scene) =>
      findViolations(scene).map((violation) => ({ size: scene.size, violation })),
    );

    expect(violations[0]).toBeUndefined();
  });
});

test.each<Layout>(['list', 'grid', 'flow', 'table', 'kanban'])(
  '%s always shows at least one row',
  (layout) => {
    const emptyInput = sampleInputs(layout).find((input) =>
      buildScene(input).accessibilitySummary.includes(`+${input.result?.filteredRowCount} more`),
    );

    expect(
      emptyInput && { size: emptyInput.size, view: emptyInput.widget.views[0] },
    ).toBeUndefined();
  },
);
