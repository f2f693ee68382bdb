import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useServices } from '@/services/ServicesContext';

import { useRemoveSavedItem, useSavedItems, useSaveProduct } from './useSavedItems';

interface SaveButtonProps {
  productId: string;
  /** The size in which the saved price is compared. Null: any size. */
  sizeKey: string | null;
}

export function SaveButton({ productId, sizeKey }: SaveButtonProps) {
  const { t } = useTranslation('saved');
  const { haptics } = useServices();
  const { data } = useSavedItems({ refetchOnMount: false });
  const { saveProduct, isSaving } = useSaveProduct();
  const removeItem = useRemoveSavedItem();
  const savedItem = data?.items.find((item) => item.product.id === productId);
  const isSaved = savedItem !== undefined || isSaving;

  const toggleSaved = () => {
    if (isSaving) return;
    haptics.playSelection();
    if (savedItem) removeItem(savedItem);
    else saveProduct({ productId, sizeKey });
  };

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      iconColor={isSaved ? 'accent' : 'text'}
      label={t(isSaved ? 'unsave' : 'save')}
      onPress={toggleSaved}
    />
  );
}
