import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ReleaseReminderButton } from '@/features/alerts/ReleaseReminderButton';
import { useFormat } from '@/i18n/useFormat';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';
import { createZonedMoment } from '@/utils/moment';

/** The date and the reminder of a product that is not released yet. */
export function ReleaseNotice({ product }: { product: Schemas['ProductSummary'] }) {
  const { t } = useTranslation('product');
  const { formatDate } = useFormat();
  const { clock } = useServices();
  const { releaseDate } = product;
  if (!releaseDate || !createZonedMoment(releaseDate, clock.getTimeZone()).isAfter(clock.now()))
    return null;

  return (
    <Card padding={spacing.md} style={styles.card}>
      <IconTile icon="calendar-outline" />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t('releaseDate')}
        </Text>
        <Text variant="bodyStrong">{formatDate(releaseDate, 'weekday')}</Text>
      </View>
      <ReleaseReminderButton product={product} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1 },
});
