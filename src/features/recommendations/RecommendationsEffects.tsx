export function RecommendationsEffects() {
  return null;
}
