import { ProductImage } from '@/components/ProductImage';
import type { Schemas } from '@/services/api/types';

const IMAGE_SIZE = { width: 60, height: 48 };

export function ProductThumbnail({ product }: { product: Schemas['ProductSummary'] }) {
  return <ProductImage url={product.imageUrl} category={product.category} style={IMAGE_SIZE} />;
}
