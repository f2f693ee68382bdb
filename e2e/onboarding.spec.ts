import type { Page } from '@playwright/test';

import { expect, STYLE_CODES, test } from './support';

const getNextButton = (page: Page) => page.getByRole('button', { name: 'Next' });

async function answerStep(page: Page, role: 'radio' | 'checkbox', ...names: RegExp[]) {
  for (const name of names) await page.getByRole(role, { name }).click();
  await getNextButton(page).click();
}

async function goToBrandsStep(page: Page) {
  await answerStep(page, 'radio', /Sneakers/);
  await answerStep(page, 'radio', /Deals/);
}

async function finishOnboarding(page: Page) {
  await goToBrandsStep(page);
  await answerStep(page, 'checkbox', /Nike/, /adidas/, /Jordan/);
  await answerStep(page, 'radio', /^EU 43$/);
  await page.getByRole('button', { name: 'Show my offers' }).click();
}

test('acceptance check 1: two brands keep Next disabled, and a third enables it', async ({
  app,
  page,
}) => {
  await app.open('', { isFirstLaunch: true });
  await goToBrandsStep(page);

  await page.getByRole('checkbox', { name: 'Nike' }).click();
  await page.getByRole('checkbox', { name: 'adidas' }).click();
  await expect(getNextButton(page)).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Jordan' }).click();
  await expect(getNextButton(page)).toBeEnabled();
});

test('finishing leads to a stack in the chosen size', async ({ app, page }) => {
  await app.open('', { isFirstLaunch: true });

  await finishOnboarding(page);

  await expect(page.getByText('1 of 20')).toBeVisible();
  await expect(page.getByTestId('top-card')).toContainText('EU 43');
});

test('onboarding resumes after an app kill', async ({ app, page }) => {
  await app.open('', { isFirstLaunch: true });
  await goToBrandsStep(page);
  await page.getByRole('checkbox', { name: 'Puma' }).click();

  await app.restart();

  await expect(page.getByRole('checkbox', { name: 'Puma' })).toBeChecked();
});

test('onboarding completes offline and syncs later', async ({ app, page }) => {
  await app.setOffline(true);
  await app.open('', { isFirstLaunch: true });
  await finishOnboarding(page);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();

  await app.setOffline(false);

  await expect(page.getByTestId('top-card')).toBeVisible();
  expect(await app.callApi('GET', '/preferences')).toMatchObject({
    brands: ['Nike', 'adidas', 'Jordan'],
    size: '43',
  });
});

test('a link that arrives during onboarding opens afterwards', async ({ app, backend, page }) => {
  await app.open('', { isFirstLaunch: true });
  await expect(page.getByText('What are you after?')).toBeVisible();
  await app.openLink(`product/${await backend.findProductId(STYLE_CODES.typical)}`);

  await finishOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Dunk Low White Black' })).toBeVisible();
});

test('skipping leaves a prompt in For you, which leads to a stack', async ({ app, page }) => {
  await app.open('', { isFirstLaunch: true });
  await page.getByRole('button', { name: 'Skip' }).click();

  await page.getByRole('tab', { name: 'For you' }).click();
  await page.getByRole('button', { name: 'Set my preferences' }).click();
  for (const name of ['Nike', 'Vans', 'Puma']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('1 of 20')).toBeVisible();
});
