import type { Page } from '@playwright/test';

import { expect, STYLE_CODES, test } from './support';
import { listPushMessages, visitShop } from './support/alerts';
import { signInWithEmailCode } from './support/signIn';
import type { Schemas } from '../src/services/api/types';

type AlertList = Schemas['AlertList'];

const styleCode = STYLE_CODES.singleShop;
const EMAIL = 'ana@example.com';
const NIGHT = '2026-10-14T23:30:00+02:00';

async function submitPriceAlert(page: Page, threshold: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Notify me' }).click();
  await page.getByRole('radio', { name: threshold }).click();
  await page.getByRole('button', { name: 'Set alert' }).click();
}

async function setPushAlert(page: Page, threshold = /Any drop/): Promise<void> {
  await submitPriceAlert(page, threshold);
  await expect(page.getByText("Alert set. We'll notify you.")).toBeVisible();
}

const listPresented = (page: Page) => page.evaluate(() => lowtopFakes.localNotifications.presented);

test('acceptance check 7: a −10% alert at €100 ignores €92 and sends €89 once', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(styleCode);
  await setPushAlert(page, /−10%.*€90\.00 or less/);

  await backend.changeOffer({ styleCode, priceCents: 9200 });
  await backend.runTasks();
  expect(await listPushMessages(backend.standInUrl)).toEqual([]);

  await backend.changeOffer({ styleCode, priceCents: 8900 });
  await backend.runTasks();
  await backend.runTasks();
  await expect
    .poll(() => listPresented(page))
    .toMatchObject([{ body: '€89.00 at Kerbside · EU 42 · was €100.00' }]);
  expect(await listPushMessages(backend.standInUrl)).toHaveLength(1);
});

test('acceptance check 8: with quiet hours on, a drop at 23:30 arrives at 08:00', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(styleCode);
  await setPushAlert(page);

  await backend.setClock(NIGHT);
  await backend.changeOffer({ styleCode, priceCents: 8900 });
  await backend.runTasks();
  await backend.setClock('2026-10-15T07:58:00+02:00');
  await backend.runTasks();
  expect(await listPushMessages(backend.standInUrl)).toEqual([]);

  await backend.setClock('2026-10-15T08:00:00+02:00');
  await backend.runTasks();
  await expect.poll(() => listPresented(page)).toHaveLength(1);
});

test('acceptance check 8: with quiet hours off, a drop at 23:30 arrives at once', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(styleCode);
  await setPushAlert(page);
  await app.openLink('account');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect.poll(() => app.callApi('GET', '/preferences')).toMatchObject({ quietHours: false });

  await backend.setClock(NIGHT);
  await backend.changeOffer({ styleCode, priceCents: 8900 });
  await backend.runTasks();

  await expect.poll(() => listPresented(page)).toHaveLength(1);
});

test('acceptance check 9: with notifications denied, the alert goes by e-mail', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(styleCode, { notificationPromptResult: 'denied' });
  await submitPriceAlert(page, /Any drop/);
  await page.getByTestId('notify-sheet').getByRole('button', { name: 'Get it by e-mail' }).click();
  await signInWithEmailCode(page, backend, EMAIL);
  await expect(page.getByText(`Alert set. We'll e-mail ${EMAIL}.`)).toBeVisible();

  await app.openLink('saved');
  await expect(page.getByTestId('alert')).toContainText('EU 42 · below €100.00 · by e-mail');

  await backend.changeOffer({ styleCode, priceCents: 8900 });
  await backend.runTasks();
  await expect
    .poll(async () => (await backend.listMail()).map((mail) => mail.subject))
    .toContainEqual(expect.stringMatching(/^Price drop: .* · €89\.00$/));
});

test('acceptance check 10: back from a shop, one tap sets an alert in the same size', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(styleCode);
  await page.getByRole('radio', { name: /^EU 43,/ }).click();
  await visitShop(page, /^Buy for/);
  await page.getByRole('button', { name: 'Alert me on this pair' }).click();
  await expect(page.getByText("Alert set. We'll notify you.")).toBeVisible();

  expect((await app.callApi<AlertList>('GET', '/alerts')).items).toMatchObject([
    {
      productId: await backend.findProductId(styleCode),
      size: '43',
      threshold: 'any',
      state: 'active',
    },
  ]);
});

test('a tap on a restock notification cold-starts the product in that size', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(STYLE_CODES.typical);
  await page.getByRole('radio', { name: /^EU 41,/ }).click();
  await page.getByRole('button', { name: 'Notify me' }).last().click();
  await page.getByRole('button', { name: 'Set alert' }).click();
  await expect(page.getByText("Alert set. We'll notify you.")).toBeVisible();
  await backend.changeOffer({
    styleCode: STYLE_CODES.typical,
    shop: 'kerbside',
    sizeKey: '41',
    status: 'in_stock',
  });
  await backend.runTasks();
  const [message] = await listPushMessages(backend.standInUrl);

  await app.restart('', { initialNotificationUrl: message?.data.url });

  await expect(page.getByRole('radio', { name: /^EU 41, €/ })).toBeChecked();
});

test('a user who declines e-mail finds the fired alert in Saved, also offline', async ({
  app,
  backend,
  page,
}) => {
  await app.openProduct(styleCode, { notificationPermission: 'denied' });
  await submitPriceAlert(page, /Any drop/);
  await page.getByRole('button', { name: 'Only in the app' }).click();
  await backend.changeOffer({ styleCode, priceCents: 8900 });
  await backend.runTasks();
  await app.openLink('saved');
  await expect(page.getByTestId('fired-alert')).toContainText('€89.00');

  await app.setOffline(true);
  await app.restart('saved');

  await expect(page.getByTestId('fired-alert')).toContainText('€89.00');
  await expect(page.getByTestId('alert')).toContainText('below €89.00');
});

test('Undo restores a deleted alert with its price', async ({ app, backend, page }) => {
  await app.openProduct(styleCode);
  await setPushAlert(page, /−20%/);
  await backend.changeOffer({ styleCode, priceCents: 12_000 });
  await app.openLink('saved');

  await page.getByRole('button', { name: /^Edit alert/ }).click();
  await page.getByRole('button', { name: 'Delete alert' }).click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('alert')).toContainText('€80.00 or less');
});

test('a release reminder is scheduled on the phone for 09:00', async ({ app, page }) => {
  await app.openProduct(STYLE_CODES.preorder);
  await page.getByRole('button', { name: /^Remind me about/ }).click();

  const listFireTimes = () =>
    page.evaluate(() =>
      lowtopFakes.localNotifications.getScheduled().map(({ fireAt }) => fireAt?.toISOString()),
    );
  await expect.poll(listFireTimes).toEqual(['2026-10-26T08:00:00.000Z']);
});
