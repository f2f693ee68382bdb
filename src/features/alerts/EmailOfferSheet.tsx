import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Sheet } from '@/components/Sheet';
import { getProductName } from '@/utils/getProductName';

import type { Alert } from './alertSchemas';
import { useDeclineEmail } from './emailChoice';
import { EmailOfferContent } from './EmailOfferContent';
import { ProductThumbnail } from './ProductThumbnail';
import { type EmailOffer, useConfirmDelivery } from './useConfirmDelivery';

/** The offer outlives `isOpen`, so that the sheet keeps its content while it closes. */
const useOfferStore = create<{ offer: EmailOffer | null; isOpen: boolean }>(() => ({
  offer: null,
  isOpen: false,
}));

export function showEmailOffer(offer: EmailOffer): void {
  useOfferStore.setState({ offer, isOpen: true });
}

const closeSheet = () => useOfferStore.setState({ isOpen: false });

/** `useConfirmDelivery` for an alert that was set in one tap, outside the Notify me sheet. */
export function useConfirmOneTapAlert() {
  const confirmDelivery = useConfirmDelivery();
  return async (alert: Alert) => {
    const offer = await confirmDelivery(alert);
    if (offer) showEmailOffer(offer);
  };
}

export function EmailOfferSheet() {
  const { t } = useTranslation('alerts');
  const { offer, isOpen } = useOfferStore();
  const declineEmail = useDeclineEmail();
  useEffect(() => closeSheet, []);
  if (!offer) return null;

  const { product } = offer.alert;
  const handleDecline = () => {
    closeSheet();
    declineEmail(offer.alert);
  };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleDecline}
      title={t('offer.title')}
      subtitle={getProductName(product)}
      leading={<ProductThumbnail product={product} />}
    >
      <EmailOfferContent offer={offer} onDone={closeSheet} onDecline={handleDecline} />
    </Sheet>
  );
}
