export function RecentProductsRow() {
  return null;
}
