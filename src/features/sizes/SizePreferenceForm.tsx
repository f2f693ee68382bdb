export function SizePreferenceForm() {
  return null;
}
