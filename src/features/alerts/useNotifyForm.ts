import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Schemas } from '@/services/api/types';

import type { Alert, AlertType, Threshold } from './alertSchemas';
import { showEmailOffer } from './EmailOfferSheet';
import { useAlertActions } from './useAlertActions';
import { useAlertOptions, useProductAlerts } from './useAlerts';
import { useConfirmDelivery } from './useConfirmDelivery';
import { useIsReleaseUpcoming } from './useIsReleaseUpcoming';

/** A null type or threshold is one that the user has not picked, and follows the size. */
interface FormValues {
  size: string | null;
  type: AlertType | null;
  threshold: Threshold | null;
}

export interface NotifySheetProps {
  product: Schemas['ProductSummary'];
  sizeKey: string | null;
  isOpen: boolean;
  onClose: () => void;
  /** The alert to edit. */
  alert?: Alert;
}

/** The sheet's values, which start again at each opening, and their submission. */
export function useNotifyForm({ product, sizeKey, isOpen, onClose, alert }: NotifySheetProps) {
  const initialValues: FormValues = {
    size: sizeKey,
    type: alert?.type ?? null,
    threshold: alert?.threshold ?? null,
  };
  const { control, handleSubmit, reset, setValue } = useForm({ defaultValues: initialValues });
  const [size, pickedType, pickedThreshold] = useWatch({
    control,
    name: ['size', 'type', 'threshold'],
  });
  const options = useAlertOptions(product.id, size, isOpen);
  const productAlerts = useProductAlerts(product.id);
  const isReleaseUpcoming = useIsReleaseUpcoming(product.releaseDate);
  const { saveAlert } = useAlertActions();
  const confirmDelivery = useConfirmDelivery();

  const isSoldOut = options.data?.bestOffer === null;
  const isEditingPriceAlert = alert?.type === 'price_drop' && alert.size === size;
  const types: AlertType[] = [
    ...(!isSoldOut || isEditingPriceAlert ? (['price_drop'] as const) : []),
    'restock',
    ...(isReleaseUpcoming ? (['release'] as const) : []),
  ];
  const defaultType = isSoldOut ? (isReleaseUpcoming ? 'release' : 'restock') : 'price_drop';
  const type = pickedType && types.includes(pickedType) ? pickedType : defaultType;
  const existingAlert = productAlerts.find((item) => item.size === size && item.type === type);
  const threshold = pickedThreshold ?? existingAlert?.threshold ?? 'any';

  const submission = useMutation({
    mutationFn: async () => {
      const input = {
        productId: product.id,
        size,
        type,
        threshold: type === 'price_drop' ? threshold : null,
      };
      return confirmDelivery(await saveAlert(input, alert?.id));
    },
    onSuccess: (emailOffer) => {
      if (isOpen && !emailOffer) onClose();
      // The user closed the sheet while the request was in flight.
      if (!isOpen && emailOffer) showEmailOffer(emailOffer);
    },
  });
  const submit = handleSubmit(() => submission.mutate());

  const restart = useEffectEvent(() => {
    reset(initialValues);
    submission.reset();
  });
  useEffect(() => {
    if (isOpen) restart();
  }, [isOpen]);

  return {
    size,
    type,
    types,
    threshold,
    options,
    isSoldOut,
    isUpdate: Boolean(alert ?? existingAlert),
    setValue,
    submit,
    isSubmitting: submission.isPending,
    error: submission.error,
    emailOffer: submission.data,
  };
}

export type NotifyFormState = ReturnType<typeof useNotifyForm>;
