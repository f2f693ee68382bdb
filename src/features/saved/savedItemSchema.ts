import { z } from 'zod/v3';

import { productSummarySchema } from '@/features/recent/productSnapshot';
import { sizeLabelsSchema } from '@/features/sizes/sizeLabelsSchema';

const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** The fields of the server's `SavedProduct` that the app reads. */
const savedItemSchema = z.object({
  product: productSummarySchema,
  size: sizeLabelsSchema.nullable(),
  savedAt: z.string(),
  savedShopPrice: z.object({ cents: z.number(), currency: currencySchema }).nullable(),
  savedPriceCents: z.number().nullable(),
  currency: currencySchema,
  bestOffer: z
    .object({ priceCents: z.number(), currency: currencySchema, shopCurrency: currencySchema })
    .nullable(),
  priceChangeCents: z.number().nullable(),
});

export const savedListSchema = z.object({ items: z.array(savedItemSchema), limit: z.number() });

export type SavedItem = z.infer<typeof savedItemSchema>;
export type SavedList = z.infer<typeof savedListSchema>;
