import type { Page } from '@playwright/test';

import type { GatewayMessage } from '../../dev/stand-in/push';

/** Everything that the server has posted to the push gateway. */
export async function listPushMessages(standInUrl: string): Promise<GatewayMessage[]> {
  return (await fetch(`${standInUrl}/push/messages`)).json();
}

/** Presses a Buy button and closes the shop's page. */
export async function visitShop(page: Page, buttonName: string | RegExp): Promise<void> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  await (await popup).close();
}
