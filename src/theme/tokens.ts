export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  sm: 10,
  chip: 14,
  image: 14,
  button: 16,
  card: 20,
  sheet: 24,
  pill: 999,
} as const;

export const dimensions = { touchTarget: 44, button: 54 } as const;

export const motion = { pressScale: 0.96, pressDurationMs: 90, fadeDurationMs: 120 } as const;
