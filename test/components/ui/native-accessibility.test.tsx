import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Slider } from '@/components/ui/slider';
import { Spinner } from '@/components/ui/spinner';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';

// The testing library and the browser understand `aria-*` on any component. A phone does not.
test.each([
  ['Done', () => <SwitchRow title="Done" value onChange={jest.fn()} />],
  ['Size', () => <Slider label="Size" value={1} min={0} max={2} onChange={jest.fn()} />],
  ['Loading', () => <Spinner />],
])('the native control "%s" has an accessibilityLabel', (label, Control) => {
  render(<Control />);

  expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
});

test('live text is a native live region', () => {
  render(<Text aria-live="polite">3 rows</Text>);

  expect(screen.getByText('3 rows')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('a notice with shouldAnnounce is read by screen readers', () => {
  render(<Notice message="Code sent" shouldAnnounce />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code sent');
});
