import { describeVariants, STYLE_CODES, test } from '../support';

describeVariants(() => {
  test('results', async ({ app, capture, page, t }) => {
    const field = page.getByRole('searchbox');
    const getTile = (text: string) =>
      page.getByTestId('product-tile').filter({ hasText: text, visible: true }).first();
    await app.open('search');
    await getTile('Air Force').waitFor();
    await capture('popular');

    await field.fill('new balance');
    await field.press('Enter');
    await page.getByText(t('search:popular')).waitFor({ state: 'hidden' });
    await getTile('New Balance').waitFor();
    await capture('results');

    await field.fill(STYLE_CODES.longName);
    await getTile(STYLE_CODES.longName).waitFor();
    await capture('long-name');

    await field.fill('saucony shadow');
    await getTile('Shadow').waitFor();
    await capture('missing-image');

    await field.fill('zzzz qqqq');
    await page.getByText(t('search:empty.title')).waitFor();
    await capture('empty');

    await field.fill('samba');
    await getTile('Samba').click();
    await page.getByText(/€/).filter({ visible: true }).first().waitFor();
    await page.getByRole('button', { name: t('back') }).click();
    await field.clear();
    await page.getByTestId('recent-products').filter({ visible: true }).last().waitFor();
    await app.restart('search');
    await getTile('Air Force').waitFor();
    await capture('recent');

    await app.setOffline(true);
    await app.restart('search');
    await page.getByRole('heading', { name: t('failure.offline.title') }).waitFor();
    await capture('offline');
  });

  test('loading and error', async ({ app, capture, page, t }) => {
    const resumeRequests = await app.stallRequests(/^\/products$/);
    await app.open('search');
    await page.getByRole('searchbox').waitFor();
    await capture('loading');

    await resumeRequests();
    await app.failRequests(/^\/products$/);
    await page.getByRole('searchbox').fill('dunk');
    await page.getByRole('heading', { name: t('failure.server.title') }).waitFor();
    await capture('error');
  });
});
