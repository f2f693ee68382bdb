import { formatSizeValue, type SizeLabels, type SizeSystem } from '@/features/sizes/formatSize';

const MIN_RANGE_LENGTH = 3;

/** Summarises `availableKeys` as runs of the product's `sizes`: "EU 40–42.5, 44". */
export function formatSizeRanges(
  sizes: readonly SizeLabels[],
  availableKeys: readonly string[],
  system: SizeSystem,
): string {
  const runs: string[][] = [];
  let isRunOpen = false;
  for (const size of sizes) {
    const isAvailable = availableKeys.includes(size.key);
    if (isAvailable && !isRunOpen) runs.push([]);
    if (isAvailable) runs.at(-1)?.push(formatSizeValue(size, system));
    isRunOpen = isAvailable;
  }
  const text = runs
    .map((run) => (run.length >= MIN_RANGE_LENGTH ? `${run[0]}–${run.at(-1)}` : run.join(', ')))
    .join(', ');
  const firstSize = sizes.find((size) => availableKeys.includes(size.key));
  return firstSize?.label === null ? `${system} ${text}` : text;
}
