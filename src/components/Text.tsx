import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { type TextVariant, typography } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const DISPLAY_FONT_SIZE = 22;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={font.fontSize >= DISPLAY_FONT_SIZE ? 1.4 : 2}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
