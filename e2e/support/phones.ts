/** Viewports and safe-area insets in points, by width: a notched iPhone and a small Android. */
export const PHONES = {
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } },
} as const;

export type PhoneWidth = keyof typeof PHONES;

/** The text size setting of every phone. Undefined: the default size. */
export const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE) || undefined;
