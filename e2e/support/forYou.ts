import type { Schemas } from '@/services/api/types';

import { DEFAULT_PREFERENCES, type PreviewApp } from './PreviewApp';

export async function listCards(app: PreviewApp) {
  return (await app.callApi<Schemas['DailyStack']>('GET', '/recommendations')).items;
}

/** Answers all but the last card through the API, before the app opens. */
export async function answerAllButLast(app: PreviewApp, likeCount: number): Promise<void> {
  const { onboardingStatus: _status, ...preferences } = DEFAULT_PREFERENCES;
  await app.callApi('PATCH', '/preferences', preferences);
  for (const [index, card] of (await listCards(app)).slice(0, -1).entries()) {
    const reaction = index < likeCount ? 'like' : 'pass';
    await app.callApi('PUT', `/recommendations/${card.id}/reaction`, { reaction });
  }
}

/** Drags the top card sideways by `distance` points, and does not release it. */
export async function dragTopCard({ page }: PreviewApp, distance: number): Promise<void> {
  await page.getByTestId('top-card').hover({ position: { x: 140, y: 100 } });
  const box = await page.getByTestId('top-card').boundingBox();
  await page.mouse.down();
  await page.mouse.move((box?.x ?? 0) + 140 + distance, (box?.y ?? 0) + 100, { steps: 8 });
}
