import { describeVariants, expect, test } from '../support';
import { readSignInMail } from '../support/signIn';

const EMAIL = 'alexandra.fernandez@example.com';

describeVariants(() => {
  test('sign-in', async ({ app, backend, page, t, capture }) => {
    const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
    const codeField = page.getByRole('textbox', { name: t('auth:code.label') });
    await app.open('account');
    await expect(page.getByText(t('auth:card.message'))).toBeVisible();
    await capture('card-anonymous');

    await pressButton(t('auth:card.signIn'));
    await expect(page.getByText(t('auth:signIn.google'))).toBeVisible();
    await capture('methods');
    await page.getByRole('textbox').fill('alexandra@');
    await pressButton(t('auth:signIn.sendLink'));
    await capture('invalid-address');

    await page.getByRole('textbox').fill(EMAIL);
    await pressButton(t('auth:signIn.sendLink'));
    await codeField.fill('481');
    await capture('code');
    const { code } = await readSignInMail(backend, EMAIL);
    await codeField.fill(code === '481516' ? '481517' : '481516');
    await expect(page.getByText(t('auth:errors.code_invalid'))).toBeVisible();
    await capture('wrong-code');

    const restoreMerge = await app.failRequests(/^\/auth\/merge/);
    await codeField.fill(code);
    await expect(
      page.getByRole('heading', { name: t('auth:progress.delayedTitle') }),
    ).toBeVisible();
    await capture('merge-delayed');
    await pressButton(t('back'));
    await capture('card-pending');

    await restoreMerge();
    await page.route('**/auth/merge', async (route) => {
      const json = { droppedSavedItemCount: 7, droppedAlertCount: 0 };
      await route.fulfill({ response: await route.fetch(), json });
    });
    await pressButton(t('retry'));
    await expect(page.getByText(t('auth:merge.title'))).toBeVisible();
    await capture('merge-notice');
    await pressButton(t('auth:merge.confirm'));
    await capture('card-signed-in');

    await pressButton(t('auth:signOut.action'));
    await capture('sign-out');
    await page.getByRole('button', { name: t('close'), exact: true }).click();
    await pressButton(t('auth:privacy.delete'));
    await app.setOffline(true);
    await pressButton(t('auth:privacy.deleteConfirm'));
    await expect(page.getByText(t('failure.offline.message'))).toBeVisible();
    await capture('delete-offline');
  });

  test('e-mail link', async ({ app, page, t, capture }) => {
    await app.open('auth/email-link?token=unknown');
    await expect(page.getByText(t('auth:link.confirmTitle'))).toBeVisible();
    await capture('link-confirm');

    const restoreToken = await app.stallRequests(/^\/auth\/token/);
    await page.getByRole('button', { name: t('auth:link.confirm') }).click();
    await capture('link-progress');
    await restoreToken();
    await expect(page.getByText(t('auth:link.link_invalid'))).toBeVisible();
    await capture('link-invalid');

    const restoreMethods = await app.stallRequests(/^\/auth\/methods/);
    await app.openLink('sign-in?reason=alert');
    await capture('methods-loading');
    await restoreMethods();
    await app.setOffline(true);
    await app.restart('sign-in?reason=alert');
    await expect(page.getByText(t('failure.offline.title')).last()).toBeVisible();
    await capture('methods-offline');
  });

  test('session states', async ({ app, backend, page, t, capture }) => {
    const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
    await app.open('sign-in');
    await page.getByRole('textbox').fill(EMAIL);
    await pressButton(t('auth:signIn.sendLink'));
    await expect(page.getByText(t('auth:code.title'))).toBeVisible();
    const expiredMail = await readSignInMail(backend, EMAIL);
    await backend.setClock('2026-10-14T13:00:00+02:00');
    await app.openLink(expiredMail.appLink);
    await expect(page.getByText(t('auth:link.link_expired'))).toBeVisible();
    await capture('link-expired');

    await pressButton(t('auth:code.resend'));
    await expect(page.getByText(t('auth:code.title'))).toBeVisible();
    const { appLink } = await readSignInMail(backend, EMAIL);
    await app.openLink(appLink);
    await expect(page.getByText(t('auth:progress.signedIn', { email: EMAIL }))).toBeVisible();
    await app.restart(appLink);
    await expect(page.getByText(t('auth:progress.switchHint'))).toBeVisible();
    await capture('already-signed-in');

    await backend.setClock('2027-10-14T13:00:00+02:00');
    await app.restart('account');
    await expect(page.getByText(t('auth:card.revokedMessage'))).toBeVisible();
    await capture('card-signed-out');

    await page.route('**/auth/methods', (route) => route.fulfill({ json: { methods: [] } }));
    await app.restart('sign-in');
    await expect(page.getByText(t('auth:signIn.unavailableTitle'))).toBeVisible();
    await capture('methods-none');
  });

  test('mail and landing page', async ({ app, backend, page, locale, capture }) => {
    await app.callApi('POST', '/auth/email-link', { email: EMAIL, language: locale?.slice(0, 2) });
    const { url } = await readSignInMail(backend, EMAIL);
    await page.goto(`${backend.standInUrl}/mail/messages/1`);
    await capture('mail');
    await page.goto(url);
    await capture('landing-page');
  });

  test('recovery', async ({ app, page, t, capture }) => {
    await page.route('**/auth/methods', (route) => route.fulfill({ json: { methods: 1 } }));
    await app.open('sign-in');
    await expect(page.getByText(t('crash:title'))).toBeVisible();
    await capture('recovery');
  });
});
