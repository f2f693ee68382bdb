import { useSavedItems } from './useSavedItems';

/** Keeps the saved list loaded, for offline use and so that a product page need not request it. */
export function SavedEffects() {
  useSavedItems();
  return null;
}
