import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

/** The padding that keeps the end of a list clear of the raised centre tab or the home indicator. */
export function useBottomPadding(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTab ? spacing.xxl + spacing.sm : insets.bottom + spacing.xl;
}
