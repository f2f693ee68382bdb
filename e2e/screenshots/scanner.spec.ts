import { describeVariants, getBarcode, STYLE_CODES, test, UNMATCHED_ITEM } from '../support';
import { createCameraLaunchOptions } from '../support/barcodeVideo';

const UNKNOWN_BARCODE = '4006381333931';

test.use({ launchOptions: createCameraLaunchOptions(null), permissions: ['camera'] });

describeVariants(() => {
  test('camera and lookups', async ({ app, capture, page, t }) => {
    const field = page.getByRole('textbox', { name: t('scanner:manual.label') });
    const clickButton = (name: string) => page.getByRole('button', { name }).click();
    const submitCode = async (code: string) => {
      await field.fill(code);
      await field.press('Enter');
    };
    const submitNextCode = async (code: string) => {
      await clickButton(t('scanner:scanAgain'));
      await clickButton(t('scanner:typeCode'));
      await submitCode(code);
    };
    await app.open('scan');
    await page.getByText(t('scanner:hint')).waitFor();
    await capture('camera');

    await clickButton(t('scanner:typeCode'));
    await submitCode('4006381333932');
    await page.getByText(t('scanner:manual.invalid')).waitFor();
    await capture('manual-entry-invalid');

    await submitCode(UNMATCHED_ITEM.barcode);
    await page.getByRole('heading', { name: UNMATCHED_ITEM.title }).waitFor();
    await capture('unknown-with-title');

    await submitNextCode(UNKNOWN_BARCODE);
    await page.getByRole('heading', { name: t('scanner:unknown.title') }).waitFor();
    await capture('unknown');

    await app.setOffline(true);
    await submitNextCode(getBarcode(STYLE_CODES.typical, '42'));
    await page.getByText(t('scanner:offlineMessage')).waitFor();
    await capture('offline');

    await app.stallRequests(/^\/barcodes/);
    await app.setOffline(false);
    await clickButton(t('retry'));
    await page.getByText(t('scanner:pending.title')).waitFor();
    await capture('loading');
  });

  test('permission denied', async ({ app, capture, page, t }) => {
    await app.open('scan', { cameraPermission: 'denied' });
    await page.getByText(t('scanner:camera.denied.title')).waitFor();
    await capture('denied');
  });
});
