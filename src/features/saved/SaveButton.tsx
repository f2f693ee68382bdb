export function SaveButton(_props: { productId: string; sizeKey: string | null }) {
  return null;
}
