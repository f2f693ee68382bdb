import { describeVariants, expect, test } from '../support';

describeVariants(() => {
  test('settings', async ({ app, page, t, capture }) => {
    await app.open('account');
    const toggle = page.getByRole('switch', { name: t('scheduling:setting.title') });
    await expect(toggle).toBeVisible();
    await capture('top');
    await toggle.click();
    await page
      .getByRole('button', { name: t('scheduling:setting.sendTest') })
      .scrollIntoViewIfNeeded();
    await capture('notification-on');
    await page.getByText(t('account:tagline')).scrollIntoViewIfNeeded();
    await capture('end');

    await page.getByRole('button', { name: t('account:theme.title') }).click();
    await expect(page.getByRole('radio', { name: t('account:theme.amoled') })).toBeVisible();
    await capture('theme-sheet');
    await page.getByRole('radio', { name: t('account:theme.amoled') }).click();
    await page.getByRole('button', { name: t('account:language') }).click();
    await capture('language-sheet-amoled');
  });

  test('permission revoked', async ({ app, page, t, capture }) => {
    await app.open('account', {
      preferences: { dailyOffersNotif: true },
      notificationPermission: 'denied',
    });
    await page.getByText(t('scheduling:setting.keepOff')).scrollIntoViewIfNeeded();
    await capture('notification-blocked');
  });
});
