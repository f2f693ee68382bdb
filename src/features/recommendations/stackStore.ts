import { z } from 'zod/v3';

import { sizeLabelsSchema } from '@/features/sizes/sizeLabelsSchema';
import { createPersistedStore } from '@/stores/createPersistedStore';

const reactionSchema = z.enum(['none', 'like', 'pass', 'opened']);

const offerSchema = z.object({
  offerId: z.string(),
  shop: z.object({ slug: z.string(), name: z.string() }),
  size: sizeLabelsSchema,
  status: z.enum(['in_stock', 'low', 'sold_out']),
  isPreorder: z.boolean(),
  priceCents: z.number(),
  currency: z.string(),
  shopPriceCents: z.number(),
  shopCurrency: z.string(),
  deliveryCents: z.number().nullable(),
  shopCount: z.number(),
  affiliateUrl: z.string(),
});

const cardSchema = z.object({
  id: z.string(),
  reaction: reactionSchema,
  reason: z.enum([
    'price_drop',
    'cheaper_than_last_seen',
    'release',
    'restock',
    'liked_brand',
    'followed_brand',
  ]),
  priceDrop: z
    .object({ oldPriceCents: z.number(), dropPct: z.number(), isToday: z.boolean() })
    .nullable(),
  product: z.object({
    id: z.string(),
    brand: z.string(),
    model: z.string(),
    colourway: z.string(),
    category: z.enum(['sneakers', 'clothing']),
    styleCode: z.string().nullable(),
    gender: z.enum(['men', 'women', 'kids']),
    sizeChartId: z.string(),
    releaseDate: z.string().nullable(),
    imageUrl: z.string().nullable(),
    isSizeApplied: z.boolean(),
    bestOffer: offerSchema.nullable(),
  }),
});

const stackSchema = z.object({
  /** The value of `useStackScope` that the stack was fetched for. */
  scope: z.string(),
  date: z.string(),
  fetchedAt: z.number(),
  cards: z.array(cardSchema),
});

export type Reaction = z.infer<typeof reactionSchema>;
export type FeedCard = z.infer<typeof cardSchema>;
export type Stack = z.infer<typeof stackSchema>;

/** The latest stack, with the phone's answers already applied, and the answers still to upload. */
export const useStackStore = createPersistedStore<{
  stack: Stack | null;
  pendingReactions: Record<string, Reaction>;
}>({
  name: 'dailyStack',
  version: 1,
  schema: z.object({ stack: stackSchema.nullable(), pendingReactions: z.record(reactionSchema) }),
  initialState: { stack: null, pendingReactions: {} },
});

function applyReactions(stack: Stack, reactions: Record<string, Reaction>): Stack {
  const cards = stack.cards.map((card) => {
    const reaction = reactions[card.id];
    return reaction ? { ...card, reaction } : card;
  });
  return { ...stack, cards };
}

export function saveStack(stack: Stack): void {
  useStackStore.setState(({ pendingReactions }) => ({
    stack: applyReactions(stack, pendingReactions),
  }));
}

/** `none` undoes an answer. */
export function setReaction(cardId: string, reaction: Reaction): void {
  useStackStore.setState(({ stack, pendingReactions }) => ({
    stack: stack && applyReactions(stack, { [cardId]: reaction }),
    pendingReactions: { ...pendingReactions, [cardId]: reaction },
  }));
}

/** Keeps the entry when the user has changed the answer since `reaction` was uploaded. */
export function removePendingReaction(cardId: string, reaction: Reaction): void {
  const { [cardId]: latestReaction, ...pendingReactions } =
    useStackStore.getState().pendingReactions;
  if (latestReaction === reaction) useStackStore.setState({ pendingReactions });
}

export function isAnswered(card: FeedCard): boolean {
  return card.reaction !== 'none';
}
