import { findRecentByBarcode } from '@/features/recent/findRecentByBarcode';
import type { ProductPreview } from '@/navigation/routes';
import { hasErrorCode } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';

export type LookupResult =
  | { type: 'match'; productId: string; sizeKey: string; preview?: ProductPreview }
  | { type: 'invalid' }
  | { type: 'unknown'; code: string; title: string | null }
  | { type: 'failure'; code: string; error: unknown };

/** UPC-A has 12 digits and EAN-13 has 13. The server verifies the check digit. */
const BARCODE_PATTERN = /^\d{12,13}$/;

/** Recent products are searched first, so that their barcodes open at once and offline. */
export async function lookUpBarcode(api: ApiClient, code: string): Promise<LookupResult> {
  if (!BARCODE_PATTERN.test(code)) return { type: 'invalid' };
  const recentMatch = await findRecentByBarcode(code);
  if (recentMatch) return { type: 'match', ...recentMatch };

  try {
    const { productId, size, product } = await api.get('/barcodes/{code}', { path: { code } });
    return { type: 'match', productId, sizeKey: size, preview: product };
  } catch (error) {
    if (hasErrorCode(error, 'barcode_invalid')) return { type: 'invalid' };
    if (!hasErrorCode(error, 'barcode_not_found')) return { type: 'failure', code, error };
    const { title } = error.body;
    return { type: 'unknown', code, title: typeof title === 'string' ? title : null };
  }
}
