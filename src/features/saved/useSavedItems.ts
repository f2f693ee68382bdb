import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { useFailureToast } from '@/components/useFailureToast';
import { hasErrorCode } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { useOfflineQuery } from '@/services/api/useOfflineQuery';
import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useUserKey } from '@/stores/sessionStore';

import { type SavedItem, type SavedList, savedListSchema } from './savedItemSchema';

const REMOVE_MUTATION_KEY = ['removeSavedItem'];

function useSavedListKey() {
  const country = usePreferencesStore((preferences) => preferences.country);
  return { country, queryKey: ['savedItems', useUserKey(), country] };
}

/** The saved list, without the items whose removal is in flight. */
export function useSavedItems(options: { refetchOnMount?: boolean | 'always' } = {}) {
  const api = useApi();
  const { country, queryKey } = useSavedListKey();
  const query = useOfflineQuery<SavedList>({
    queryKey,
    queryFn: ({ signal }) => api.get('/saved-items', { query: { country }, signal }),
    storage: { name: 'savedItems', version: 1, schema: savedListSchema },
    ...options,
  });
  const removingIds = useMutationState({
    filters: { mutationKey: REMOVE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as SavedItem).product.id,
  });

  const list = query.data;
  return {
    ...query,
    data: list && {
      ...list,
      items: list.items.filter((item) => !removingIds.includes(item.product.id)),
    },
  };
}

/** Returns a function that puts one product's new state in the cached list, then refetches it. */
function useUpdateSavedList() {
  const queryClient = useQueryClient();
  const { queryKey } = useSavedListKey();
  return (productId: string, item: SavedItem | null) => {
    queryClient.setQueryData<SavedList>(queryKey, (list) => {
      if (!list) return undefined;
      const otherItems = list.items.filter((other) => other.product.id !== productId);
      const items = item ? [item, ...otherItems] : otherItems;
      return {
        ...list,
        items: items.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt)),
      };
    });
    void queryClient.invalidateQueries({ queryKey: ['savedItems'] });
  };
}

function useSaveFailureToast() {
  const { t } = useTranslation('saved');
  const { haptics } = useServices();
  const showFailureToast = useFailureToast();
  return (error: unknown, onRetry: () => void) => {
    haptics.playError();
    if (hasErrorCode(error, 'saved_items_full')) showToast({ message: t('full') });
    else showFailureToast(error, onRetry);
  };
}

export function useSaveProduct() {
  const { t } = useTranslation('saved');
  const api = useApi();
  const { country } = useSavedListKey();
  const updateSavedList = useUpdateSavedList();
  const showSaveFailure = useSaveFailureToast();

  const { mutate, isPending } = useMutation({
    mutationFn: (body: { productId: string; sizeKey: string | null }) =>
      api.post('/saved-items', { query: { country }, body }),
    onSuccess: (item) => {
      updateSavedList(item.productId, item);
      showToast({ message: t('added') });
    },
    onError: (error, body): void => showSaveFailure(error, () => mutate(body)),
  });
  return { saveProduct: mutate, isSaving: isPending };
}

/** Returns a function that removes an item and offers Undo. */
export function useRemoveSavedItem() {
  const { t } = useTranslation(['saved', 'common']);
  const api = useApi();
  const updateSavedList = useUpdateSavedList();
  const showSaveFailure = useSaveFailureToast();

  const { mutate: restoreItem } = useMutation({
    mutationFn: ({ product, size, savedShopPrice, savedAt }: SavedItem) =>
      api.put('/saved-items/{product_id}', {
        path: { product_id: product.id },
        body: { sizeKey: size?.key ?? null, savedShopPrice, savedAt },
      }),
    onSuccess: (_, item) => updateSavedList(item.product.id, item),
    onError: (error, item): void => showSaveFailure(error, () => restoreItem(item)),
  });

  const { mutate: removeItem } = useMutation({
    mutationKey: REMOVE_MUTATION_KEY,
    mutationFn: ({ product }: SavedItem) =>
      api.delete('/saved-items/{product_id}', { path: { product_id: product.id } }),
    onSuccess: (_, item) => {
      updateSavedList(item.product.id, null);
      showToast({
        message: t('removed'),
        action: { label: t('common:undo'), onPress: () => restoreItem(item) },
      });
    },
    onError: (error, item): void => showSaveFailure(error, () => removeItem(item)),
  });
  return removeItem;
}
