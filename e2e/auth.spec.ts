import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import axios from 'axios';

import { API_URL } from '@/e2e/support/addresses';
import { PASSWORD } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function registerAccount() {
  const email = createEmail();
  await axios.post(`${API_URL}/auth/users`, { email, password: PASSWORD, displayName: 'Alex' });
  return email;
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function submitSignIn(page: Page, email: string, password: string) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function submitSignUp(page: Page, email: string) {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Name').fill('Alex');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}

async function readResetCode(email: string) {
  let code = '';
  await expect(async () => {
    const { data: mail } = await axios.get(`${API_URL}/dev/mail`, { params: { to: email } });
    [code] = /\d{6}/.exec(mail.body)!;
  }).toPass();
  return code;
}

test('a new account is still signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await submitSignUp(page, createEmail());
  await getHeading(page, 'Projects').waitFor();

  await page.reload();

  await expect(getHeading(page, 'Projects')).toBeVisible();
});

test('a wrong password gets a message and keeps the email', async ({ page }) => {
  const email = await registerAccount();
  await page.goto('/');

  await submitSignIn(page, email, 'wrong-password');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a taken email gets a message and keeps the name', async ({ page }) => {
  const email = await registerAccount();
  await page.goto('/');

  await submitSignUp(page, email.toUpperCase());

  await expect(page.getByRole('alert')).toContainText('already an account with this email');
  await expect(getField(page, 'Name')).toHaveValue('Alex');
});

test('an unreachable server gets a message and keeps the password', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/');

  await submitSignIn(page, createEmail(), PASSWORD);

  await expect(page.getByRole('alert')).toContainText("Can't reach Pinrow");
  await expect(getField(page, 'Password')).toHaveValue(PASSWORD);
});

test('Welcome says "Connect to sign in" while offline', async ({ page, context }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();

  await context.setOffline(true);

  await expect(page.getByText('Connect to sign in')).toBeVisible();
});

test('the emailed code sets a new password and signs in', async ({ page }) => {
  const email = await registerAccount();
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await readResetCode(email));
  await getField(page, 'New password').fill('another-password');

  await getButton(page, 'Set password and sign in').click();

  await expect(getHeading(page, 'Projects')).toBeVisible();
});

test('a link opened while signed out resumes after sign-in', async ({ page }) => {
  const email = await registerAccount();
  await page.goto('/sources');

  await submitSignIn(page, email, PASSWORD);

  await expect(getHeading(page, 'Sources')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ page, device }) => {
  await device.api.delete('/auth/session');

  await page.goto('/');

  await expect(page.getByText('Sign in again to carry on')).toBeVisible();
});
