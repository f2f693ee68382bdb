import { describeVariants, expect, test } from '../support';
import { scrollBy } from '../support/content';

const ARTICLE_LINK = 'journal/how-to-tell-a-real-discount-from-a-crossed-out-number';

describeVariants(() => {
  test('journal and reader', async ({ app, page, t, capture }) => {
    await app.open('journal');
    const articleCard = page.getByRole('button', { name: /How to tell a real discount/ });
    await expect(articleCard).toBeVisible();
    await capture('journal');
    await scrollBy(page, 2000);
    await capture('journal-end');

    await articleCard.click();
    await expect(page.getByRole('heading', { name: 'Three checks' })).toBeAttached();
    await capture('article');
    await scrollBy(page, 600);
    await capture('article-list-and-figure');
    await scrollBy(page, 5000);
    await capture('article-end');

    await app.openLink('journal/withdrawn');
    await expect(page.getByText(t('journal:notFound.title'))).toBeVisible();
    await capture('article-not-found');
  });

  test('release calendar', async ({ app, page, capture }) => {
    await app.open('releases');
    await expect(page.getByTestId('release').first()).toBeVisible();
    await capture('releases');
    await scrollBy(page, 700);
    await capture('releases-sticky-header');
  });

  test('loading, error, offline and empty', async ({ app, backend, page, t, capture }) => {
    const screens = { journal: 'journal', article: ARTICLE_LINK, releases: 'releases' };
    const retryButton = page.getByRole('button', { name: t('retry') }).last();
    await app.open();

    for (const [name, link] of Object.entries(screens)) {
      const resume = await app.stallRequests(/^\/(articles|releases)/);
      await app.restart(link);
      await expect(page.getByRole('progressbar').last()).toBeVisible();
      await capture(`${name}-loading`);
      await resume();

      const recover = await app.failRequests(/^\/(articles|releases)/);
      await app.restart(link);
      await expect(retryButton).toBeVisible();
      await capture(`${name}-error`);
      await recover();

      await app.setOffline(true);
      await retryButton.click();
      await expect(page.getByRole('heading', { name: t('failure.offline.title') })).toBeVisible();
      await capture(`${name}-offline`);
      await app.setOffline(false);
    }

    await backend.setClock('2027-01-14T12:00:00+01:00');
    await app.restart('releases');
    await expect(page.getByText(t('releases:empty.title'))).toBeVisible();
    await capture('releases-empty');

    await backend.setClock('2026-01-14T12:00:00+01:00');
    await app.restart('journal');
    await expect(page.getByText(t('journal:empty.title'))).toBeVisible();
    await capture('journal-empty');
  });
});
