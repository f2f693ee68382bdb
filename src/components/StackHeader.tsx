import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dimensions, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  trailing?: ReactNode;
  /** Default: go back in the stack. */
  onBack?: () => void;
}

/** The header of a pushed screen: Back, a centred title and optional actions. */
export function StackHeader({ title, trailing, onBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? navigation.goBack} />
      <View style={styles.title}>
        {title && (
          <Text
            variant="subtitle"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  actions: { minWidth: dimensions.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
