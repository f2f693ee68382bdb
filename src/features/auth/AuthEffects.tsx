export function AuthEffects() {
  return null;
}
