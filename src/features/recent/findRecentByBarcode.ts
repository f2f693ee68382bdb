import { listRecentProducts } from './recentStorage';

const STORED_BARCODE_LENGTH = 14;

/** Looks up a UPC-A or EAN-13 among the recent products, without any request. */
export async function findRecentByBarcode(
  code: string,
): Promise<{ productId: string; sizeKey: string } | null> {
  const paddedCode = code.padStart(STORED_BARCODE_LENGTH, '0');
  for (const product of await listRecentProducts()) {
    const barcode = product.barcodes.find((candidate) => candidate.code === paddedCode);
    if (barcode) return { productId: product.id, sizeKey: barcode.sizeKey };
  }
  return null;
}
