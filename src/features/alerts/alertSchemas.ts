import { z } from 'zod/v3';

import { productSummarySchema } from '@/features/recent/productSnapshot';
import { sizeLabelsSchema } from '@/features/sizes/sizeLabelsSchema';
import type { Schemas } from '@/services/api/types';

export type Alert = Schemas['AlertResponse'];
export type AlertInput = Schemas['AlertInput'];
export type AlertType = Schemas['AlertType'];
export type FiredAlert = Schemas['NotificationResponse'];
export type Threshold = Schemas['Threshold'];

const channelSchema = z.enum(['push', 'email']);

export const alertInputSchema = z.object({
  productId: z.string(),
  size: z.string().nullable(),
  type: z.enum(['price_drop', 'restock', 'release']),
  threshold: z.enum(['any', 'pct5', 'pct10', 'pct20', 'low90']).nullable(),
});

const listedItemSchema = alertInputSchema.extend({
  id: z.string(),
  product: productSummarySchema,
  sizeLabels: sizeLabelsSchema.nullable(),
  isConverted: z.boolean(),
});

export const alertListSchema = z.object({
  limit: z.number(),
  nextCursor: z.string().nullable(),
  items: z.array(
    listedItemSchema.extend({
      channel: channelSchema,
      state: z.enum(['active', 'triggered', 'paused']),
      baseline: z
        .object({ cents: z.number(), currency: z.string(), isRearmed: z.boolean() })
        .nullable(),
      maxPriceCents: z.number().nullable(),
      currency: z.string(),
      createdAt: z.string(),
      lastFiredAt: z.string().nullable(),
    }),
  ),
});

export const firedAlertListSchema = z.object({
  nextCursor: z.string().nullable(),
  items: z.array(
    listedItemSchema.omit({ threshold: true }).extend({
      alertId: z.string(),
      shopName: z.string().nullable(),
      priceCents: z.number().nullable(),
      oldPriceCents: z.number().nullable(),
      currency: z.string().nullable(),
      firedAt: z.string(),
      status: z.enum(['pending', 'waiting', 'sent', 'in_app']),
      sentChannel: channelSchema.nullable(),
      isHeld: z.boolean(),
    }),
  ),
});

/** The fields that create `alert` again. */
export function buildAlertInput({ productId, size, type, threshold }: Alert) {
  return { productId, size, type, threshold };
}
