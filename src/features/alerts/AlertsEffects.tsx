export function AlertsEffects() {
  return null;
}
