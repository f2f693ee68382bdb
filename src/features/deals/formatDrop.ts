import type { TFunction } from 'i18next';

/** "−25%", or "<1%" for a fall that would otherwise read as none. */
export function formatDrop(t: TFunction<'deals'>, dropPct: number): string {
  return dropPct < 1 ? t('smallDrop') : t('drop', { percentage: Math.round(dropPct) });
}
