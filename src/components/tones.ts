import type { ColorName } from '@/theme/colors';

export const tones = {
  neutral: { background: 'input', foreground: 'textSecondary' },
  accent: { background: 'accentSubtle', foreground: 'accent' },
  success: { background: 'successSubtle', foreground: 'success' },
  warning: { background: 'warningSubtle', foreground: 'warning' },
  error: { background: 'errorSubtle', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
