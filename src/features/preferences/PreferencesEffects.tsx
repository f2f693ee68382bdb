export function PreferencesEffects() {
  return null;
}
