export function SizePicker() {
  return null;
}
