import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { ErrorState } from '@/components/ErrorState';
import { Icon } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useProduct } from '@/features/product/useProduct';
import { formatSizeKey } from '@/features/sizes/formatSize';
import { ProductSizePicker } from '@/features/sizes/ProductSizePicker';
import type { Schemas } from '@/services/api/types';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

import { AlertTypeOptions, OptionsSkeleton } from './AlertTypeOptions';
import { useQuietHoursText } from './quietHours';
import { useAlertErrorMessage } from './useAlertActions';
import type { NotifyFormState } from './useNotifyForm';
import { useSizeName } from './useSizeName';

interface NotifyFormProps {
  product: Schemas['ProductSummary'];
  form: NotifyFormState;
}

function QuietHoursNote() {
  const text = useQuietHoursText();
  return (
    <View style={styles.note}>
      <Icon name="moon-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

function AlertFields({ product, form }: NotifyFormProps) {
  const { t } = useTranslation('alerts');
  const getErrorMessage = useAlertErrorMessage();
  const hasQuietHours = usePreferencesStore((preferences) => preferences.quietHours);
  const { options, type, types } = form;
  if (options.error)
    return <ErrorState isCompact error={options.error} onRetry={options.refetch} />;

  const submitLabel = type === 'release' ? t('sheet.setReminder') : t('sheet.setAlert');
  return (
    <>
      {types.length > 1 && (
        <SegmentedControl
          label={t('sheet.type')}
          options={types.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={(value) => form.setValue('type', value)}
        />
      )}
      {options.data ? (
        <AlertTypeOptions product={product} form={form} options={options.data} />
      ) : (
        <OptionsSkeleton />
      )}
      {hasQuietHours && type !== 'release' && (
        <>
          <Divider />
          <QuietHoursNote />
        </>
      )}
      {form.error && (
        <Banner tone="error" icon="alert-circle-outline" message={getErrorMessage(form.error)} />
      )}
      <Button
        label={form.isUpdate ? t('sheet.update') : submitLabel}
        isDisabled={!options.data}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

/** `children` follow the submit button. */
export function NotifyForm({ product, form, children }: PropsWithChildren<NotifyFormProps>) {
  const { t } = useTranslation(['alerts', 'sizes']);
  const system = usePreferencesStore((preferences) => preferences.sizeSystem);
  const getSizeName = useSizeName();
  const detailQuery = useProduct(product.id);
  const [isPickingSize, setIsPickingSize] = useState(false);

  const sizes = detailQuery.data?.sizes;
  const size = sizes?.find(({ key }) => key === form.size) ?? null;
  const sizeName = form.size && !size ? formatSizeKey(form.size) : getSizeName(size, sizes);

  return (
    <>
      <View style={styles.sizeRow}>
        <Text variant="subtitle" style={styles.fill}>
          {t('sizes:size')}
        </Text>
        <Chip
          label={sizeName}
          trailingIcon={isPickingSize ? 'chevron-up' : 'chevron-down'}
          accessibilityLabel={t('sheet.changeSize', { size: sizeName })}
          onPress={() => setIsPickingSize(!isPickingSize)}
        />
      </View>
      {isPickingSize ? (
        <QueryState query={detailQuery} skeleton={<OptionsSkeleton />} isCompact>
          {(detail) => (
            <ProductSizePicker
              product={detail}
              system={system}
              layout="grid"
              value={form.size}
              onChange={(key) => {
                form.setValue('size', key);
                setIsPickingSize(false);
              }}
            />
          )}
        </QueryState>
      ) : (
        <>
          <AlertFields product={product} form={form} />
          {children}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sizeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
