export function SizePreferenceSheet(_props: { isOpen: boolean; onClose: () => void }) {
  return null;
}
