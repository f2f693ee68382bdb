import { StyleSheet, type TextInputProps, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';

import { InputFrame } from './InputFrame';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  useVoiceOverAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <InputFrame aria-label={label} hasError={Boolean(error)} {...props} />
      {error ? (
        <Text variant="caption" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
