import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { failureIcons } from '@/components/ErrorState';
import { formatSize, formatSizeKey, formatSizePreference } from '@/features/sizes/formatSize';
import { useSizePreference } from '@/features/sizes/useSizePreference';
import { useFormat } from '@/i18n/useFormat';
import { getFailureKind } from '@/services/api/ApiError';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { findPreferredSize } from './listings';
import type { Selection, SizeChoice } from './selection';
import type { ProductQuery } from './useProduct';

/** Says why, and since when, the prices are old, and names their country if it has changed since. */
export function StaleProductBanner({ query }: { query: ProductQuery }) {
  const { t } = useTranslation(['product', 'common']);
  const { formatCountry, formatTimestamp } = useFormat();
  const country = usePreferencesStore((preferences) => preferences.country);
  if (!query.error || !query.data) return null;

  const kind = getFailureKind(query.error);
  const message = t(`common:failure.${kind}.staleData`, {
    time: formatTimestamp(query.dataUpdatedAt),
  });
  return (
    <Banner
      tone="warning"
      icon={failureIcons[kind]}
      message={
        query.data.country === country
          ? message
          : t('otherCountry', { message, country: formatCountry(query.data.country) })
      }
      action={{ label: t('common:retry'), onPress: query.refetch }}
    />
  );
}

const preventWrapping = (text: string) => text.replaceAll(' ', '\u00a0');

interface SizeNoticeProps {
  selection: Selection;
  choice: SizeChoice;
  isScanned: boolean;
  onSizeChange: (choice: SizeChoice) => void;
}

/** Explains a size that the user did not pick: the scanned one, or any size in place of theirs. */
export function SizeNotice({ selection, choice, isScanned, onSizeChange }: SizeNoticeProps) {
  const { t } = useTranslation('product');
  const { product, sizeKey, sizeLabel, system } = selection;
  const ownSizeLabel = formatSizePreference(useSizePreference(), product.category);
  if (choice === undefined && sizeKey === null && ownSizeLabel !== null) {
    return (
      <Banner
        icon="information-circle-outline"
        message={t('unappliedSize', { size: preventWrapping(ownSizeLabel) })}
      />
    );
  }
  if (!choice) return null;
  if (sizeKey === null) {
    return (
      <Banner
        icon="information-circle-outline"
        message={t('missingSize', { size: formatSizeKey(choice) })}
      />
    );
  }
  if (!isScanned) return null;

  const isOwnSize = product.preferredSizeKeys?.includes(sizeKey);
  const ownSize = isOwnSize ? undefined : findPreferredSize(product);
  return (
    <Banner
      tone="accent"
      icon="barcode-outline"
      message={t(isOwnSize ? 'scanned.ownSize' : 'scanned.size', {
        size: preventWrapping(sizeLabel ?? ''),
      })}
      action={
        ownSize && {
          label: t('scanned.showOwnSize', {
            size: preventWrapping(formatSize(ownSize, system, product.sizes)),
          }),
          onPress: () => onSizeChange(undefined),
        }
      }
    />
  );
}
