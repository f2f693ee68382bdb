import { describeVariants, expect, test } from '../support';

describeVariants(() => {
  test('steps', async ({ app, page, t, capture }) => {
    const pressNext = () => page.getByRole('button', { name: t('onboarding:next') }).click();
    await app.open('', { isFirstLaunch: true });

    await expect(page.getByText(t('onboarding:category.title'))).toBeVisible();
    await capture('1-category');
    await page.getByRole('radio', { name: t('category.sneakers') }).click();
    await capture('1-category-selected');
    await pressNext();

    await page.getByRole('radio', { name: t('onboarding:interest.deals.title') }).click();
    await capture('2-interest');
    await pressNext();

    await page.getByRole('checkbox', { name: 'Nike' }).click();
    await page.getByRole('checkbox', { name: 'New Balance' }).click();
    await capture('3-brands-two');
    await page.getByRole('searchbox').fill('zzz');
    await capture('3-brands-no-match');
    await page.getByRole('searchbox').fill('');
    await page.getByRole('checkbox', { name: 'Jordan' }).click();
    await capture('3-brands-three');
    await pressNext();

    await page.getByRole('radio', { name: 'EU 42', exact: true }).click();
    await capture('4-size');
    await pressNext();

    await expect(page.getByText(t('onboarding:country.title'))).toBeVisible();
    await capture('5-country');
  });
});
