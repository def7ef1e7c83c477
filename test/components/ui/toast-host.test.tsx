import { act, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { ToastHost } from '@/components/ui/toast-host';
import { showToast } from '@/stores/toast-store';

test.each([
  { isKeyboardOpen: false, edge: 'bottom' },
  { isKeyboardOpen: true, edge: 'top' },
])('a toast is at the $edge for isKeyboardOpen $isKeyboardOpen', ({ isKeyboardOpen, edge }) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardOpen);
  render(<ToastHost />);

  act(() => showToast('Saved'));

  expect(screen.getByTestId('toast').props.style).toHaveProperty(edge);
});
