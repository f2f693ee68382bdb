import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One text field drawn as a cell per digit, so that paste, autofill and screen readers work. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === activeIndex && styles.activeCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Text variant="heading">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.card },
  invalidCell: { borderColor: colors.error },
  // iOS delivers no touch to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent', outlineWidth: 0, outlineStyle: 'solid' },
}));
