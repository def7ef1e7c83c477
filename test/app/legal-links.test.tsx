import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { EXAMPLE_LEGAL_URLS } from '@/dev/legal-urls';
import { pressButton } from '@/test/support/interactions';
import { createSignedInServices, createTestServices, renderApp } from '@/test/support/render-app';

async function renderSignUp() {
  await renderApp(createTestServices());
  await pressButton('Create an account');
}

async function renderSettings() {
  await renderApp(await createSignedInServices(), { name: 'Tabs', params: { screen: 'Settings' } });
}

async function renderPaywall() {
  await renderApp(await createSignedInServices(), { name: 'Paywall' });
}

describe.each([
  ['Create an account', renderSignUp],
  ['Settings', renderSettings],
  ['Paywall', renderPaywall],
])('%s', (_screenName, renderScreen) => {
  test.each([
    ['Privacy Policy', EXAMPLE_LEGAL_URLS.privacyPolicy],
    ['Terms of Use', EXAMPLE_LEGAL_URLS.termsOfUse],
  ])('the link "%s" opens %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
    await renderScreen();

    fireEvent.press(await screen.findByRole('link', { name }));

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });
});
