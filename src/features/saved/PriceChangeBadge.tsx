import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useFormat } from '@/i18n/useFormat';

/** Green with the amount when the price is below the saved one, and grey otherwise. */
export function PriceChangeBadge({
  changeCents,
  currency,
}: {
  changeCents: number;
  currency: string;
}) {
  const { t } = useTranslation('saved');
  const { formatMoney } = useFormat();
  if (changeCents === 0) return <Badge label={t('noChange')} />;

  const isLower = changeCents < 0;
  const amount = formatMoney(Math.abs(changeCents), currency);
  return (
    // A flattened view would lose its label, and the row would be read without the direction.
    <View
      collapsable={false}
      role="img"
      aria-label={t(isLower ? 'lowerBy' : 'higherBy', { amount })}
    >
      <Badge
        label={amount}
        tone={isLower ? 'success' : 'neutral'}
        icon={isLower ? 'arrow-down' : 'arrow-up'}
      />
    </View>
  );
}
