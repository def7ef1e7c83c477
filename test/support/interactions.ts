import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Types each value into the field with that label. */
export function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

/** Waits for an error or a session, whose navigator can mount after `pressButton`'s `act` ends. */
export async function submitAuthForm(buttonName: string) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await waitFor(
    () =>
      screen.queryByRole('alert') ??
      screen.getAllByText('Projects', { includeHiddenElements: true }),
  );
}
