import type { Schemas } from '@/services/api/types';

export function NotifySheet(_props: {
  product: Schemas['ProductDetail'];
  sizeKey: string | null;
  isOpen: boolean;
  onClose: () => void;
}) {
  return null;
}
