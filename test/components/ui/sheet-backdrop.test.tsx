import { fireEvent, render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { SheetBackdrop } from '@/components/ui/sheet-backdrop';

const mockClose = jest.fn();

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetBackdrop: 'BottomSheetBackdrop',
  useBottomSheet: () => ({ close: mockClose }),
}));

beforeEach(() => mockClose.mockClear());

test.each(['accessibilityTap', 'accessibilityAction'])('%s closes the sheet', (eventName) => {
  render(<SheetBackdrop animatedIndex={makeMutable(0)} animatedPosition={makeMutable(0)} />);

  fireEvent(screen.getByRole('button', { name: 'Dismiss' }), eventName);

  expect(mockClose).toHaveBeenCalledTimes(1);
});
