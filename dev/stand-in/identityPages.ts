import { escapeMarkup, renderPage } from './markup';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };
const DEFAULT_TEST_LOGIN = 'alex@example.com';

export function renderConsentPage(provider: keyof typeof PROVIDER_NAMES): string {
  return renderPage(
    `${PROVIDER_NAMES[provider]} stand-in`,
    `<style>input, button { font: inherit; padding: 10px 16px; }</style>
<p>Any address signs in, and counts as verified.</p>
<form method="post">
  <p><label>E-mail <input name="email" type="email" value="${DEFAULT_TEST_LOGIN}"></label></p>
  <button name="action" value="continue">Continue</button>
  <button name="action" value="cancel" formnovalidate>Cancel</button>
</form>`,
  );
}

/** Apple's `response_mode=form_post`: the browser posts `fields` to `url`. */
export function renderFormPostPage(url: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeMarkup(value)}">`,
  );
  return renderPage(
    'Signing in',
    `<form method="post" action="${escapeMarkup(url)}">${inputs.join('')}</form>
<script>document.forms[0].submit();</script>`,
  );
}

/** Posts its own URL to the preview that opened it, which then closes it. */
export function renderReturnPage(): string {
  return renderPage(
    'Returning to Lowtop',
    `<script>opener.postMessage(location.href, '*');</script>`,
  );
}
