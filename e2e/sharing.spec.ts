import type { Page, Request } from '@playwright/test';

import { API_URL, PROVIDERS_URL } from '@/e2e/support/addresses';
import { type Device, PASSWORD, providers } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import type { Project } from '@/engine/configuration';

const PINK = 'rgb(255, 220, 229)';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The project's widget uses only the Task column. */
async function createPremiumProject(owner: Device) {
  await owner.buyPremium();
  await owner.connectSource();
  return owner.createProject({
    rows: [
      ['Task', 'Private note'],
      ['Buy milk', 'Spare key under the mat'],
    ],
  });
}

/** Resolves once the owner's snapshot is on the server. */
async function openShareSheet({ page }: Device, project: Project) {
  await page.goto(`/projects/${project.id}`);
  await getButton(page, 'Share').waitFor();
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/snapshot') && response.ok(),
  );
  await getButton(page, 'Share').click();
  await upload;
}

async function scanQrCode(page: Page, screenshot: Buffer) {
  page.once('dialog', (permissionPrompt) => permissionPrompt.accept());
  await page.goto('/join');
  await page
    .getByLabel('Choose a picture of a QR code')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer: screenshot });
}

test("a scanned project appears, and its widget follows the owner's style @acceptance-9", async ({
  device: owner,
  secondDevice: member,
}) => {
  test.slow();
  const project = await createPremiumProject(owner);
  await member.connectSource();
  await providers.setAccess({ sourceRef: project.sourceRef, email: member.email, access: 'read' });
  await owner.page.emulateMedia({ colorScheme: 'dark' });
  await openShareSheet(owner, project);

  await scanQrCode(
    member.page,
    await owner.page.getByRole('img', { name: 'QR code' }).screenshot(),
  );
  await expect(member.page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await getButton(member.page, 'Join').click();
  await member.page.getByRole('button', { name: 'Add to home' }).click();
  const homeScreen = await member.openHomeScreen();
  await expect(homeScreen.getByText('Buy milk')).toBeVisible();

  await getButton(owner.page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await getButton(owner.page, 'Edit: Home to-do').click();
  await owner.page.getByRole('tab', { name: 'Style' }).click();
  await owner.page.getByRole('radio', { name: 'Pink' }).click();
  const save = owner.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );
  await getButton(owner.page, 'Save').click();
  await save;
  await getButton(homeScreen, 'Refresh').click();

  const canvas = homeScreen.getByTestId('widget-scene').locator('> div');
  await expect(canvas).toHaveCSS('background-color', PINK);
});

test('a refused camera shows an explanation and a settings link @acceptance-10', async ({
  device: { page },
}) => {
  page.once('dialog', (permissionPrompt) => permissionPrompt.dismiss());
  await page.goto('/projects');

  await getButton(page, 'Join').click();

  await expect(page.getByText('Pinrow uses the camera only to scan')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('an invite link opened while signed out shows its invitation after sign-up', async ({
  page,
  secondDevice: owner,
}) => {
  const project = await createPremiumProject(owner);
  const { data: invite } = await owner.api.post(`/projects/${project.id}/invites`, {
    role: 'viewer',
  });
  await page.goto(`/join/${invite.code}`);

  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alex');
  await page.getByRole('textbox', { name: 'Email' }).fill(`invitee-${owner.email}`);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await getButton(page, 'Create account').click();

  await expect(page.getByText('Sam invited you to')).toBeVisible();
});

for (const { warning, isConnected } of [
  { warning: 'Sign in to source', isConnected: false },
  { warning: 'Ask owner for source access', isConnected: true },
]) {
  test(`a collaborator's widget shows the owner's snapshot with "${warning}"`, async ({
    device: owner,
    secondDevice: member,
  }) => {
    test.slow();
    const project = await createPremiumProject(owner);
    await openShareSheet(owner, project);
    await member.joinProject(owner, project, 'viewer');
    if (isConnected) {
      await member.connectSource();
    }

    await member.page.goto(`/projects/${project.id}`);

    const widget = member.page.getByTestId('widget-scene').filter({ visible: true });
    await expect(widget).toContainText('Buy milk');
    await expect(widget).toContainText(warning);
  });
}

test.describe("the owner's requests to the server", () => {
  async function recordSharingRequests(owner: Device) {
    const project = await createPremiumProject(owner);
    const requests: Request[] = [];
    owner.page.on('request', (request) => requests.push(request));
    await openShareSheet(owner, project);
    const apiRequests = requests.filter((request) => request.url().startsWith(API_URL));
    const sourceRequest = requests.find((request) => request.url().startsWith(PROVIDERS_URL));
    return {
      apiTraffic: JSON.stringify(
        apiRequests.map((request) => [request.url(), request.headers(), request.postData()]),
      ),
      sourceToken: sourceRequest?.headers().authorization.replace('Bearer ', ''),
    };
  }

  test('contain no unused column', async ({ device }) => {
    const { apiTraffic } = await recordSharingRequests(device);

    expect(apiTraffic).toContain('Buy milk');
    expect(apiTraffic).not.toMatch(/Private note|Spare key/);
  });

  test('contain no source token', async ({ device }) => {
    const { apiTraffic, sourceToken } = await recordSharingRequests(device);

    expect(sourceToken).toBeTruthy();
    expect(apiTraffic).not.toContain(sourceToken);
  });
});

test("a viewer's project is read-only", async ({ device: viewer, secondDevice: owner, page }) => {
  const project = await createPremiumProject(owner);
  await viewer.joinProject(owner, project, 'viewer');

  await page.goto(`/projects/${project.id}`);

  await expect(page.getByText('You can view this project')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Share|Edit|Delete|Duplicate|New widget)/ }),
  ).toHaveCount(0);
});
