/** Maps `keys` to a uniform number in [0, 1). Equal keys give equal results in every process. */
export function hashToUnit(...keys: (string | number)[]): number {
  const text = keys.join('|');
  // FNV-1a, followed by the MurmurHash3 finalizer so that similar keys diverge.
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function pickItem<Item>(items: readonly Item[], ...keys: (string | number)[]): Item {
  return items[Math.floor(hashToUnit(...keys) * items.length)] as Item;
}
