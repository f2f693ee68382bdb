import type { Backend } from './Backend';
import type { PreviewApp } from './PreviewApp';

/** Saves the products of `styleCodes` as the phone's user, through the API. */
export async function saveProducts(
  app: PreviewApp,
  backend: Backend,
  styleCodes: string[],
  sizeKey: string | null = null,
): Promise<void> {
  for (const styleCode of styleCodes) {
    const productId = await backend.findProductId(styleCode);
    await app.callApi('POST', '/saved-items', { productId, sizeKey });
  }
}
