export async function findRecentByBarcode(
  _code: string,
): Promise<{ productId: string; sizeKey: string } | null> {
  return null;
}
