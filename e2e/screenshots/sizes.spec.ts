import { describeVariants, expect, test } from '../support';

describeVariants(() => {
  test('size charts', async ({ app, page, t, capture }) => {
    await app.open('size-charts?chartId=adidas:men', {
      preferences: { sizeSystem: 'US', size: '7.5' },
    });
    await expect(page.getByText('42⅔')).toBeVisible();
    await capture('chart');

    await page.getByRole('radio', { name: t('sizes:charts.otherBrands') }).click();
    await capture('generic-chart');

    await page.getByRole('radio', { name: t('sizes:charts.clothing') }).click();
    await capture('clothing-guide');

    await page.getByRole('button', { name: t('sizes:changeSize') }).click();
    await expect(page.getByText(t('sizes:form.subtitle'))).toBeVisible();
    await capture('preference-sheet');
  });

  test('converter and measuring guide', async ({ app, page, t, capture }) => {
    await app.open('size-charts');
    await page.getByRole('radio', { name: t('sizes:charts.sections.converter') }).click();
    await page
      .getByRole('radiogroup', { name: t('sizes:converter.targetBrand') })
      .getByText('Puma')
      .click();
    await expect(page.getByTestId('conversion').getByLabel('US 9')).toBeVisible();
    await capture('converter');

    await page.getByRole('radio', { name: t('sizes:charts.sections.measuring') }).click();
    await capture('measuring');
  });

  test('loading and offline', async ({ app, page, t, capture }) => {
    const stopStalling = await app.stallRequests(/^\/size-charts/);
    await app.open('size-charts');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('loading');

    await app.setOffline(true);
    await stopStalling();
    await app.restart('size-charts');
    await expect(page.getByRole('heading', { name: t('failure.offline.title') })).toBeVisible();
    await capture('offline');
  });
});
