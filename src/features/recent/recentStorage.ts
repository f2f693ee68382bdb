/**
 * Each recent product is two AsyncStorage entries: a small summary for lists and barcode lookup,
 * and its snapshot. There is no shared index, so a corrupt entry affects one product only.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { readStoredValue, removeStoredValue, writeStoredValue } from '@/stores/storedValue';
import { createSerialQueue } from '@/utils/createSerialQueue';

import {
  barcodesSchema,
  packSnapshot,
  type ProductSnapshot,
  productSummarySchema,
  snapshotSchema,
} from './productSnapshot';

export const MAX_RECENT_COUNT = 30;
/** Android gives AsyncStorage 6 MB in all, and the rest of the app needs some of it. */
export const MAX_TOTAL_LENGTH = 5_000_000;
/** Android cannot read an entry of about 2 MB. */
const MAX_SNAPSHOT_LENGTH = 1_000_000;
const TARGET_SNAPSHOT_LENGTH = 150_000;
/** How many of each size's cheapest shops keep their link in a snapshot over the target length. */
const LINKED_OFFER_COUNT = 6;

const VERSION = 1;
const SUMMARY_PREFIX = 'recent.summary.';
const SNAPSHOT_PREFIX = 'recent.snapshot.';

const summarySchema = productSummarySchema.extend({
  barcodes: barcodesSchema,
  /** Grows with each opening. Unlike a timestamp, it ignores changes to the phone's clock. */
  sequence: z.number(),
  storedLength: z.number(),
});

export type RecentProduct = z.infer<typeof summarySchema>;

// Each operation reads and writes several entries.
const enqueueOperation = createSerialQueue();

async function listStoredIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const ids = [SUMMARY_PREFIX, SNAPSHOT_PREFIX].flatMap((prefix) =>
    keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  );
  return [...new Set(ids)];
}

async function removeEntries(productIds: string[]): Promise<void> {
  const keys = productIds.flatMap((id) => [SUMMARY_PREFIX + id, SNAPSHOT_PREFIX + id]);
  await Promise.all(keys.map(removeStoredValue));
}

async function readSummaries(productIds: string[]): Promise<RecentProduct[]> {
  const summaries = await Promise.all(
    productIds.map((id) => readStoredValue(SUMMARY_PREFIX + id, VERSION, summarySchema)),
  );
  return summaries
    .filter((summary) => summary !== null)
    .sort((first, second) => second.sequence - first.sequence);
}

/** Most recently opened first. */
export function listRecentProducts(): Promise<RecentProduct[]> {
  return enqueueOperation(async () => readSummaries(await listStoredIds()));
}

/** Resolves with null, and drops the product from the list, when its snapshot is unusable. */
export function readSnapshot(productId: string): Promise<ProductSnapshot | null> {
  return enqueueOperation(async () => {
    const snapshot = await readStoredValue(SNAPSHOT_PREFIX + productId, VERSION, snapshotSchema);
    if (!snapshot) await removeEntries([productId]);
    return snapshot;
  });
}

function selectRetainedIds(summaries: RecentProduct[], reservedLength: number): string[] {
  let totalLength = reservedLength;
  return summaries
    .slice(0, MAX_RECENT_COUNT - 1)
    .filter(({ storedLength }) => (totalLength += storedLength) <= MAX_TOTAL_LENGTH)
    .map(({ id }) => id);
}

/** Stores `snapshot` as the most recent product, and evicts the least recently opened ones. */
export function saveSnapshot(snapshot: ProductSnapshot): Promise<void> {
  return enqueueOperation(async () => {
    const { product } = snapshot;
    let packedSnapshot = packSnapshot(snapshot);
    if (JSON.stringify(packedSnapshot).length > TARGET_SNAPSHOT_LENGTH) {
      packedSnapshot = packSnapshot(snapshot, LINKED_OFFER_COUNT);
    }
    const storedLength = JSON.stringify([packedSnapshot, product.barcodes]).length;
    if (storedLength > MAX_SNAPSHOT_LENGTH) return;

    const otherIds = (await listStoredIds()).filter((id) => id !== product.id);
    const others = await readSummaries(otherIds);
    const sequence = (others[0]?.sequence ?? 0) + 1;
    const summary = summarySchema.parse({ ...product, sequence, storedLength });
    // Eviction follows the writes, so that a full disk costs no other product.
    const isSaved =
      (await writeStoredValue(SNAPSHOT_PREFIX + product.id, VERSION, packedSnapshot)) &&
      (await writeStoredValue(SUMMARY_PREFIX + product.id, VERSION, summary));
    if (!isSaved) return;
    const retainedIds = selectRetainedIds(others, storedLength);
    await removeEntries(otherIds.filter((id) => !retainedIds.includes(id)));
  });
}

/** Makes a stored product the most recent one without rewriting its snapshot. */
export function markProductOpened(productId: string): Promise<void> {
  return enqueueOperation(async () => {
    const summaries = await readSummaries(await listStoredIds());
    const summary = summaries.find(({ id }) => id === productId);
    const sequence = (summaries[0]?.sequence ?? 0) + 1;
    if (summary)
      await writeStoredValue(SUMMARY_PREFIX + productId, VERSION, { ...summary, sequence });
  });
}

export function removeRecentProducts(productIds: string[]): Promise<void> {
  return enqueueOperation(() => removeEntries(productIds));
}

/** Removes every recent product, and resolves with their snapshots, least recently opened first. */
export function clearRecentProducts(): Promise<ProductSnapshot[]> {
  return enqueueOperation(async () => {
    const productIds = await listStoredIds();
    const summaries = await readSummaries(productIds);
    const snapshots = await Promise.all(
      summaries.map(({ id }) => readStoredValue(SNAPSHOT_PREFIX + id, VERSION, snapshotSchema)),
    );
    await removeEntries(productIds);
    return snapshots.filter((snapshot) => snapshot !== null).reverse();
  });
}
