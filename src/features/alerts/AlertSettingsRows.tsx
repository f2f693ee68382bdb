export function AlertSettingsRows() {
  return null;
}
