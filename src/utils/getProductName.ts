/** The name shown under the brand, such as "Dunk Low White Black". */
export function getProductName(product: { model: string; colourway: string }): string {
  return `${product.model} ${product.colourway}`.trim();
}
