import {
  formatSize,
  formatSizeValue,
  isLabelRepeated,
  type SizeLabels,
  type SizeSystem,
} from './formatSize';
import type { SizeOption } from './SizeChip';

/** The picker option for `size`. Its key is the same in every `system`. */
export function buildSizeOption(
  size: SizeLabels,
  system: SizeSystem,
  sizes: readonly SizeLabels[],
): SizeOption {
  return {
    key: size.key,
    label: formatSizeValue(size, system),
    qualifier: isLabelRepeated(size, system, sizes) ? `(${formatSize(size, 'EU')})` : undefined,
    accessibilityLabel: formatSize(size, system, sizes),
  };
}
