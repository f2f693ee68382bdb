import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { HorizontalScroll } from '@/components/HorizontalScroll';
import { SectionHeader } from '@/components/SectionHeader';
import { showToast } from '@/components/toastStore';
import { spacing } from '@/theme/tokens';

import { setRecentSearches, useRecentSearchesStore } from './recentSearchesStore';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { t } = useTranslation(['search', 'common']);
  const queries = useRecentSearchesStore((state) => state.queries);
  if (queries.length === 0) return null;

  const clearSearches = () => {
    setRecentSearches([]);
    showToast({
      message: t('recent.cleared'),
      action: { label: t('common:undo'), onPress: () => setRecentSearches(queries) },
    });
  };

  return (
    <View>
      <SectionHeader
        title={t('recent.title')}
        trailing={
          <Button
            variant="text"
            size="small"
            label={t('common:clear')}
            accessibilityLabel={t('recent.clear')}
            onPress={clearSearches}
            style={styles.clearButton}
          />
        }
      />
      <HorizontalScroll>
        {queries.map((query) => (
          <Chip key={query} icon="time-outline" label={query} onPress={() => onSelect(query)} />
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.lg },
});
