import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import type { TabParamList } from './routes';

const CENTRE_OVERHANG = 16;
/** The width that five labels need at the default text size. */
const MIN_BAR_WIDTH = 320;

const tabIcons = {
  Home: 'pricetag',
  Search: 'search',
  ForYou: 'sparkles',
  Saved: 'bookmark',
  Account: 'person',
} as const;

function TabIcon({ name, isFocused }: { name: keyof TabParamList; isFocused: boolean }) {
  const styles = useStyles();
  const icon = tabIcons[name];
  if (name === 'ForYou') {
    return (
      <View style={[styles.centreCircle, isFocused && styles.focusedCentreCircle]}>
        <Icon name={icon} size={24} color={isFocused ? 'onAccent' : 'onInverse'} />
      </View>
    );
  }
  return (
    <View style={[styles.pill, isFocused && styles.focusedPill]}>
      <Icon
        name={isFocused ? icon : `${icon}-outline`}
        size={22}
        color={isFocused ? 'accent' : 'textSecondary'}
      />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxLabelScale = Math.max(useWindowDimensions().width / MIN_BAR_WIDTH, 1);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View style={styles.surface} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isFocused = index === state.index;
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(name);
        };
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`tabs.${name}`)}
            onPress={selectTab}
            style={styles.tab}
          >
            <TabIcon name={name} isFocused={isFocused} />
            {/* Labels grow only as far as they fit. iOS also enlarges one on a long press. */}
            <Text
              variant="tab"
              color={isFocused ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxLabelScale}
            >
              {t(`tabs.${name}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The bar's bounds include the raised circle, because Android ignores touches outside a parent.
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -CENTRE_OVERHANG,
    pointerEvents: 'box-none',
  },
  surface: {
    position: 'absolute',
    top: CENTRE_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, pointerEvents: 'auto' },
  pill: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  focusedPill: { backgroundColor: colors.accentSubtle },
  centreCircle: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
  focusedCentreCircle: { backgroundColor: colors.accent },
}));
