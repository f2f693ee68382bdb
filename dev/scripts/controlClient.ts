import type { OfferChange } from '../stand-in/shops/offers';

/** Sends a JSON request. Throws on an error status, with the response body in the message. */
export async function requestJson<Body>(
  method: string,
  url: string,
  body?: unknown,
  headers?: Record<string, string>,
): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} responded ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}

/** Applies `change` at the stand-in, then has the API ingest the feed of each affected shop. */
export async function changeOffer(standInUrl: string, apiUrl: string, change: OfferChange) {
  const { shopSlugs } = await requestJson<{ shopSlugs: string[] }>(
    'POST',
    `${standInUrl}/control/offers`,
    change,
  );
  for (const slug of shopSlugs) {
    await requestJson('POST', `${apiUrl}/dev/ingest/${slug}`);
  }
}

export async function findProductId(apiUrl: string, styleCode: string): Promise<string> {
  const { items } = await requestJson<{ items: { id: string; styleCode: string | null }[] }>(
    'GET',
    `${apiUrl}/products?${new URLSearchParams({ query: styleCode, country: 'ES' })}`,
  );
  const product = items.find((item) => item.styleCode === styleCode);
  if (!product) {
    throw new Error(`No product with styleCode=${styleCode}`);
  }
  return product.id;
}
