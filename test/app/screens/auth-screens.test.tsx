import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { PASSWORD_RESET_CODE } from '@/dev/api-server/account-routes';
import { readAccount, SESSION_TOKEN_KEY } from '@/services/account/session';
import { createUser } from '@/services/api/accounts';
import { createFakeAppServices } from '@/test/fakes/app-services';
import { fillFields, pressButton, submitAuthForm } from '@/test/support/interactions';
import {
  createSignedInServices,
  createTestServices,
  mountApp,
  renderApp,
  TEST_USER,
} from '@/test/support/render-app';

/** Renders Welcome on an API that has TEST_USER's account. */
async function renderWelcome() {
  const services = createTestServices();
  await createUser(services, TEST_USER);
  await renderApp(services);
  return services;
}

async function submitSignIn(email: string, password: string) {
  await pressButton('Sign in');
  fillFields({ Email: email, Password: password });
  await submitAuthForm('Sign in');
}

async function submitSignUp(values: Record<string, string>) {
  await pressButton('Create an account');
  fillFields({ Name: 'Sam', Email: 'sam@example.com', Password: 'long-password', ...values });
  await submitAuthForm('Create account');
}

async function requestResetCode() {
  await pressButton('Sign in');
  fillFields({ Email: TEST_USER.email });
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await screen.findByText('Check your email');
}

async function submitPasswordReset(code: string) {
  await requestResetCode();
  fillFields({ Code: code, 'New password': 'new-password' });
  await submitAuthForm('Set password and sign in');
}

function findProjectsHeading() {
  return screen.findByRole('heading', { name: 'Projects' });
}

describe('Welcome', () => {
  test('says "Connect to sign in" while offline', async () => {
    await renderWelcome();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  });

  test('returns with an explanation when the API refuses the session', async () => {
    const services = await createSignedInServices();
    await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'revoked-token');

    mountApp(services);

    expect(await screen.findByText(/Sign in again to carry on/)).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('opens Projects, ignoring spaces around the email', async () => {
    await renderWelcome();

    await submitSignIn(` ${TEST_USER.email} `, TEST_USER.password);

    expect(await findProjectsHeading()).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    await renderWelcome();

    await submitSignIn(TEST_USER.email, 'wrong-password');

    expect(await screen.findByRole('alert')).toHaveTextContent('Wrong email or password.');
  });

  test('says "Connect to sign in" when the server is unreachable', async () => {
    await renderApp(createFakeAppServices());

    await submitSignIn(TEST_USER.email, TEST_USER.password);

    expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
  });

  test('keeps the typed values when the server is unreachable', async () => {
    await renderApp(createFakeAppServices());

    await submitSignIn(TEST_USER.email, TEST_USER.password);

    await screen.findByText(/Can't reach Pinrow/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_USER.password);
  });

  test('passes the typed email to the sign-up form', async () => {
    await renderWelcome();
    await pressButton('Sign in');
    fillFields({ Email: 'sam@example.com' });

    await pressButton("I'm new to Pinrow");

    await screen.findByLabelText('Name');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  test('reveals the password on request', async () => {
    await renderWelcome();
    await pressButton('Sign in');

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign-up', () => {
  test('creates the account and signs in', async () => {
    const services = await renderWelcome();

    await submitSignUp({ Name: ' Sam ' });

    await findProjectsHeading();
    expect((await readAccount(services))?.user.displayName).toBe('Sam');
  });

  test('reports a taken email on the Email field', async () => {
    await renderWelcome();

    await submitSignUp({ Email: TEST_USER.email });

    expect(await screen.findByHintText(/already an account/)).toHaveAccessibleName('Email');
  });

  test('passes the typed email to the sign-in form', async () => {
    await renderWelcome();
    await submitSignUp({ Email: TEST_USER.email });

    await pressButton('I already have an account');

    await screen.findByText('Welcome back');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
  });

  test.each([
    ['Enter your name.', { Name: '  ' }],
    ['Use 80 characters or fewer.', { Name: 'a'.repeat(81) }],
    ['Enter your email.', { Email: '' }],
    ['Enter an email like name@example.com.', { Email: 'sam@example' }],
    ['Use at least 8 characters.', { Password: 'short' }],
    ['Use 128 characters or fewer.', { Password: 'a'.repeat(129) }],
    ["There's already an account with this email. Sign in instead.", { Email: TEST_USER.email }],
  ])('refuses bad input with "%s"', async (expectedMessage, values) => {
    await renderWelcome();

    await submitSignUp(values);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('password reset', () => {
  test('signs in with the emailed code, ignoring spaces in it', async () => {
    await renderWelcome();

    await submitPasswordReset(`${PASSWORD_RESET_CODE.slice(0, 3)} ${PASSWORD_RESET_CODE.slice(3)}`);

    expect(await findProjectsHeading()).toBeOnTheScreen();
  });

  test('returns from the code to the email that it was sent to', async () => {
    await renderWelcome();
    await requestResetCode();

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Send code' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER.email);
  });

  test('reports a wrong code on the Code field', async () => {
    await renderWelcome();

    await submitPasswordReset('000000');

    expect(await screen.findByHintText(/wrong or has expired/)).toHaveAccessibleName('Code');
  });

  test('clears a wrong code and its error when a new code is requested', async () => {
    await renderWelcome();
    await submitPasswordReset('000000');

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
    expect(screen.queryByText(/wrong or has expired/)).not.toBeOnTheScreen();
  });

  test.each([
    ['000000', /wrong or has expired/],
    ['12', /Enter the 6-digit code/],
  ])('refuses the code %s', async (code, expectedMessage) => {
    await renderWelcome();

    await submitPasswordReset(code);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
