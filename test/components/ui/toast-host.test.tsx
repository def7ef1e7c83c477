import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast-host';
import { showToast } from '@/stores/toast-store';

function SheetWithToasts({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <Sheet isOpen={isOpen} onClose={jest.fn()} title="Share">
        {null}
      </Sheet>
      <ToastHost />
    </>
  );
}

test.each([
  { isKeyboardOpen: false, edge: 'bottom' },
  { isKeyboardOpen: true, edge: 'top' },
])('a toast is at the $edge for isKeyboardOpen $isKeyboardOpen', ({ isKeyboardOpen, edge }) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardOpen);
  render(<ToastHost />);

  act(() => showToast('Saved'));

  expect(screen.getByTestId('toast').props.style).toHaveProperty(edge);
});

test('a toast stays at the top when the keyboard closes', () => {
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  render(<ToastHost />);
  act(() => showToast('Row added'));

  isKeyboardVisible.mockReturnValue(false);
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(screen.getByTestId('toast').props.style).toHaveProperty('top');
});

test('a toast is at the top while a sheet is open', () => {
  render(<SheetWithToasts isOpen />);

  act(() => showToast('Link copied'));

  expect(screen.getByTestId('toast').props.style).toHaveProperty('top');
});

test('a toast is at the bottom after a sheet has closed', () => {
  render(<SheetWithToasts isOpen />);
  screen.rerender(<SheetWithToasts isOpen={false} />);

  act(() => showToast('Project deleted'));

  expect(screen.getByTestId('toast').props.style).toHaveProperty('bottom');
});
