import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { heroGradient, palettes } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

const ROW_ICONS = ['bookmark', 'notifications', 'bookmark'] as const;

function PhoneDrawing({ rotation }: { rotation: string }) {
  return (
    <View style={[styles.phone, { transform: [{ rotate: rotation }] }]}>
      <View style={styles.notch} />
      {ROW_ICONS.map((icon, index) => (
        <View key={index} style={styles.row}>
          <Icon name={icon} size={11} color="accent" />
          <View style={styles.name} />
          <View style={styles.price} />
        </View>
      ))}
    </View>
  );
}

/** Two phones that show the same list, joined by `icon`. It looks the same in every theme. */
export function SyncPicture({ icon }: { icon: IconName }) {
  return (
    <ThemeProvider name="light">
      <LinearGradient
        aria-hidden
        colors={heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.picture}
      >
        <PhoneDrawing rotation="-6deg" />
        <View style={styles.badge}>
          <Icon name={icon} size={22} color="accent" />
        </View>
        <PhoneDrawing rotation="6deg" />
      </LinearGradient>
    </ThemeProvider>
  );
}

const { light } = palettes;

const styles = StyleSheet.create({
  picture: {
    height: 116,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.gutter,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  phone: {
    width: 92,
    height: 140,
    gap: spacing.xs,
    padding: 7,
    borderRadius: radius.button,
    backgroundColor: light.input,
  },
  notch: {
    alignSelf: 'center',
    width: 26,
    height: 6,
    marginBottom: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: light.text,
  },
  row: {
    height: 21,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 5,
    borderRadius: 7,
    backgroundColor: light.card,
  },
  name: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: light.border },
  price: { width: 14, height: 4, borderRadius: radius.pill, backgroundColor: light.success },
  badge: {
    width: 44,
    height: 44,
    marginTop: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: light.accentSubtle,
  },
});
