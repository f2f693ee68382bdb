import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

const MIN_TILE_WIDTH = 84;

const shortcuts = [
  { screen: 'Releases', icon: 'calendar-outline' },
  { screen: 'Journal', icon: 'newspaper-outline' },
  { screen: 'SizeCharts', icon: 'resize-outline' },
] as const;

export function ShortcutTiles() {
  const { t } = useTranslation('deals');
  const navigation = useNavigation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.tiles}>
      {shortcuts.map(({ screen, icon }) => (
        <Card
          key={screen}
          padding={spacing.xs}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} size={22} color="accent" />
          <Text variant="captionStrong" align="center">
            {t(`shortcuts.${screen}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
