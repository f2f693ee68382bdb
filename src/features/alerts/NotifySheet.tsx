import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import type { Alert } from './alertSchemas';
import { useDeclineEmail } from './emailChoice';
import { EmailOfferContent } from './EmailOfferContent';
import { NotifyForm } from './NotifyForm';
import { ProductThumbnail } from './ProductThumbnail';
import { useAlertActions } from './useAlertActions';
import { type NotifySheetProps, useNotifyForm } from './useNotifyForm';

function EditActions({ alert, onClose }: { alert: Alert; onClose: () => void }) {
  const { t } = useTranslation('alerts');
  const openProduct = useOpenProduct();
  const { deleteAlert } = useAlertActions();
  return (
    <View style={styles.editActions}>
      <Button
        variant="secondary"
        size="small"
        label={t('sheet.viewProduct')}
        style={styles.editAction}
        onPress={() => {
          onClose();
          openProduct(alert.product, alert.size);
        }}
      />
      <Button
        variant="danger"
        size="small"
        label={t('sheet.delete')}
        style={styles.editAction}
        onPress={() => {
          onClose();
          void deleteAlert(alert);
        }}
      />
    </View>
  );
}

export function NotifySheet(props: NotifySheetProps) {
  const { product, alert, isOpen, onClose } = props;
  const { t } = useTranslation('alerts');
  const { formatOfferPrice } = useFormat();
  const declineEmail = useDeclineEmail();
  const form = useNotifyForm(props);
  const { emailOffer } = form;

  const bestOffer = form.options.data?.bestOffer;
  const name = getProductName(product);
  const priceText =
    bestOffer && t('sheet.now', { price: formatOfferPrice(bestOffer), shop: bestOffer.shop.name });
  const formTitle = alert ? t('sheet.editTitle') : t('sheet.title');

  const handleClose = () => {
    onClose();
    if (emailOffer) declineEmail(emailOffer.alert);
  };

  return (
    <Sheet
      title={emailOffer ? t('offer.title') : formTitle}
      subtitle={priceText && !alert && !emailOffer ? priceText : name}
      isOpen={isOpen}
      onClose={handleClose}
      leading={<ProductThumbnail product={product} />}
      testID="notify-sheet"
    >
      {emailOffer ? (
        <EmailOfferContent offer={emailOffer} onDone={onClose} onDecline={handleClose} />
      ) : (
        <NotifyForm product={product} form={form}>
          {alert && <EditActions alert={alert} onClose={onClose} />}
        </NotifyForm>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  editActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  editAction: { flexGrow: 1 },
});
