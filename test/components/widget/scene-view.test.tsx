import { fireEvent, render, screen } from '@testing-library/react-native';

import { SceneView } from '@/components/widget/scene-view';
import { createScene } from '@/test/factories/scene';

const scene = createScene({ viewNames: ['Today', 'Week'], style: { fontFamily: 'lora' } });

test.each([
  ['Week', { type: 'selectView', viewId: 'view-2' }],
  [scene.accessibilitySummary, { type: 'openLink', url: scene.link }],
])('pressing "%s" sends its action alone', (name, expected) => {
  const onAction = jest.fn();
  render(<SceneView scene={scene} onAction={onAction} />);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onAction.mock.calls).toEqual([[expected]]);
});

test('without onAction it is an image labelled with the summary', () => {
  render(<SceneView scene={scene} />);

  expect(screen.getByRole('image', { name: scene.accessibilitySummary })).toBeOnTheScreen();
});

test('without onAction it has no buttons', () => {
  render(<SceneView scene={scene} />);

  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('draws text in the bundled font of its family and weight', () => {
  render(<SceneView scene={scene} />);

  expect(screen.getByText('Mop', { includeHiddenElements: true })).toHaveStyle({
    fontFamily: 'Lora_500Medium',
  });
});

test('scale shrinks the layout box', () => {
  render(<SceneView scene={scene} scale={0.5} />);

  expect(screen.getByTestId('widget-scene')).toHaveStyle({ width: 169, height: 79 });
});
