import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetLayer, SheetProvider } from '@/components/ui/sheet-layers';

function Layers({ sheetNames }: { sheetNames: string[] }) {
  return (
    <>
      <SheetProvider>
        <Text>Screen</Text>
      </SheetProvider>
      {sheetNames.map((name) => (
        <SheetLayer key={name}>
          <Text>{name}</Text>
        </SheetLayer>
      ))}
    </>
  );
}

/** Returns the value of `propName` for each native layer, the screen's first. */
function getLayerProps(propName: string) {
  return [screen.toJSON()].flat().map((layer) => layer?.props[propName]);
}

test('TalkBack reaches only the top sheet', () => {
  render(<Layers sheetNames={['Lower', 'Top']} />);

  expect(getLayerProps('importantForAccessibility')).toEqual([
    'no-hide-descendants',
    'no-hide-descendants',
    'auto',
  ]);
});

test('only the top sheet is modal for VoiceOver', () => {
  render(<Layers sheetNames={['Lower', 'Top']} />);

  expect(getLayerProps('accessibilityViewIsModal')).toEqual([undefined, false, true]);
});

test('the screen is accessible again after its last sheet closes', () => {
  render(<Layers sheetNames={['Top']} />);

  screen.rerender(<Layers sheetNames={[]} />);

  expect(getLayerProps('importantForAccessibility')).toEqual(['auto']);
});
