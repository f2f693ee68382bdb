import type { Preferences } from '@/stores/preferencesStore';

export const MIN_BRAND_COUNT = 3;

export type ForYouChoices = Pick<Preferences, 'category' | 'interest' | 'brands'>;

export function hasForYouChoices({
  category,
  brands,
}: Pick<ForYouChoices, 'category' | 'brands'>): boolean {
  return category !== null && brands.length >= MIN_BRAND_COUNT;
}
