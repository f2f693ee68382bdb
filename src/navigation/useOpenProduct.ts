import { useNavigation } from '@react-navigation/native';

import type { ProductPreview, StackParamList } from './routes';

/** Returns a function that opens the page of `product`, painted at once from what is known. */
export function useOpenProduct() {
  const navigation = useNavigation();
  return (product: ProductPreview & { id: string }, sizeKey?: string | null) => {
    const { id, brand, model, colourway, imageUrl } = product;
    const params: StackParamList['Product'] = {
      productId: id,
      sizeKey: sizeKey ?? undefined,
      preview: { brand, model, colourway, imageUrl },
    };
    navigation.navigate('Product', params);
  };
}
