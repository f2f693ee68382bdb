import { expect, type PreviewApp, test } from './support';
import { answerAllButLast, dragTopCard, listCards } from './support/forYou';

async function listReactions(app: PreviewApp) {
  return (await listCards(app)).slice(0, 3).map(({ reaction }) => reaction);
}

test('swipes answer cards, and Undo brings the last one back', async ({ app, page }) => {
  await app.open('for-you');

  for (const [distance, nextPosition] of [
    [160, 2],
    [-130, 3],
  ] as const) {
    await dragTopCard(app, distance);
    await page.mouse.up();
    await expect(page.getByText(`${nextPosition} of 20`)).toBeVisible();
  }
  await expect.poll(() => listReactions(app)).toEqual(['like', 'pass', 'none']);

  await page.getByRole('button', { name: 'Undo last answer' }).click();
  await expect.poll(() => listReactions(app)).toEqual(['like', 'none', 'none']);
  await expect(page.getByTestId('top-card')).toBeInViewport({ ratio: 1 });
});

test('a tap on a card opens its product', async ({ app, page }) => {
  await app.open('for-you');

  await page.getByTestId('top-card').click();

  const [card] = await listCards(app);
  await expect(page.getByRole('heading', { name: card?.product.model })).toBeVisible();
});

test('an offline answer survives a restart and uploads later', async ({ app, page }) => {
  await app.open('for-you');
  await expect(page.getByTestId('top-card')).toBeVisible();
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Like', exact: true }).click();

  await app.restart('for-you');
  await expect(page.getByText('2 of 20')).toBeVisible();
  await app.setOffline(false);

  await expect.poll(() => listReactions(app)).toEqual(['like', 'none', 'none']);
});

test("a finished stack lists today's likes, each leading to its product", async ({ app, page }) => {
  await answerAllButLast(app, 0);
  await app.open('for-you');
  await page.getByRole('button', { name: 'Like', exact: true }).click();
  await expect(page.getByText('Come back tomorrow.')).toBeVisible();

  await page.getByTestId('product-tile').click();

  const likedCard = (await listCards(app)).at(-1);
  await expect(page.getByRole('heading', { name: likedCard?.product.model })).toBeVisible();
});
