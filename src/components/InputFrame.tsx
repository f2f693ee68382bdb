import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { dimensions, radius, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { IsInSheetContext } from './sheetState';

interface InputFrameProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** The outlined input shared by `TextField` and `SearchField`. */
export function InputFrame({
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: InputFrameProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves with the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}>
      {leading}
      <Input
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: dimensions.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focusedFrame: { borderColor: colors.accent, backgroundColor: colors.card },
  invalidFrame: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
}));
