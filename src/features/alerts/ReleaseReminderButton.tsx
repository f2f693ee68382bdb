import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { Schemas } from '@/services/api/types';
import { getProductName } from '@/utils/getProductName';

import { useConfirmOneTapAlert } from './EmailOfferSheet';
import { useAlertActions } from './useAlertActions';
import { useProductAlerts } from './useAlerts';
import { useIsReleaseUpcoming } from './useIsReleaseUpcoming';

interface ReleaseReminderButtonProps {
  product: Schemas['ProductSummary'];
}

function ReminderToggle({ product }: ReleaseReminderButtonProps) {
  const { t } = useTranslation('alerts');
  const { saveAlert, deleteAlert, showFailure } = useAlertActions();
  const confirmAlert = useConfirmOneTapAlert();
  const reminder = useProductAlerts(product.id).find(
    ({ type, state }) => type === 'release' && state !== 'paused',
  );
  const toggle = useMutation({
    mutationFn: async () => {
      if (reminder) await deleteAlert(reminder);
      else await confirmAlert(await saveAlert({ productId: product.id, type: 'release' }));
    },
    onError: (error): void => showFailure(error, () => toggle.mutate()),
  });

  return (
    <IconButton
      variant={reminder ? 'accent' : 'filled'}
      icon={reminder ? 'notifications' : 'notifications-outline'}
      label={t(reminder ? 'reminder.remove' : 'reminder.set', { name: getProductName(product) })}
      isDisabled={toggle.isPending}
      onPress={toggle.mutate}
    />
  );
}

/** Sets or removes the reminder in one tap. Renders nothing once the release has come. */
export function ReleaseReminderButton({ product }: ReleaseReminderButtonProps) {
  const isUpcoming = useIsReleaseUpcoming(product.releaseDate);
  // The key keeps a pending request out of a recycled list row.
  return isUpcoming ? <ReminderToggle key={product.id} product={product} /> : null;
}
