import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { JoinScreen } from '@/app/screens/join-screen';
import { Header } from '@/components/ui/header';
import { getInviteLink } from '@/engine/links';
import { createUser } from '@/services/api/accounts';
import { fillFields, pressButton, submitAuthForm } from '@/test/support/interactions';
import {
  createSignedInServices,
  createTestServices,
  renderApp,
  TEST_USER,
} from '@/test/support/render-app';

// React Navigation warns about a screen component whose name is not capitalised.
jest.mock('@/app/screens/join-screen', () => ({
  JoinScreen: Object.defineProperty(jest.fn(), 'name', { value: 'JoinScreen' }),
}));

const INVITE_LINK = getInviteLink('invite-code');

beforeEach(() => {
  jest.mocked(JoinScreen).mockImplementation(({ route }) => <Header title={route.params?.code} />);
});

function setLaunchLink(link: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(link);
}

function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
}

async function renderSignedOut() {
  const services = createTestServices();
  await createUser(services, TEST_USER);
  await renderApp(services);
}

async function signIn() {
  await pressButton('Sign in');
  fillFields({ Email: TEST_USER.email, Password: TEST_USER.password });
  await submitAuthForm('Sign in');
}

test('Back leads to Projects after a cold start from a link', async () => {
  setLaunchLink(INVITE_LINK);
  await renderApp(await createSignedInServices());

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});

test('resumes a launch link after sign-in', async () => {
  setLaunchLink(INVITE_LINK);
  await renderSignedOut();

  await signIn();

  expect(await screen.findByText('invite-code')).toBeOnTheScreen();
});

test('resumes a link that arrived on Welcome, with Projects beneath it', async () => {
  await renderSignedOut();
  openLink(INVITE_LINK);
  await signIn();
  await screen.findByText('invite-code');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});

describe('when a screen throws', () => {
  const error = new Error('Render failed');

  async function renderCrash() {
    jest.mocked(JoinScreen).mockImplementation(() => {
      throw error;
    });
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    setLaunchLink(INVITE_LINK);
    const services = await createSignedInServices();
    await renderApp(services);
    consoleSpy.mockRestore();
    return services;
  }

  test('reports the error', async () => {
    const services = await renderCrash();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  test('restarts on Projects', async () => {
    await renderCrash();

    await pressButton('Restart Pinrow');

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });
});

test('an open sheet closes when a link opens another screen', async () => {
  await renderApp(await createSignedInServices(), { name: 'Tabs', params: { screen: 'Settings' } });
  await pressButton('Delete account');

  openLink(INVITE_LINK);

  expect(screen.queryByText('Delete your account?', { includeHiddenElements: true })).toBeNull();
});
