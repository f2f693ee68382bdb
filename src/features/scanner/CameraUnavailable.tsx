import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';

interface CameraUnavailableProps {
  reason: 'undetermined' | 'denied' | 'mountError';
  onResolve: () => void;
}

export function CameraUnavailable({ reason, onResolve }: CameraUnavailableProps) {
  const { t } = useTranslation('scanner');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={t(`camera.${reason}.title`)}
        message={t(`camera.${reason}.message`)}
        action={{ label: t(`camera.${reason}.action`), onPress: onResolve }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
