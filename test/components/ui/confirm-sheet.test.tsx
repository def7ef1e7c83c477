import { render, screen } from '@testing-library/react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

test('disables Cancel while the confirmed action runs', () => {
  render(
    <ConfirmSheet
      isOpen
      isLoading
      title="Delete your account?"
      message="This can't be undone."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});
