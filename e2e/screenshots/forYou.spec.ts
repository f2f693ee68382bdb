import { describeVariants, expect, test } from '../support';
import { answerAllButLast, dragTopCard } from '../support/forYou';

describeVariants(() => {
  test('stack', async ({ app, page, t, capture }) => {
    await app.open('for-you');
    await expect(page.getByTestId('top-card')).toBeVisible();
    await capture('stack');
    await dragTopCard(app, 130);
    await capture('stack-dragging');
    await page.mouse.up();
    await page.getByRole('button', { name: t('recommendations:pass'), exact: true }).click();
    await capture('stack-answered');

    await app.setOffline(true);
    await app.restart('for-you');
    await expect(page.getByRole('button', { name: t('retry') })).toBeVisible();
    await capture('stack-offline');
  });

  test('finished', async ({ app, page, t, capture }) => {
    await answerAllButLast(app, 4);
    await app.open('for-you');
    await page.getByRole('button', { name: t('recommendations:pass'), exact: true }).click();
    await expect(page.getByText(t('recommendations:finished.title'))).toBeVisible();
    await capture('finished');
    await page.getByRole('button', { name: t('scheduling:offer.accept') }).click();
    await expect(page.getByRole('switch')).toBeChecked();
    await capture('finished-notification-on');
  });

  test('finished without likes', async ({ app, page, t, capture }) => {
    await answerAllButLast(app, 0);
    await app.open('for-you', { notificationPromptResult: 'denied' });
    await page.getByRole('button', { name: t('recommendations:pass'), exact: true }).click();
    await page.getByRole('button', { name: t('scheduling:offer.accept') }).click();
    await expect(page.getByText(t('scheduling:setting.blocked.permission'))).toBeVisible();
    await capture('finished-no-likes-refused');
  });

  test('loading, error, offline and empty', async ({ app, page, t, capture }) => {
    const undoStall = await app.stallRequests(/^\/recommendations/);
    await app.open('for-you', { preferences: { country: 'JP' } });
    await expect(page.getByText(t('recommendations:subtitle', { size: 'EU 42' }))).toBeVisible();
    await capture('loading');
    await undoStall();

    const undoFailure = await app.failRequests(/^\/recommendations/);
    await app.restart('for-you');
    await expect(page.getByRole('heading', { name: t('failure.server.title') })).toBeVisible();
    await capture('error');
    await undoFailure();

    await app.setOffline(true);
    await page.getByRole('button', { name: t('retry') }).click();
    await expect(page.getByRole('heading', { name: t('failure.offline.title') })).toBeVisible();
    await capture('offline');

    await app.setOffline(false);
    await expect(page.getByText(t('recommendations:empty.title'))).toBeVisible();
    await capture('empty');
  });

  test('prompt and choices', async ({ app, page, t, capture }) => {
    await app.open('for-you', { preferences: { category: null, interest: null, brands: [] } });
    await expect(page.getByText(t('recommendations:prompt.title'))).toBeVisible();
    await capture('prompt');
    await page.getByRole('button', { name: t('recommendations:prompt.action') }).click();
    await expect(page.getByRole('checkbox', { name: 'Nike' })).toBeVisible();
    await capture('choices');
    await page.getByRole('checkbox', { name: 'Vans' }).click();
    await page.getByText(t('onboarding:choices.deliveryNote')).scrollIntoViewIfNeeded();
    await capture('choices-end');
    await page.getByRole('button', { name: t('back'), exact: true }).click();
    await expect(page.getByText(t('onboarding:choices.discardTitle'))).toBeVisible();
    await capture('choices-discard');
  });
});
