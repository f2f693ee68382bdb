import type { Page } from '@playwright/test';

import type { Backend } from './Backend';

/** Returns the link's token and the code of the newest sign-in mail to `email`. */
export async function readSignInMail(backend: Backend, email: string) {
  await backend.runTasks();
  const { text } = await backend.waitForMail(email);
  const url = /^.*: (http\S+)$/m.exec(text)?.[1] ?? '';
  const token = new URL(url).searchParams.get('token');
  return { url, appLink: `auth/email-link?token=${token}`, code: /^\d{6}$/m.exec(text)?.[0] ?? '' };
}

/** On the English sign-in screen, asks for the mail and returns its content. */
export async function requestSignInMail(page: Page, backend: Backend, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a link' }).click();
  await page.getByText('Check your inbox').waitFor();
  return readSignInMail(backend, email);
}

/** On the English sign-in screen, signs in with the mailed code and waits until it closes. */
export async function signInWithEmailCode(page: Page, backend: Backend, email: string) {
  const { code } = await requestSignInMail(page, backend, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByText('Check your inbox').waitFor({ state: 'detached' });
  await page.getByText('Signing you in…').waitFor({ state: 'detached' });
}
