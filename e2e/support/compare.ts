import type { Backend } from './Backend';

export async function buildCompareLink(
  backend: Backend,
  styleCode: string,
  otherStyleCode: string,
) {
  const productId = await backend.findProductId(styleCode);
  const otherProductId = await backend.findProductId(otherStyleCode);
  return `compare?productId=${productId}&otherProductId=${otherProductId}`;
}
