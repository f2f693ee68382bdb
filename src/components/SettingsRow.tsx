import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SettingsRowProps {
  title: string;
  icon?: IconName;
  description?: string;
  /** The current setting, shown at the right. */
  value?: string;
  /** A control such as a `Toggle`. It replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function SettingsRow({
  title,
  icon,
  description,
  value,
  trailing,
  onPress,
  isDestructive,
  isDisabled,
  testID,
}: SettingsRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'} style={styles.text}>
            {title}
          </Text>
          {value && (
            <Text color="textSecondary" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />)}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      pressedScale={0.99}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      testID={testID}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
