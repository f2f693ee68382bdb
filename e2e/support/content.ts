import { expect, type Page } from '@playwright/test';

import type { Backend } from './Backend';
import { STAFF_EMAIL } from '../../dev/scripts/serverProcess';

/** Opens the link that the console mailed to the staff address. */
export async function openStaffLink(page: Page, backend: Backend): Promise<void> {
  const { text } = await backend.waitForMail(STAFF_EMAIL);
  await page.goto(/http\S+\/admin\/\S+/.exec(text)?.[0] as string);
}

export async function signInToConsole(page: Page, backend: Backend): Promise<void> {
  await page.goto(`${backend.apiUrl}/admin/`);
  await page.getByLabel('E-mail address').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Send link' }).click();
  await openStaffLink(page, backend);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Articles' })).toBeVisible();
}

/** Scrolls the view under the middle of the screen by `distance` points. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(10, (page.viewportSize()?.height ?? 0) / 2);
  await page.mouse.wheel(0, distance);
}
