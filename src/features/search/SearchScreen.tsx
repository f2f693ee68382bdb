import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { MAX_SEARCH_LENGTH, SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import type { TabScreenProps } from '@/navigation/routes';
import { dimensions, radius, spacing } from '@/theme/tokens';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

import { FilterChips } from './FilterChips';
import { addRecentSearch } from './recentSearchesStore';
import { SearchResults } from './SearchResults';
import { SEARCH_DEBOUNCE_MS, type SearchFilters } from './useProductSearch';

/** A link can carry text that the field would not accept. */
function sanitizeQuery(query = ''): string {
  return query.replaceAll('\0', '').slice(0, MAX_SEARCH_LENGTH);
}

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>) {
  const { t } = useTranslation('search');
  const [text, setText] = useState(sanitizeQuery(route.params?.query));
  const [filters, setFilters] = useState<SearchFilters>({});
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);

  // A link or the scanner can send a query to the mounted screen.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.query !== undefined) {
      setText(sanitizeQuery(route.params.query));
      setFilters({});
    }
  }

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <View style={styles.controls}>
        <View style={styles.fieldRow}>
          <View style={styles.field}>
            <SearchField
              placeholder={t('placeholder')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => addRecentSearch(text)}
            />
          </View>
          <IconButton
            icon="barcode-outline"
            variant="accent"
            size={dimensions.button}
            label={t('scan')}
            onPress={() => navigation.navigate('Scanner')}
            style={styles.scanButton}
          />
        </View>
        <FilterChips filters={filters} onChange={setFilters} />
      </View>
      <SearchResults
        query={query}
        filters={filters}
        onChangeText={setText}
        onChangeFilters={setFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  scanButton: { borderRadius: radius.button },
});
