import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { hideToast } from '@/components/toastStore';
import { spacing } from '@/theme/tokens';

import { RequestErrorBanner } from './RequestErrorBanner';

interface NoticeSheetProps extends SheetProps {
  /** False entries are left out. */
  points: (false | { icon: IconName; text: string })[];
  action: ButtonProps;
  error?: Error | null;
}

/** A sheet that lists consequences above one action. */
export function NoticeSheet({ points, action, error = null, ...sheetProps }: NoticeSheetProps) {
  // A toast would cover the points.
  useEffect(() => {
    if (sheetProps.isOpen) hideToast();
  }, [sheetProps.isOpen]);

  return (
    <Sheet {...sheetProps}>
      {points.map(
        (point) =>
          point && (
            <View key={point.icon} style={styles.point}>
              <IconTile icon={point.icon} tone="neutral" />
              <Text style={styles.text}>{point.text}</Text>
            </View>
          ),
      )}
      <RequestErrorBanner error={error} />
      <Button style={styles.action} {...action} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  action: { marginTop: spacing.sm },
});
