import { listDrawnNodes, setPlacement } from '@/test/fakes/android-launcher';

import { Resvg } from '@resvg/resvg-js';
import { requestWidgetUpdateById } from 'react-native-android-widget';

import { createGalleryScenes } from '@/dev/gallery/gallery-samples';
import type { Scene, SceneNode } from '@/engine/scene/scene';
import { SceneWidget } from '@/widgets/android/scene-widget';

const GALLERY_SCENES = createGalleryScenes('light');
const FRAME = { x: 10, y: 20, width: 40, height: 40 };
const PAINT = { frame: FRAME, color: '#09728F', opacity: 1 };

async function drawScene(scene: Scene) {
  const placement = setPlacement();
  await requestWidgetUpdateById({
    ...placement,
    renderWidget: () => <SceneWidget scene={scene} />,
  });
  return listDrawnNodes(placement);
}

/** Returns the properties of the innermost native view that draws `node`. */
async function drawNode(node: SceneNode) {
  return (await drawScene({ ...GALLERY_SCENES[0].scene, nodes: [node] })).at(-1)?.props;
}

test.each(GALLERY_SCENES)('draws every node of $name', async ({ scene }) => {
  const [root, ...nativeNodes] = await drawScene(scene);

  expect(root.props.accessibilityLabel).toBe(scene.accessibilitySummary);
  expect(root.children).toHaveLength(scene.nodes.length + (scene.backgroundImage ? 1 : 0));
  expect(nativeNodes.flatMap(({ props }) => props.text ?? [])).toEqual(
    scene.nodes.flatMap((node) => (node.type === 'text' ? node.text : [])),
  );
  expect(JSON.stringify(root)).not.toMatch(/NaN|undefined|:null/);
});

test("positions a node with margins, and puts its opacity in the colour's alpha", async () => {
  const props = await drawNode({ ...PAINT, type: 'rect', opacity: 0.2, cornerRadius: 0 });

  expect(props).toMatchObject({
    margin: { left: 10, top: 20 },
    width: 40,
    height: 40,
    backgroundColor: '#3309728F',
  });
});

test("keeps an image's aspect ratio when it covers a square", async () => {
  const image = { uri: 'file:///photo', width: 400, height: 200 };

  const props = await drawNode({ type: 'image', frame: FRAME, image, cornerRadius: 0 });

  expect(props).toMatchObject({ imageWidth: 80, imageHeight: 40, resizeMode: 'cover' });
});

test('opens a link natively, without the headless task', async () => {
  const action = { type: 'openLink', url: 'pinrow://sources' } as const;

  const props = await drawNode({
    type: 'tapTarget',
    frame: FRAME,
    action,
    accessibilityLabel: 'Go',
  });

  expect(props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: action.url } });
});

test('draws a path over its background colour', async () => {
  const commands = [['M', 0, 0], ['L', 20, 0], ['L', 0, 20], ['Z']] as const;

  const props = await drawNode({ ...PAINT, type: 'path', commands, backgroundColor: '#FFFFFF' });

  const { pixels } = new Resvg(String(props?.svgString), {
    font: { loadSystemFonts: false },
  }).render();
  expect(pixels.subarray(0, 4).toString('hex')).toBe('09728fff');
  expect(pixels.subarray(-4).toString('hex')).toBe('ffffffff');
});

test("interpolates a gradient's opacity from top to bottom", async () => {
  const stops = [
    { offset: 0, opacity: 0 },
    { offset: 1, opacity: 1 },
  ];

  const props = await drawNode({ ...PAINT, type: 'gradient', opacity: 0.5, stops });

  const { pixels, width } = new Resvg(String(props?.svgString)).render();
  const opacities = [0, 20, 39].map((rowIndex) => pixels[rowIndex * width * 4 + 3] / 255);
  expect(opacities).toEqual([0, 0.25, 0.5].map((opacity) => expect.closeTo(opacity, 1)));
});
