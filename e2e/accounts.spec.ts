import type { Page } from '@playwright/test';

import { type Backend, expect, type PreviewApp, PRODUCTS, STYLE_CODES, test } from './support';
import { readSignInMail, requestSignInMail, signInWithEmailCode } from './support/signIn';

const EMAIL = 'alex@example.com';
const THREE_STYLE_CODES = [STYLE_CODES.typical, STYLE_CODES.adidas, STYLE_CODES.singleShop];

async function saveProducts(app: PreviewApp, backend: Backend, styleCodes: string[]) {
  for (const styleCode of styleCodes) {
    await app.callApi('POST', '/saved-items', {
      productId: await backend.findProductId(styleCode),
    });
  }
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function openSignedIn(app: PreviewApp, backend: Backend) {
  await app.open('sign-in');
  await signInWithEmailCode(app.page, backend, EMAIL);
}

async function answerProvider(page: Page, provider: string, button: 'Continue' | 'Cancel') {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await (await popupEvent).getByRole('button', { name: button }).click();
}

test('acceptance check 12: three saved items appear on a new phone after an e-mail link sign-in', async ({
  app: oldPhone,
  backend,
  createApp,
}) => {
  await saveProducts(oldPhone, backend, THREE_STYLE_CODES);
  await oldPhone.open('account');
  await oldPhone.page.getByRole('button', { name: 'Sign in' }).click();
  await oldPhone.openLink((await requestSignInMail(oldPhone.page, backend, EMAIL)).appLink);
  await expect(oldPhone.page.getByText('Synced across your phones')).toBeVisible();

  const newPhone = await createApp();
  await newPhone.open('', { isFirstLaunch: true });
  await newPhone.page.getByRole('button', { name: /Sign in/ }).click();
  await newPhone.openLink((await requestSignInMail(newPhone.page, backend, EMAIL)).appLink);
  await openTab(newPhone.page, 'Saved');

  await expect(newPhone.page.getByText('3/50')).toBeVisible();
  for (const styleCode of THREE_STYLE_CODES) {
    const product = PRODUCTS.find((candidate) => candidate.styleCode === styleCode);
    const name = new RegExp(`${product?.model} ${product?.colourway}`);
    await expect(newPhone.page.getByRole('button', { name }).first()).toBeVisible();
  }
});

test('restores the preferences of the account on a second phone', async ({
  app,
  backend,
  createApp,
}) => {
  await app.open('sign-in', { preferences: { country: 'FR' } });
  await signInWithEmailCode(app.page, backend, EMAIL);

  const secondPhone = await createApp();
  await openSignedIn(secondPhone, backend);
  await openTab(secondPhone.page, 'Account');

  await expect(
    secondPhone.page.getByRole('button', { name: /Delivery country.*France/ }),
  ).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider} and keeps the saved items`, async ({ app, backend, page }) => {
    await saveProducts(app, backend, THREE_STYLE_CODES);
    await app.open('sign-in');

    await answerProvider(page, provider, 'Continue');

    await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
    await openTab(page, 'Saved');
    await expect(page.getByText('3/50')).toBeVisible();
  });
}

test('shows no error when the user cancels at the provider', async ({ app, page }) => {
  await app.open('sign-in');

  await answerProvider(page, 'Apple', 'Cancel');

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByText("We couldn't sign you in")).toBeHidden();
});

test("asks before it signs in with another address's link", async ({ app, backend, page }) => {
  await app.open('sign-in');
  await requestSignInMail(page, backend, EMAIL);
  await app.callApi('POST', '/auth/email-link', { email: 'sam@example.com' });

  await app.openLink((await readSignInMail(backend, 'sam@example.com')).appLink);

  await expect(page.getByText('Sign in on this phone?')).toBeVisible();
});

test('restores an account without For you choices on a first launch', async ({
  app,
  backend,
  createApp,
}) => {
  const preferences = { category: null, brands: [], size: null, clothingSize: null, country: 'FR' };
  await app.open('sign-in', { preferences });
  await signInWithEmailCode(app.page, backend, EMAIL);

  const newPhone = await createApp();
  await newPhone.open('', { isFirstLaunch: true });
  await newPhone.page.getByRole('button', { name: /Sign in/ }).click();
  await signInWithEmailCode(newPhone.page, backend, EMAIL);
  await openTab(newPhone.page, 'Account');

  await expect(newPhone.page.getByRole('button', { name: /country.*France/ })).toBeVisible();
});

test('resends an expired link', async ({ app, backend, page }) => {
  await app.open('sign-in');
  const { appLink } = await requestSignInMail(page, backend, EMAIL);
  await backend.setClock('2026-10-14T13:00:00+02:00');
  await app.restart(appLink);
  await expect(page.getByText('This link has expired')).toBeVisible();

  await page.getByRole('button', { name: 'Resend e-mail' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await app.openLink((await readSignInMail(backend, EMAIL)).appLink);

  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('completes a failed merge at the next start', async ({ app, backend, page }) => {
  await saveProducts(app, backend, THREE_STYLE_CODES);
  await app.open('sign-in');
  const restoreRequests = await app.failRequests(/^\/auth\/merge/);
  await app.openLink((await requestSignInMail(page, backend, EMAIL)).appLink);
  await expect(page.getByRole('heading', { name: 'Almost signed in' })).toBeVisible();

  await restoreRequests();
  await app.restart('saved');

  await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
  await expect(page.getByText('3/50')).toBeVisible();
});

test('renews an expired token without the user noticing', async ({ app, backend, page }) => {
  await openSignedIn(app, backend);
  await backend.setClock('2026-10-16T12:00:00+02:00');
  await app.restart('account');

  await page.getByRole('button', { name: 'Export my data' }).click();

  await expect
    .poll(() => page.evaluate(() => lowtopFakes.fileExporter.files[0]?.content))
    .toContain(EMAIL);
});

test('keeps the saved items after sign-out', async ({ app, backend, page }) => {
  await saveProducts(app, backend, THREE_STYLE_CODES);
  await openSignedIn(app, backend);
  await openTab(page, 'Account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page.getByText('Signed out. Your list stays on this phone.')).toBeVisible();
  await app.restart('saved');

  await expect(page.getByText('3/50')).toBeVisible();
});

test('deleting an Apple account restarts onboarding and revokes the grant', async ({
  app,
  backend,
  page,
  request,
}) => {
  await app.open('sign-in');
  await answerProvider(page, 'Apple', 'Continue');
  await openTab(page, 'Account');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your data was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  await backend.runTasks();
  const revocations = await request.get(`${backend.standInUrl}/identity/apple/revoked-tokens`);
  expect(await revocations.json()).toHaveLength(1);
});
