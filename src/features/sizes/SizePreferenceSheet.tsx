import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { spacing } from '@/theme/tokens';

import { SizePreferenceForm } from './SizePreferenceForm';

export function SizePreferenceSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation(['sizes', 'common']);
  const navigation = useNavigation();

  const openSizeCharts = () => {
    onClose();
    navigation.navigate('SizeCharts');
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('form.title')} subtitle={t('form.subtitle')}>
      <SizePreferenceForm />
      <View style={styles.actions}>
        <Button
          label={t('charts.title')}
          variant="secondary"
          onPress={openSizeCharts}
          style={styles.action}
        />
        <Button label={t('common:done')} onPress={onClose} style={styles.action} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, flexBasis: 130 },
});
