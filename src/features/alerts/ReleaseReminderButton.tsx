import type { Schemas } from '@/services/api/types';

export function ReleaseReminderButton(_props: { product: Schemas['ProductSummary'] }) {
  return null;
}
