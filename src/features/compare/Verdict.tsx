import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormat } from '@/i18n/useFormat';
import { getProductName } from '@/utils/getProductName';

import { compareMetric, type Comparison } from './comparison';

/** Names the cheaper product. Renders nothing unless both have a price in the compared size. */
export function Verdict({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation('compare');
  const { formatMoney } = useFormat();
  const { columns, scope } = comparison;
  const result = compareMetric(comparison, scope === 'inSize' ? 'sizePrice' : 'bestPrice');
  if (!result) return null;

  const product = result.betterIndex === null ? undefined : columns[result.betterIndex]?.product;
  if (!product) return <Banner icon="reorder-two-outline" message={t('verdict.equal')} />;

  const isApproximate = columns.some(
    (column) => column?.scoped.bestListing?.shopCurrency !== product.currency,
  );
  const amount = formatMoney(result.difference, product.currency, { isApproximate });
  return (
    <Banner
      tone="success"
      icon="pricetag-outline"
      message={t(`verdict.${scope}`, { name: getProductName(product), amount })}
    />
  );
}
